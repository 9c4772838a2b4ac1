import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {ImportError} from '../../domain/errors';
import {checkLimit, MAX_ENTRY_COUNT} from './limits';

// Signatures, lengths and field offsets from the ZIP specification (APPNOTE, section 4.3).
const END_RECORD = {signature: 0x06054b50, length: 22, directorySize: 12};
const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20};
const ZIP64_END_RECORD = {length: 56, directorySize: 40};
const ENTRY = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  inflatedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};
const ENCRYPTED_FLAG = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD.length;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_LENGTH);
  for (let offset = lastOffset; offset >= firstOffset; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new ImportError('corrupt', 'ZIP end of central directory record is missing');
}

/** Returns the offsets between which the central directory lies. */
function findDirectory(view: DataView): {start: number; end: number} {
  const recordOffset = findEndRecord(view);
  const locatorOffset = recordOffset - ZIP64_LOCATOR.length;
  const zip64Offset = locatorOffset - ZIP64_END_RECORD.length;
  const isZip64 =
    zip64Offset >= 0 && view.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature;
  const end = isZip64 ? zip64Offset : recordOffset;
  const size = view.getUint32(end + (isZip64 ? ZIP64_END_RECORD : END_RECORD).directorySize, true);
  if (size > end) {
    throw new ImportError(
      'corrupt',
      `ZIP central directory size ${size} exceeds its offset ${end}`,
    );
  }
  return {start: end - size, end};
}

/**
 * Returns the declared inflated size of each entry by name, or null where ZIP64 stores it.
 * JSZip reads any number of entries in one blocking call and does not expose their sizes, so the
 * limits are checked here first.
 */
export function readZipDirectory(bytes: Uint8Array): Map<string, number | null> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const {start, end} = findDirectory(view);
  const sizesByName = new Map<string, number | null>();
  let entryCount = 0;
  for (let offset = start; offset < end;) {
    if (offset + ENTRY.length > end || view.getUint32(offset, true) !== ENTRY.signature) {
      throw new ImportError('corrupt', `ZIP central directory has no entry at offset ${offset}`);
    }
    entryCount += 1;
    checkLimit('ZIP entry count', entryCount, MAX_ENTRY_COUNT);
    // eslint-disable-next-line no-bitwise
    if (view.getUint16(offset + ENTRY.flags, true) & ENCRYPTED_FLAG) {
      throw new ImportError('protected', `ZIP entry ${entryCount} is encrypted`);
    }
    const nameStart = offset + ENTRY.length;
    const nameEnd = nameStart + view.getUint16(offset + ENTRY.nameLength, true);
    const size = view.getUint32(offset + ENTRY.inflatedSize, true);
    const name = utf8toStringLoose(bytes.subarray(nameStart, nameEnd));
    sizesByName.set(name, size === ZIP64_PLACEHOLDER ? null : size);
    offset =
      nameEnd +
      view.getUint16(offset + ENTRY.extraLength, true) +
      view.getUint16(offset + ENTRY.commentLength, true);
  }
  return sizesByName;
}
