import JSZip from 'jszip';

export type ZipEntries = Record<string, string | Uint8Array>;

/** A fixed date makes the bytes the same on every run. */
const ENTRY_DATE = new Date(Date.UTC(2020, 0, 1));
const CHECKSUM_OFFSET = 16;
const INFLATED_SIZE_OFFSET = 24;
const CENTRAL_HEADER_LENGTH = 46;

export function buildZip(
  entries: ZipEntries,
  compression: 'DEFLATE' | 'STORE' = 'DEFLATE',
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    zip.file(name, content, {date: ENTRY_DATE, createFolders: false});
  }
  return zip.generateAsync({type: 'uint8array', compression});
}

/** Returns a view that starts at the central directory header of the entry `name`. */
export function getCentralHeader(zip: Uint8Array, name: string): DataView {
  const offset = Buffer.from(zip).lastIndexOf(name) - CENTRAL_HEADER_LENGTH;
  return new DataView(zip.buffer, zip.byteOffset + offset);
}

export function setDeclaredSize(zip: Uint8Array, name: string, byteCount: number): Uint8Array {
  getCentralHeader(zip, name).setUint32(INFLATED_SIZE_OFFSET, byteCount, true);
  return zip;
}

export function setWrongChecksum(zip: Uint8Array, name: string): Uint8Array {
  getCentralHeader(zip, name).setUint32(CHECKSUM_OFFSET, 1, true);
  return zip;
}
