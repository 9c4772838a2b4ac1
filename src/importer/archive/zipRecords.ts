// Signatures, lengths and field offsets from the ZIP specification (APPNOTE, section 4.3).

export const LOCAL_HEADER = {signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28};

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  inflatedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localOffset: 42,
};

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};

export const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20};
export const ZIP64_END_RECORD = {length: 56, directorySize: 40};
