import iconv from 'iconv-lite';

const DEFAULT_HEADER =
  '\\ansicpg1252\\deff0{\\fonttbl{\\f0\\fcharset0 Georgia;}}' +
  '{\\stylesheet{Normal;}{\\s1 heading 1;}{\\s2 heading 2;}}';

/** Writes `text` as RTF text, with a `\u` escape for each code unit outside ASCII. */
export function escapeRtf(text: string): string {
  return text
    .replace(/[\\{}]/g, '\\$&')
    .replace(/[\u0080-\uffff]/g, char => `\\u${Int16Array.of(char.charCodeAt(0))[0]}?`);
}

/** Writes `text` as `\'hh` escapes in `encoding`. */
export function escapeRtfBytes(text: string, encoding: string): string {
  return iconv.encode(text, encoding).toString('hex').replace(/../g, "\\'$&");
}

/** Returns a document with the RTF source `body`. The default `header` has heading styles 1 and 2. */
export function buildRtf(body: string, header = DEFAULT_HEADER): Uint8Array {
  return new Uint8Array(iconv.encode(`{\\rtf1\\ansi${header}\n${body}}`, 'latin1'));
}
