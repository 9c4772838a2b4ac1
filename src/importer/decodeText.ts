import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {MAX_DOCUMENT_CHAR_COUNT} from '../domain/document';
import {ImportError} from '../domain/errors';

/** The detector's candidates, by its own names, with the decoder's label for each. */
const DECODER_LABELS: Readonly<Record<string, string>> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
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

function detectEncoding(bytes: Uint8Array): string {
  const {chardet} = require('jschardet') as typeof import('jschardet');
  const {encoding, mimeType} = chardet.detect(bytes, {
    compatNames: false,
    includeEncodings: Object.keys(DECODER_LABELS),
    maxBytes: MAX_DETECTION_BYTE_COUNT,
  });
  const label = DECODER_LABELS[encoding ?? ''];
  if (!label) {
    throw new ImportError('corrupt', `bytes are not text: detected mimeType is ${mimeType}`);
  }
  return label;
}

/**
 * Decodes `bytes` by their byte order mark, else by `declaredEncoding` if that is a WHATWG label,
 * else by the detected encoding. Throws a `corrupt` `ImportError` if detection finds binary data.
 */
export function decodeText(bytes: Uint8Array, declaredEncoding?: string | null): string {
  const encoding = normalizeEncoding(declaredEncoding ?? '') ?? detectEncoding(bytes);
  return legacyHookDecode(bytes, encoding);
}
