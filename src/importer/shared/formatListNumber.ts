export type NumberStyle = 'decimal' | 'lowerLetter' | 'upperLetter' | 'lowerRoman' | 'upperRoman';

const MAX_ROMAN_VALUE = 3999;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_DIGITS = [
  ['', 'm', 'mm', 'mmm'],
  ['', 'c', 'cc', 'ccc', 'cd', 'd', 'dc', 'dcc', 'dccc', 'cm'],
  ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx', 'xc'],
  ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'],
];

function formatRoman(value: number): string {
  const digits = String(value).padStart(ROMAN_DIGITS.length, '0');
  return ROMAN_DIGITS.map((numerals, index) => numerals[Number(digits[index])]).join('');
}

function formatLetters(value: number): string {
  const carry = Math.floor((value - 1) / ALPHABET.length);
  return (carry > 0 ? formatLetters(carry) : '') + ALPHABET.charAt((value - 1) % ALPHABET.length);
}

/** Formats a list counter. A `value` outside the range of `style` is written in decimal. */
export function formatListNumber(value: number, style: NumberStyle): string {
  if (style === 'decimal' || value < 1 || value > MAX_ROMAN_VALUE) {
    return String(value);
  }
  const text = style.endsWith('Roman') ? formatRoman(value) : formatLetters(value);
  return style.startsWith('upper') ? text.toUpperCase() : text;
}
