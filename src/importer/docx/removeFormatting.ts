/** The most frequent empty elements that do not change what is read. */
const FORMATTING_NAMES =
  'rFonts|szCs|sz|lang|color|spacing|jc|ind|bCs|b|iCs|i|u|kern|shd|noProof|proofErr|' +
  'bookmarkStart|bookmarkEnd|lastRenderedPageBreak|widowControl|autoSpaceDE|autoSpaceDN|' +
  'suppressAutoHyphens|adjustRightInd|bidi|rtl|tcW|top|bottom|left|right|lsdException';
const FORMATTING_ELEMENT = new RegExp(`<w:(?:${FORMATTING_NAMES})(?: [^<>]*)?/>`, 'g');
const TAG_WITH_UNUSED_ATTRIBUTES = /(<w:[prt]) [^<>/]*>/g;
const EMPTY_PROPERTIES = /<w:([pr]Pr)><\/w:\1>/g;

/**
 * Removes markup that the importer ignores, which is most of a Word file. On Hermes a regular
 * expression passes over it several times as fast as the parser. Only whole tags match, so a
 * chunk may be cut anywhere, and whatever remains is merely parsed.
 */
export function removeFormatting(markup: string): string {
  return markup
    .replace(FORMATTING_ELEMENT, '')
    .replace(TAG_WITH_UNUSED_ATTRIBUTES, '$1>')
    .replace(EMPTY_PROPERTIES, '');
}
