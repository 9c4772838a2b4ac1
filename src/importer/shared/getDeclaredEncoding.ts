/// <reference path="./html-encoding-sniffer.d.ts" />
import sniffHtmlEncoding from 'html-encoding-sniffer';

const MAX_XML_DECLARATION_BYTE_COUNT = 128;
const XML_DECLARATION = /^\s*<\?xml[^>]*/;
/** A declaration that is readable as ASCII cannot be UTF-16, whatever it says. */
const ENCODING_ATTRIBUTE = /\sencoding\s*=\s*["'](?!utf-16)([\w-]+)/i;

/** Returns the encoding that the XML declaration states or implies, if there is a declaration. */
function getXmlEncoding(bytes: Uint8Array): string | undefined {
  const prefix = String.fromCharCode(...bytes.subarray(0, MAX_XML_DECLARATION_BYTE_COUNT));
  const declaration = XML_DECLARATION.exec(prefix)?.[0];
  return declaration && (ENCODING_ATTRIBUTE.exec(declaration)?.[1] ?? 'utf-8');
}

/**
 * Returns the encoding that a byte order mark, a `meta` element or an XML declaration names.
 * With the `xml` syntax the declaration outranks `meta`, which converted books leave outdated.
 */
export function getDeclaredEncoding(bytes: Uint8Array, syntax: 'html' | 'xml'): string | null {
  const xmlEncoding = getXmlEncoding(bytes);
  const options =
    syntax === 'xml'
      ? {transportLayerEncodingLabel: xmlEncoding, defaultEncoding: ''}
      : {defaultEncoding: xmlEncoding ?? ''};
  return sniffHtmlEncoding(bytes, options) || null;
}
