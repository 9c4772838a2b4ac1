/** The properties that bundled libraries name in `new RegExp` strings. */
const PROPERTY_NAMES = ['L', 'M', 'Mn', 'N', 'Nd', 'P', 'S', 'Cf'];
const CODE_POINT_COUNT = 0x110000;

function formatRanges(propertyName: string): string {
  const pattern = new RegExp(`\\p{${propertyName}}`, 'u');
  let ranges = '';
  let isInRange = false;
  for (let codePoint = 0; codePoint < CODE_POINT_COUNT; codePoint++) {
    if (pattern.test(String.fromCodePoint(codePoint)) !== isInRange) {
      ranges += isInRange
        ? `\\u{${(codePoint - 1).toString(16)}}`
        : `\\u{${codePoint.toString(16)}}-`;
      isInRange = !isInRange;
    }
  }
  return ranges;
}

/** Returns a script that defines the character class bodies that `vm/unicodeRegExp.ts` reads. */
export function createUnicodeRangesScript(): string {
  const ranges = Object.fromEntries(PROPERTY_NAMES.map(name => [name, formatRanges(name)]));
  return `var HARNESS_UNICODE_RANGES = ${JSON.stringify(ranges)};\n`;
}
