import {formatListNumber} from '../shared/formatListNumber';

const CHINESE_DIGITS = ['', '一', '二', '三', '四', '五', '六', '七', '八', '九'];
const CHINESE_FORMAT = /^(?:chinese|taiwanese|japanese)Counting/;
const ALPHABET_LENGTH = 26;
const MAX_LETTER_VALUE = 780;

function formatChinese(value: number): string {
  const tens = Math.floor(value / 10);
  return (
    (tens > 1 ? CHINESE_DIGITS[tens] : '') + (tens > 0 ? '十' : '') + CHINESE_DIGITS[value % 10]
  );
}

/** Formats `value` in a `numFmt` format of Word. Unknown formats are written in decimal. */
export function formatCounter(value: number, format: string): string {
  if (format === 'lowerRoman' || format === 'upperRoman') {
    return formatListNumber(value, format);
  }
  if (
    (format === 'lowerLetter' || format === 'upperLetter') &&
    value > 0 &&
    value <= MAX_LETTER_VALUE
  ) {
    // After "z", Word continues with "aa", "bb".
    const letter = formatListNumber(((value - 1) % ALPHABET_LENGTH) + 1, format);
    return letter.repeat(Math.ceil(value / ALPHABET_LENGTH));
  }
  if (CHINESE_FORMAT.test(format) && value > 0 && value < 100) {
    return formatChinese(value);
  }
  if (format === 'none' || format === 'bullet') {
    return '';
  }
  return String(value).padStart(format === 'decimalZero' ? 2 : 1, '0');
}
