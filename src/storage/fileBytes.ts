import type {Checkpoint} from '../domain/checkpoint';
import type {AppFile, FileService} from '../service/files';

/** Bytes cross to native code as base64, and Hermes converts this many in about 25 ms. */
const RANGE_BYTE_COUNT = 512 * 1024;

export async function readFileBytes(
  files: FileService,
  file: AppFile,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(await files.getByteCount(file));
  for (let offset = 0; offset < bytes.length; offset += RANGE_BYTE_COUNT) {
    const byteCount = Math.min(RANGE_BYTE_COUNT, bytes.length - offset);
    bytes.set(await files.readRange(file, offset, byteCount), offset);
    await checkpoint(offset / bytes.length);
  }
  return bytes;
}

export async function writeFileBytes(
  files: FileService,
  file: AppFile,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += RANGE_BYTE_COUNT) {
    await files.appendBytes(file, bytes.subarray(offset, offset + RANGE_BYTE_COUNT));
  }
}
