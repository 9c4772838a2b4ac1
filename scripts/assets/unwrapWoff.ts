import {inflateSync} from 'node:zlib';

// https://www.w3.org/TR/WOFF/#OverallStructure
const WOFF_HEADER_BYTES = 44;
const WOFF_ENTRY_BYTES = 20;
const SFNT_HEADER_BYTES = 12;
const SFNT_ENTRY_BYTES = 16;

interface FontTable {
  tag: number;
  checksum: number;
  data: Buffer;
}

function readTable(woff: Buffer, index: number): FontTable {
  const entry = woff.subarray(WOFF_HEADER_BYTES + index * WOFF_ENTRY_BYTES);
  const offset = entry.readUInt32BE(4);
  const stored = woff.subarray(offset, offset + entry.readUInt32BE(8));
  const isCompressed = stored.length < entry.readUInt32BE(12);
  return {
    tag: entry.readUInt32BE(0),
    checksum: entry.readUInt32BE(16),
    data: isCompressed ? inflateSync(stored) : stored,
  };
}

/** Returns the OpenType font inside a WOFF 1 container, with every table unchanged. */
export function unwrapWoff(woff: Buffer): Buffer {
  const tableCount = woff.readUInt16BE(12);
  const entrySelector = Math.floor(Math.log2(tableCount));
  const searchRange = 2 ** entrySelector * SFNT_ENTRY_BYTES;

  const font = Buffer.alloc(woff.readUInt32BE(16));
  font.writeUInt32BE(woff.readUInt32BE(4), 0);
  font.writeUInt16BE(tableCount, 4);
  font.writeUInt16BE(searchRange, 6);
  font.writeUInt16BE(entrySelector, 8);
  font.writeUInt16BE(tableCount * SFNT_ENTRY_BYTES - searchRange, 10);

  let offset = SFNT_HEADER_BYTES + tableCount * SFNT_ENTRY_BYTES;
  for (let index = 0; index < tableCount; index++) {
    const table = readTable(woff, index);
    const entry = font.subarray(SFNT_HEADER_BYTES + index * SFNT_ENTRY_BYTES);
    entry.writeUInt32BE(table.tag, 0);
    entry.writeUInt32BE(table.checksum, 4);
    entry.writeUInt32BE(offset, 8);
    entry.writeUInt32BE(table.data.length, 12);
    table.data.copy(font, offset);
    offset += Math.ceil(table.data.length / 4) * 4;
  }
  return font;
}
