import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {decodeSymbolByte} from '../shared/symbolFont';
import {decodeDosBytes, DOS_CODE_PAGES} from './dosCodePages';

export const ANSI_CODE_PAGE = 1252;
const MAC_CODE_PAGE = 10000;
/** Not Windows code pages: the fonts that draw symbols or pictures in place of letters. */
export const SYMBOL_CODE_PAGE = -1;
export const DINGBAT_CODE_PAGE = -2;

/** By the control word that names the document's character set. */
export const DOCUMENT_CODE_PAGES: Readonly<Record<string, number>> = {
  mac: MAC_CODE_PAGE,
  pc: 437,
  pca: 850,
};

/** By `\fcharset` value. A font with another value uses the document's code page. */
export const CHARSET_CODE_PAGES: Readonly<Record<number, number>> = {
  0: ANSI_CODE_PAGE,
  2: ANSI_CODE_PAGE,
  77: MAC_CODE_PAGE,
  78: 932,
  79: 949,
  80: 936,
  81: 950,
  89: 10007,
  128: 932,
  129: 949,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
  254: 437,
  255: 850,
};

/** The code pages whose WHATWG label is not "windows-" and the number. */
const CODE_PAGE_LABELS: Readonly<Record<number, string>> = {
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gb18030',
  950: 'big5',
  10000: 'macintosh',
  10007: 'x-mac-cyrillic',
  20866: 'koi8-r',
  54936: 'gb18030',
  65001: 'utf-8',
};

const MAX_ASCII_BYTE = 0x7f;
/** Word writes a character of a symbol font as this private-use base plus its byte. */
const SYMBOL_BASE = 0xf000;

/** Returns the text of a `\u` escape, whose `parameter` is a signed 16-bit code unit. */
export function decodeUnicodeEscape(parameter: number, codePage: number): string {
  const code = parameter < 0 ? parameter + 0x10000 : parameter;
  if (code >= SYMBOL_BASE && code <= SYMBOL_BASE + 0xff) {
    return codePage === DINGBAT_CODE_PAGE ? '' : decodeSymbolByte(code - SYMBOL_BASE);
  }
  return code >= 0 && code <= 0x10ffff ? String.fromCodePoint(code) : '';
}

/** Collects text bytes until a control word, because a character can span several tokens. */
export class CodePageDecoder {
  byteCount = 0;
  private readonly decoders = new Map<number, InstanceType<typeof TextDecoder>>();
  private bytes: number[] = [];
  private isAscii = true;

  append(byte: number): void {
    this.bytes[this.byteCount++] = byte;
    if (byte > MAX_ASCII_BYTE) {
      this.isAscii = false;
    }
  }

  appendRange(source: Uint8Array, start: number, end: number): void {
    for (let offset = start; offset < end; offset++) {
      this.append(source[offset]!);
    }
  }

  /** Decodes and removes the collected bytes. With `stream`, an incomplete character waits. */
  takeText(codePage: number, stream: boolean): string {
    const {bytes, isAscii} = this;
    this.bytes = [];
    this.byteCount = 0;
    this.isAscii = isAscii || !stream;
    if (codePage === SYMBOL_CODE_PAGE) {
      return bytes.map(decodeSymbolByte).join('');
    }
    if (codePage === DINGBAT_CODE_PAGE) {
      return bytes.includes(0x20) ? ' ' : '';
    }
    const dosTable = DOS_CODE_PAGES[codePage];
    if (dosTable) {
      return decodeDosBytes(bytes, dosTable);
    }
    // The decoder's cost per call dominates for the short runs between escapes.
    return isAscii
      ? String.fromCharCode.apply(null, bytes)
      : this.getDecoder(codePage).decode(new Uint8Array(bytes), {stream});
  }

  private getDecoder(codePage: number) {
    let decoder = this.decoders.get(codePage);
    if (!decoder) {
      const label = CODE_PAGE_LABELS[codePage] ?? normalizeEncoding(`windows-${codePage}`);
      decoder = new TextDecoder(label ?? 'windows-1252');
      this.decoders.set(codePage, decoder);
    }
    return decoder;
  }
}
