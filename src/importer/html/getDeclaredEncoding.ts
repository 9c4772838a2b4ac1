/// <reference path="./html-encoding-sniffer.d.ts" />
import sniffHtmlEncoding from 'html-encoding-sniffer';

const MAX_XML_DECLARATION_BYTE_COUNT = 128;
/** A declaration that is readable as ASCII cannot be UTF-16, whatever it says. */
const XML_DECLARATION = /^\s*<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-16)([\w-]+)/i;

/** Returns the encoding that a byte order mark, an XML declaration or a `meta` element names. */
export function getDeclaredEncoding(bytes: Uint8Array): string | null {
  const prefix = String.fromCharCode(...bytes.subarray(0, MAX_XML_DECLARATION_BYTE_COUNT));
  const encoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: XML_DECLARATION.exec(prefix)?.[1],
    defaultEncoding: '',
  });
  return encoding || null;
}
