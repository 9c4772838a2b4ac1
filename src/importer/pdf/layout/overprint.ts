import type {Run} from './model';

/** A copy this close to the original simulates bold type or a shadow. */
const MAX_COPY_OFFSET_EM = 0.15;
const MIN_OVERLAP_EM = 0.18;
/** Bounds the search on a page that draws one string thousands of times. */
const MAX_COMPARED_RUN_COUNT = 8;

const SPACING_ACCENTS = '`´ˆ˜¯˘˙¨˚˝ˇ¸';
const COMBINING_ACCENTS =
  '\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327';

function isCopy(original: Run, run: Run): boolean {
  const maxOffset = MAX_COPY_OFFSET_EM * run.fontSize;
  return (
    Math.abs(original.left - run.left) <= maxOffset &&
    Math.abs(original.baseline - run.baseline) <= maxOffset
  );
}

/** Removes each run that repeats an earlier one at the same position. */
export function removeCopies(runs: Run[]): Run[] {
  const runsByText = new Map<string, Run[]>();
  return runs.filter(run => {
    const earlierRuns = runsByText.get(run.text);
    if (!earlierRuns) {
      runsByText.set(run.text, [run]);
      return true;
    }
    if (earlierRuns.some(original => isCopy(original, run))) {
      return false;
    }
    if (earlierRuns.push(run) > MAX_COMPARED_RUN_COUNT) {
      earlierRuns.shift();
    }
    return true;
  });
}

export function overprintsRun(previous: Run, run: Run): boolean {
  return previous.right - run.left > MIN_OVERLAP_EM * run.fontSize;
}

function getCombiningAccent(char: string): string | undefined {
  return COMBINING_ACCENTS[SPACING_ACCENTS.indexOf(char)];
}

/**
 * Joins `text` and `nextText`, whose start is drawn over the end of `text`. TeX draws an accent over
 * its letter and © over a c, and simulated bold draws a letter or a word twice.
 */
export function joinOverprinted(text: string, nextText: string): string {
  const leadingAccent = getCombiningAccent(text.slice(-1));
  if (leadingAccent) {
    const letter = nextText.charAt(0).replace('ı', 'i');
    return text.slice(0, -1) + letter + leadingAccent + nextText.slice(1);
  }
  const trailingAccent = getCombiningAccent(nextText.charAt(0));
  if (trailingAccent) {
    return text + trailingAccent + nextText.slice(1);
  }
  if (text.endsWith('c') && nextText.startsWith('©')) {
    return text.slice(0, -1) + nextText;
  }
  let repeatedLength = Math.min(text.length, nextText.length);
  while (!text.endsWith(nextText.slice(0, repeatedLength))) {
    repeatedLength--;
  }
  return text + nextText.slice(repeatedLength);
}
