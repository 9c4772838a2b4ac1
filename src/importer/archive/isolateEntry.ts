import {ImportError} from '../../domain/errors';
import type {ZipEntry} from './readZipDirectory';
import {CENTRAL_HEADER, END_RECORD, LOCAL_HEADER} from './zipRecords';

/** Returns the local header of `entry` with the compressed data that follows it. */
function getLocalRecord(bytes: Uint8Array, {localOffset, compressedSize}: ZipEntry): Uint8Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const nameStart = localOffset + LOCAL_HEADER.length;
  if (nameStart > bytes.length || view.getUint32(localOffset, true) !== LOCAL_HEADER.signature) {
    throw new ImportError('corrupt', `ZIP archive has no local header at offset ${localOffset}`);
  }
  const dataStart =
    nameStart +
    view.getUint16(localOffset + LOCAL_HEADER.nameLength, true) +
    view.getUint16(localOffset + LOCAL_HEADER.extraLength, true);
  if (dataStart + compressedSize > bytes.length) {
    throw new ImportError('corrupt', `ZIP entry size ${compressedSize} exceeds the archive`);
  }
  return bytes.subarray(localOffset, dataStart + compressedSize);
}

/**
 * Returns a ZIP archive that holds only `entry`. Loading an archive blocks JSZip for a time
 * proportional to its size, which is seconds on Hermes for a book with images.
 */
export function isolateEntry(bytes: Uint8Array, entry: ZipEntry): Uint8Array {
  const localRecord = getLocalRecord(bytes, entry);
  const zip = new Uint8Array(localRecord.length + CENTRAL_HEADER.length + END_RECORD.length);
  zip.set(localRecord);

  const header = new DataView(zip.buffer, localRecord.length);
  header.setUint32(0, CENTRAL_HEADER.signature, true);
  header.setUint16(CENTRAL_HEADER.method, entry.method, true);
  header.setUint32(CENTRAL_HEADER.compressedSize, entry.compressedSize, true);
  header.setUint32(CENTRAL_HEADER.inflatedSize, entry.inflatedSize, true);

  const endRecord = new DataView(zip.buffer, localRecord.length + CENTRAL_HEADER.length);
  endRecord.setUint32(0, END_RECORD.signature, true);
  endRecord.setUint16(END_RECORD.entryCount, 1, true);
  endRecord.setUint32(END_RECORD.directorySize, CENTRAL_HEADER.length, true);
  endRecord.setUint32(END_RECORD.directoryOffset, localRecord.length, true);
  return zip;
}
