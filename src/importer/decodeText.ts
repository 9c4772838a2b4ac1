import {getBOMEncoding, normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {MAX_DOCUMENT_CHAR_COUNT} from '../domain/document';
import {ImportError} from '../domain/errors';
import './textDecoderPolyfill';

/** The detector's candidates, by its own names, with the decoder's label for each. */
const DECODER_LABELS: Readonly<Record<string, string>> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1252: 'windows-1252',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  'koi8-r': 'koi8-r',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  cp932: 'shift_jis',
  euc_jis_2004: 'euc-jp',
  cp949: 'euc-kr',
};

/** An ASCII prefix of this length fills a document, so a later byte cannot change the result. */
const MAX_DETECTION_BYTE_COUNT = MAX_DOCUMENT_CHAR_COUNT * 1.25;

/**
 * The detector takes a text that starts with "BM", "MZ" or "ID3" for a binary file. Leading spaces
 * disable its file signatures, and an even count keeps UTF-16 aligned.
 */
const PADDING_BYTE_COUNT = 2;
const SPACE_BYTE = 0x20;

const CHUNK_BYTE_COUNT = 16 * 1024;

function detectEncoding(bytes: Uint8Array): string {
  const {chardet} = require('jschardet') as typeof import('jschardet');
  const prefix = bytes.subarray(0, MAX_DETECTION_BYTE_COUNT);
  const sample = new Uint8Array(PADDING_BYTE_COUNT + prefix.length).fill(SPACE_BYTE);
  sample.set(prefix, PADDING_BYTE_COUNT);
  const {encoding} = chardet.detect(sample, {
    compatNames: false,
    includeEncodings: Object.keys(DECODER_LABELS),
    maxBytes: sample.length,
  });
  const label = DECODER_LABELS[encoding ?? ''];
  if (!label) {
    throw new ImportError('corrupt', `bytes are binary data: detected encoding is ${encoding}`);
  }
  return label;
}

function createDecoder(bytes: Uint8Array, declaredEncoding?: string | null) {
  return new TextDecoder(
    getBOMEncoding(bytes) ?? normalizeEncoding(declaredEncoding ?? '') ?? detectEncoding(bytes),
  );
}

export interface TextChunk {
  text: string;
  /** The fraction of the input that ends with this chunk. */
  progress: number;
}

/**
 * Decodes `bytes` on demand: by their byte order mark, else by `declaredEncoding` if that is a
 * WHATWG label, else by the detected encoding. Throws a `corrupt` `ImportError` for binary data.
 */
export function* decodeTextChunks(
  bytes: Uint8Array,
  declaredEncoding?: string | null,
): Generator<TextChunk> {
  const decoder = createDecoder(bytes, declaredEncoding);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
    const text = decoder.decode(bytes.subarray(start, end), {stream: end < bytes.length});
    yield {text, progress: end / bytes.length};
  }
}
