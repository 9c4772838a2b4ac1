import {getAttribute, type XmlAttributes} from '../archive/xml';
import {decodeSymbolByte} from '../shared/symbolFont';

/** The symbols that Word's AutoCorrect and forms insert. */
const WINGDINGS_CHARS = new Map([
  [0x4a, '☺'],
  [0x4c, '☹'],
  [0xa8, '☐'],
  [0xdf, '←'],
  [0xe0, '→'],
  [0xe7, '←'],
  [0xe8, '→'],
  [0xfb, '✗'],
  [0xfc, '✓'],
  [0xfe, '☑'],
]);
const PRIVATE_USE_OFFSET = 0xf000;

/** Returns the character of a `sym` element, or a space for a pictograph without an equivalent. */
export function getSymbolText(attributes: XmlAttributes): string {
  const font = getAttribute(attributes, 'font') ?? '';
  const charCode = parseInt(getAttribute(attributes, 'char') ?? '', 16);
  const fontCode = charCode % PRIVATE_USE_OFFSET;
  if (font === 'Symbol') {
    return decodeSymbolByte(fontCode);
  }
  if (/dings/i.test(font)) {
    return (font === 'Wingdings' && WINGDINGS_CHARS.get(fontCode)) || ' ';
  }
  return charCode < PRIVATE_USE_OFFSET ? String.fromCharCode(charCode) : ' ';
}
