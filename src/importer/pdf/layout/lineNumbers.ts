import {groupConsecutive} from './collections';
import {overlapsHorizontally, type Segment} from './model';
import {hasWord, isProse} from './textPatterns';

const INTEGER = /^\d{1,5}$/;
const MIN_NUMBER_COUNT = 4;
/** Numbering may restart, or skip a line that a figure takes up. */
const MIN_REGULAR_STEP_SHARE = 0.75;

const MAX_SMALL_SIZE_RATIO = 0.8;

function getStep(numbers: Segment[], index: number): number {
  return Number(numbers[index + 1]!.text) - Number(numbers[index]!.text);
}

/** True for a vertical strip of evenly increasing numbers that has running text beside it. */
function isLineNumbering(strip: Segment[], otherSegments: Segment[]): boolean {
  const numbers = [...strip].sort((upper, lower) => upper.baseline - lower.baseline);
  const step = getStep(numbers, Math.floor(numbers.length / 2) - 1);
  const regularCount = numbers
    .slice(1)
    .filter((_, index) => getStep(numbers, index) === step).length;
  if (step < 1 || regularCount < MIN_REGULAR_STEP_SHARE * (numbers.length - 1)) {
    return false;
  }
  const first = numbers[0]!;
  const last = numbers.at(-1)!;
  const neighbors = otherSegments.filter(
    segment =>
      segment.baseline > first.baseline - first.fontSize &&
      segment.baseline < last.baseline + last.fontSize,
  );
  if (neighbors.some(segment => overlapsHorizontally(segment, last))) {
    return false;
  }
  // Verse is numbered at every fifth or tenth line, and each of its lines may have a capital.
  const isSparse =
    step > 1 && last.baseline - first.baseline >= step * regularCount * last.fontSize;
  // A table's row numbers have the size of its other cells, which are no running text.
  const isSmall = neighbors.every(({fontSize}) => last.fontSize <= MAX_SMALL_SIZE_RATIO * fontSize);
  // A court document numbers its blank lines too.
  const hasBlankLines =
    neighbors.length < numbers.length && neighbors.some(({text}) => hasWord(text));
  return (
    neighbors.length > 0 &&
    (isSparse || (step === 1 && (isSmall || hasBlankLines || isProse(neighbors))))
  );
}

export function removeLineNumbers(segments: Segment[]): Segment[] {
  const integers = segments.filter(segment => INTEGER.test(segment.text));
  if (integers.length < MIN_NUMBER_COUNT) {
    return segments;
  }
  const strips = groupConsecutive(
    integers.sort((first, second) => first.left - second.left),
    overlapsHorizontally,
  );
  const lineNumbers = new Set(
    strips
      .filter(strip => strip.length >= MIN_NUMBER_COUNT)
      .flatMap(strip => {
        const members = new Set(strip);
        const otherSegments = segments.filter(segment => !members.has(segment));
        return isLineNumbering(strip, otherSegments) ? strip : [];
      }),
  );
  return segments.filter(segment => !lineNumbers.has(segment));
}
