import {crc32, deflateSync} from 'node:zlib';
import type {RenderedImage} from '@resvg/resvg-js';

// https://www.w3.org/TR/png/#5DataRep
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** The App Store rejects an icon that has an alpha channel, and resvg always writes one. */
export function encodeOpaquePng({width, height, pixels}: RenderedImage): Buffer {
  const rgb = pixels.filter((_, index) => index % 4 !== 3);
  const scanlines = Array.from({length: height}, (_, row) => [
    Buffer.of(0), // No filter.
    rgb.subarray(row * width * 3, (row + 1) * width * 3),
  ]);
  const header = [
    encodeUint32(width),
    encodeUint32(height),
    Buffer.of(BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0),
  ];
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat(header)),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines.flat()))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
