import {MIN_SPACE_EM, type Run} from './model';

const INITIAL = /^[“"‘'«¿¡]?[A-ZÀ-ÞΑ-ΩА-Я]$/;
const MIN_SIZE_RATIO = 1.7;
const CAP_HEIGHT_EM = 0.7;
const MAX_GAP_EM = 1.5;
/** Browsers collapse the space after a drop cap. */
const PRONOUN_AND_VERB = /I(?:am|was|ha(?:d|ve)|did|[cw]ould|sh(?:all|ould)|will|never|remember)\b/;
/** More large initials than this on one page are a chart or a puzzle. */
const MAX_INITIAL_COUNT = 20;

function isBeside(initial: Run, run: Run): boolean {
  return (
    initial.fontSize >= MIN_SIZE_RATIO * run.fontSize &&
    Math.abs(run.left - initial.right) <= MAX_GAP_EM * run.fontSize &&
    run.baseline > initial.baseline - CAP_HEIGHT_EM * initial.fontSize &&
    run.baseline < initial.baseline + run.fontSize / 2
  );
}

function mergeDropCap(runs: Run[], initial: Run): Run[] {
  const [first, ...others] = runs
    .filter(run => isBeside(initial, run))
    .sort((upper, lower) => upper.baseline - lower.baseline);
  if (!first) {
    return runs;
  }
  const second = others.find(run => run.baseline > first.baseline + first.fontSize / 2);
  // A first line that starts right of the second one starts with a space: "A man".
  const hasSpace = second !== undefined && first.left - second.left > MIN_SPACE_EM * first.fontSize;
  const isWord = hasSpace || PRONOUN_AND_VERB.test(initial.text + first.text);
  const text = initial.text + (isWord ? ' ' : '') + first.text;
  return runs
    .filter(run => run !== initial)
    .map(run => (run === first ? {...first, text, left: initial.left} : run));
}

/** Moves each enlarged initial to the start of the first line beside it. */
export function mergeDropCaps(runs: Run[]): Run[] {
  const minFontSize = runs.reduce((size, run) => Math.min(size, run.fontSize), Infinity);
  return runs
    .filter(run => run.fontSize >= MIN_SIZE_RATIO * minFontSize && INITIAL.test(run.text))
    .sort((first, second) => second.fontSize - first.fontSize)
    .slice(0, MAX_INITIAL_COUNT)
    .reduce(mergeDropCap, runs);
}
