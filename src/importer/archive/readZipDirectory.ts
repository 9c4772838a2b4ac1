import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {ImportError} from '../../domain/errors';
import {checkLimit, MAX_ENTRY_COUNT} from '../shared/limits';
import {CENTRAL_HEADER, END_RECORD, ZIP64_END_RECORD, ZIP64_LOCATOR} from './zipRecords';

const ENCRYPTED_FLAG = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_EXTRA_ID = 1;
const MAX_COMMENT_LENGTH = 0xffff;

export interface ZipEntry {
  name: string;
  method: number;
  /** The CRC-32 of the inflated data, as a signed integer. */
  checksum: number;
  inflatedSize: number;
  compressedSize: number;
  localOffset: number;
}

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

/** Replaces the placeholders in `entry` with the values of its ZIP64 extra field. */
function applyZip64Field(entry: ZipEntry, view: DataView, start: number, end: number): void {
  let offset = start;
  while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const key of ['inflatedSize', 'compressedSize', 'localOffset'] as const) {
    if (entry[key] === ZIP64_PLACEHOLDER && offset + 8 <= end) {
      entry[key] = view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
      offset += 8;
    }
  }
}

/**
 * Lists the entries of a ZIP archive. `JSZip.loadAsync` rewrites every byte of its input in one
 * blocking loop, whatever the input type or options: 4 s for 50 MB on Hermes. It also has no limit
 * on the entry count, and no public access to an entry's size or checksum.
 */
export function readZipDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const {start, end} = findDirectory(view);
  const entries: ZipEntry[] = [];
  let offset = start;
  while (offset < end) {
    const nameStart = offset + CENTRAL_HEADER.length;
    if (nameStart > end || view.getUint32(offset, true) !== CENTRAL_HEADER.signature) {
      throw new ImportError('corrupt', `ZIP central directory has no entry at offset ${offset}`);
    }
    checkLimit('ZIP entry count', entries.length + 1, MAX_ENTRY_COUNT);
    if (view.getUint16(offset + CENTRAL_HEADER.flags, true) & ENCRYPTED_FLAG) {
      throw new ImportError('protected', `ZIP entry ${entries.length} is encrypted`);
    }
    const nameEnd = nameStart + view.getUint16(offset + CENTRAL_HEADER.nameLength, true);
    const extraEnd = nameEnd + view.getUint16(offset + CENTRAL_HEADER.extraLength, true);
    const entry = {
      name: utf8toStringLoose(bytes.subarray(nameStart, nameEnd)),
      method: view.getUint16(offset + CENTRAL_HEADER.method, true),
      checksum: view.getInt32(offset + CENTRAL_HEADER.checksum, true),
      inflatedSize: view.getUint32(offset + CENTRAL_HEADER.inflatedSize, true),
      compressedSize: view.getUint32(offset + CENTRAL_HEADER.compressedSize, true),
      localOffset: view.getUint32(offset + CENTRAL_HEADER.localOffset, true),
    };
    if (extraEnd > nameEnd) {
      applyZip64Field(entry, view, nameEnd, Math.min(extraEnd, end));
    }
    entries.push(entry);
    offset = extraEnd + view.getUint16(offset + CENTRAL_HEADER.commentLength, true);
  }
  return entries;
}
