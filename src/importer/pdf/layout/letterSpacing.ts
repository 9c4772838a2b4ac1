import {groupConsecutive} from './collections';
import {followsOnLine, MIN_SPACE_EM, type Run, type Space} from './model';
import {countLetters} from './textPatterns';
import {hasRightToLeftText} from './writingDirection';

/** The gap from which pdf.js reports a space. */
const MIN_REPORTED_GAP_EM = 0.1;
/** Letters that are further apart are the cells of a table or a matrix. */
const MAX_LETTER_SPACING_EM = 0.75;
/** Kerning closes the gap within a few pairs of letters. */
const MAX_CHARS_PER_TOKEN = 1.34;
const MIN_CHAR_COUNT = 5;
const MIN_LETTER_SHARE = 0.75;
/** A formula also consists of single characters. */
const MATH_OPERATOR = /[=+<>\u2190-\u22ff]/;
const MIN_WIDE_SPACE_EM = 0.75;
/** A wider space lies between two table cells. */
const MAX_WIDE_SPACE_EM = 1.6;
/** Between wide spaces, as in a font for dyslexia, letters may be this much further apart. */
const KERNING_TOLERANCE_EM = 0.15;
const TYPED_CAPITALS = /^(?:[A-ZÀ-Þ] ){4,}[A-ZÀ-Þ]$/;
const SPACES = / /g;

/** Returns the spaces in and between the runs of `line`. */
function listSpaces(line: Run[]): Space[] {
  return line.flatMap((run, index) => {
    const widthEm = (run.left - (line[index - 1]?.right ?? run.left)) / run.fontSize;
    return widthEm >= MIN_REPORTED_GAP_EM
      ? [{widthEm, isDrawn: run.followsSpace}, ...run.spaces]
      : run.spaces;
  });
}

/** Returns the gap between the letters of `line` in em, or 0 if it is not letter-spaced. */
function measureLetterSpacing(line: Run[], followsSpacedLine: boolean): number {
  const charCount = line.reduce((count, run) => count + run.text.length - run.spaces.length, 0);
  const maxTokenCount = line.reduce((count, run) => count + run.spaces.length + 1, 0);
  if (charCount > MAX_CHARS_PER_TOKEN * maxTokenCount) {
    return 0;
  }
  const spaces = listSpaces(line);
  const text = line.map(run => run.text).join('');
  const hasWords =
    charCount >= MIN_CHAR_COUNT && countLetters(text) >= MIN_LETTER_SHARE * charCount;
  if (
    charCount > MAX_CHARS_PER_TOKEN * (spaces.length + 1) ||
    !(hasWords || followsSpacedLine) ||
    MATH_OPERATOR.test(text)
  ) {
    return 0;
  }
  const widthsEm = spaces
    .filter(space => !space.isDrawn)
    .map(space => space.widthEm)
    .sort((first, second) => first - second);
  const medianEm = widthsEm[Math.floor((widthsEm.length - 1) / 2)] ?? 0;
  return medianEm <= MAX_LETTER_SPACING_EM ? medianEm : 0;
}

/** True if all drawn spaces of `line` are so wide that no other gap of usual width is a space. */
function hasWideSpaces(line: Run[]): boolean {
  // pdf.js ends a run at such a space.
  const drawnSpaces = line.length > 1 ? listSpaces(line).filter(space => space.isDrawn) : [];
  return (
    drawnSpaces.length > 0 &&
    drawnSpaces.every(({widthEm}) => widthEm >= MIN_WIDE_SPACE_EM && widthEm <= MAX_WIDE_SPACE_EM)
  );
}

/** Counts the spaces that an author typed between capitals as letter spacing. */
function inferTypedSpaces(run: Run): Run {
  return TYPED_CAPITALS.test(run.text)
    ? {...run, spaces: run.spaces.map(space => ({...space, isDrawn: false}))}
    : run;
}

function removeLetterGaps(run: Run, spacingEm: number): Run {
  const isLetterGap = (space?: Space) =>
    space !== undefined && !space.isDrawn && space.widthEm < spacingEm + MIN_SPACE_EM;
  // pdf.js reorders right-to-left text, but not its list of spaces.
  if (!run.spaces.some(isLetterGap) || hasRightToLeftText(run)) {
    return run;
  }
  let spaceIndex = 0;
  return {
    ...run,
    text: run.text.replace(SPACES, () => (isLetterGap(run.spaces[spaceIndex++]) ? '' : ' ')),
    spaces: run.spaces.filter(space => !isLetterGap(space)),
  };
}

/** Extends `run` over the letter spacing after it, so that the gap does not become a space. */
function extendRun(run: Run, spacingEm: number): Run {
  return spacingEm === 0 ? run : {...run, right: run.right + spacingEm * run.fontSize};
}

/** Removes the spaces that pdf.js infers between the letters of a word. */
export function removeLetterSpacing(runs: Run[]): Run[] {
  let spacingEm = 0;
  return groupConsecutive(runs.map(inferTypedSpaces), followsOnLine).flatMap(line => {
    spacingEm = measureLetterSpacing(line, spacingEm > 0);
    const maxSpacingEm = spacingEm + (hasWideSpaces(line) ? KERNING_TOLERANCE_EM : 0);
    return line.map((run, index) => {
      const endsWord = line[index + 1]?.followsSpace ?? true;
      return extendRun(removeLetterGaps(run, maxSpacingEm), endsWord ? spacingEm : maxSpacingEm);
    });
  });
}
