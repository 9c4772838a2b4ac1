import {getFSInfo} from '@dr.pogodin/react-native-fs';
import {StorageFullError} from '../domain/errors';

/** Android's errno, Cocoa's NSFileWriteOutOfSpaceError and the text of SQLITE_FULL. */
const STORAGE_FULL_PATTERN = /ENOSPC|NSCocoaErrorDomain:640|database or disk is full/;
const MIN_FREE_BYTE_COUNT = 16 * 1024 * 1024;

async function isStorageFull(error: unknown): Promise<boolean> {
  const {code, message} = error as {code?: string; message?: string};
  if (STORAGE_FULL_PATTERN.test(`${code} ${message}`)) {
    return true;
  }
  // On iOS, `appendFile` and the PDF renderer discard the cause of a failed write.
  const {freeSpace} = await getFSInfo();
  return freeSpace < MIN_FREE_BYTE_COUNT;
}

/** Throws `StorageFullError` if `write` fails for lack of space. */
export async function runWrite(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    throw (await isStorageFull(error)) ? new StorageFullError({cause: error}) : error;
  }
}
