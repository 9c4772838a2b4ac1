import {isMidSentence, type Line, measureExtendedWidth} from './line';

const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 200;
/** Verse is narrower than this, so narrower text needs stronger evidence of wrapping. */
const MAX_VERSE_WIDTH = 55;
/** Ignores the few lines that overflow, such as those with a URL. */
const WIDTH_PERCENTILE = 0.9;
const MIN_MERGED_LINE_RATIO = 1.6;
/** In wrapped prose, at least this share of the breaks after long lines is inside a sentence. */
const MIN_MID_SENTENCE_SHARE = 0.3;
const MIN_NARROW_FULL_SHARE = 0.9;
/** Verse has punctuation at many line ends. Wrapped prose has a bare word at this share of them. */
const MIN_BARE_BREAK_SHARE = 0.7;
const TRAILING_PUNCTUATION = /[.,;:!?…—"”»)，。；：！？]/;
/** Fewer line breaks than this do not overrule the estimate for the preceding text. */
const MIN_DECISIVE_BREAK_COUNT = 20;
/** A line counts as full from this share of the wrap width, since edited text is ragged. */
export const FULL_LINE_SHARE = 0.75;

interface LineBreak {
  width: number;
  extendedWidth: number;
  isMidSentence: boolean;
  isBare: boolean;
}

function findLineBreaks(lines: readonly Line[]): LineBreak[] {
  const lineBreaks: LineBreak[] = [];
  lines.forEach((line, index) => {
    const nextLine = lines[index + 1];
    if (line.width >= MIN_WRAP_WIDTH * FULL_LINE_SHARE && nextLine?.text) {
      lineBreaks.push({
        width: line.width,
        extendedWidth: measureExtendedWidth(line, nextLine),
        isMidSentence: line.width <= MAX_WRAP_WIDTH && isMidSentence(line, nextLine),
        isBare: !TRAILING_PUNCTUATION.test(line.text.slice(-1)),
      });
    }
  });
  return lineBreaks;
}

function findPercentileWidth(lineBreaks: readonly LineBreak[], percentile: number): number {
  const widths = Uint8Array.from(lineBreaks.map(({width}) => width)).sort();
  return widths[Math.floor(widths.length * percentile)] ?? 0;
}

/** Leaves out the lines of double width that a PDF viewer makes by joining a hyphenated word. */
function removeMergedLines(samples: readonly LineBreak[]): readonly LineBreak[] {
  const medianWidth = findPercentileWidth(samples, 0.5);
  return medianWidth > MAX_VERSE_WIDTH
    ? samples.filter(({width}) => width < medianWidth * MIN_MERGED_LINE_RATIO)
    : samples;
}

function estimateFromBreaks(lineBreaks: readonly LineBreak[]): number | null {
  const samples = lineBreaks.filter(lineBreak => lineBreak.isMidSentence);
  const wrapWidth = findPercentileWidth(removeMergedLines(samples), WIDTH_PERCENTILE);
  const longLineCount = lineBreaks.filter(({width}) => width >= wrapWidth * FULL_LINE_SHARE).length;
  if (wrapWidth < MIN_WRAP_WIDTH || samples.length < longLineCount * MIN_MID_SENTENCE_SHARE) {
    return null;
  }
  if (wrapWidth > MAX_VERSE_WIDTH) {
    return wrapWidth;
  }
  // A program wraps only where the next word does not fit. A poet also breaks elsewhere.
  const bareCount = lineBreaks.filter(lineBreak => lineBreak.isBare).length;
  const isMostlyBare = bareCount >= lineBreaks.length * MIN_BARE_BREAK_SHARE;
  // Prose that was copied from a column in a proportional font has uneven character counts.
  const fullWidth = wrapWidth * (isMostlyBare ? FULL_LINE_SHARE : 1);
  const fullCount = samples.filter(sample => sample.extendedWidth >= fullWidth).length;
  const isProse = fullCount >= samples.length * MIN_NARROW_FULL_SHARE;
  return isProse && samples.length * 2 >= lineBreaks.length ? wrapWidth : null;
}

/** Returns the column at which `lines` are hard-wrapped, or null if they are not. */
export function estimateWrapWidth(
  lines: readonly Line[],
  previousWidth: number | null,
): number | null {
  const lineBreaks = findLineBreaks(lines);
  if (previousWidth !== null && lineBreaks.length < MIN_DECISIVE_BREAK_COUNT) {
    return previousWidth;
  }
  const wrapWidth = estimateFromBreaks(lineBreaks);
  if (wrapWidth !== null || previousWidth === null) {
    return wrapWidth;
  }
  // Verse can outnumber the prose between it, which is still wrapped as before.
  const isWrappedAsBefore = lineBreaks.some(
    lineBreak => lineBreak.isMidSentence && lineBreak.extendedWidth >= previousWidth,
  );
  return isWrappedAsBefore ? previousWidth : null;
}

/** True if `lines` are wrapped prose with a blank line after each line. Null if they are too few. */
export function detectDoubleSpacing(lines: readonly Line[]): boolean | null {
  if (lines.some((line, index) => line.text && lines[index + 1]?.text)) {
    return false;
  }
  const lineBreaks = findLineBreaks(lines.filter(line => line.text));
  return lineBreaks.length < MIN_DECISIVE_BREAK_COUNT
    ? null
    : estimateFromBreaks(lineBreaks) !== null;
}
