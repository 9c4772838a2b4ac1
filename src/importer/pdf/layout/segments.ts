import {addCount, findMostFrequent, groupBy, groupConsecutive} from './collections';
import {mergeDropCaps} from './dropCaps';
import {removeLetterSpacing} from './letterSpacing';
import {followsOnLine, isSmallerThan, type Page, type Run, type Segment} from './model';
import {removeCopies} from './overprint';
import {getScript, joinRuns} from './runText';
import {endsSentence, isUpperCase} from './textPatterns';
import {isRightToLeft, isStackedVertically, mirrorText, turnStackedRun} from './writingDirection';

/** Wider than an ordinary word space, and narrower than a gutter between columns. */
const MAX_RUN_GAP_EM = 0.8;
const LARGE_OPERATOR = /^[∑∏∐∫∮⋃⋂⋀⋁⨁⨂√]$/;
const MAX_OPERATOR_SHIFT_EM = 1.8;
const MAX_LIMIT_RUN_COUNT = 8;
const MAX_ABUTTING_GAP_EM = 0.5;
/** Smaller text beside the largest is a script or a small capital, unless there is far more of it. */
const MIN_MAIN_SIZE_SHARE = 0.25;

/** TeX sets a sum or an integral sign above the baseline, and its limits above and below that. */
function isOperatorPart(run: Run, group: Run[]): boolean {
  const firstRun = group[0]!;
  const isLimit =
    run.fontSize < firstRun.fontSize &&
    group.slice(-MAX_LIMIT_RUN_COUNT).some(({text}) => LARGE_OPERATOR.test(text));
  return (
    Math.abs(run.baseline - firstRun.baseline) <= MAX_OPERATOR_SHIFT_EM * firstRun.fontSize &&
    run.left > firstRun.left + firstRun.fontSize &&
    (isLimit || LARGE_OPERATOR.test(run.text))
  );
}

function continuesSegment(previous: Run, run: Run, group: Run[]): boolean {
  return (
    run.left - previous.right <= MAX_RUN_GAP_EM * Math.max(previous.fontSize, run.fontSize) &&
    (followsOnLine(previous, run) || followsOnLine(group[0]!, run) || isOperatorPart(run, group))
  );
}

/** True for the first line of a paragraph that opens with its title in larger type. */
function hasRunInHeading(firstRun: Run, lastRun: Run): boolean {
  return (
    isSmallerThan(lastRun, firstRun) &&
    getScript(lastRun, firstRun) === 'normal' &&
    endsSentence(firstRun.text) &&
    !isUpperCase(lastRun.text)
  );
}

/** Returns the run that sets the baseline and the font size of `runs`. */
function findMainRun(runs: Run[]): Run {
  const firstRun = runs[0]!;
  if (runs.every(run => run.fontSize === firstRun.fontSize)) {
    return runs.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
  }
  const lastRun = runs.at(-1)!;
  if (hasRunInHeading(firstRun, lastRun)) {
    return lastRun;
  }
  const widthBySize = new Map<number, number>();
  runs.forEach(run => addCount(widthBySize, run.fontSize, run.right - run.left));
  const commonSize = findMostFrequent(widthBySize) ?? firstRun.fontSize;
  const minWidth = MIN_MAIN_SIZE_SHARE * widthBySize.get(commonSize)!;
  const candidates = runs.filter(run => widthBySize.get(run.fontSize)! >= minWidth);
  return candidates.reduce(
    (main, run) => (run.fontSize > main.fontSize ? run : main),
    candidates[0] ?? firstRun,
  );
}

export function createSegment(runs: Run[]): Segment {
  const mainRun = runs.length === 1 ? runs[0]! : findMainRun(runs);
  let {left, right} = mainRun;
  runs.forEach(run => {
    left = Math.min(left, run.left);
    right = Math.max(right, run.right);
  });
  return {
    runs,
    text: joinRuns(runs, mainRun),
    left,
    right,
    baseline: mainRun.baseline,
    fontSize: mainRun.fontSize,
    // A bullet, a script or a symbol in another font does not change the style.
    isBold: mainRun.isBold && runs.every(run => run.isBold || run.text.length <= 2),
    isMonospace: runs.every(run => run.isMonospace),
  };
}

function abutsSegment(previous: Segment, segment: Segment): boolean {
  return Math.abs(segment.left - previous.right) <= MAX_ABUTTING_GAP_EM * segment.fontSize;
}

/** Merges the parts of a line that the page draws apart, as when it draws one font at a time. */
function mergeAbuttingSegments(segments: Segment[]): Segment[] {
  const mergedByPart = new Map<Segment, Segment>();
  groupBy(segments, segment => Math.round(segment.baseline)).forEach(row => {
    if (row.length === 1) {
      return;
    }
    row.sort((first, second) => first.left - second.left);
    for (const parts of groupConsecutive(row, abutsSegment).filter(group => group.length > 1)) {
      const merged = createSegment(parts.flatMap(part => part.runs));
      parts.forEach(part => mergedByPart.set(part, merged));
    }
  });
  return mergedByPart.size === 0
    ? segments
    : [...new Set(segments.map(segment => mergedByPart.get(segment) ?? segment))];
}

function buildSegments(runs: Run[]): Segment[] {
  const wordRuns = mergeDropCaps(removeLetterSpacing(removeCopies(runs)));
  const runGroups = groupConsecutive(wordRuns, continuesSegment);
  return mergeAbuttingSegments(runGroups.map(createSegment));
}

/** Groups the runs of `page` into segments, positioned as if they read from left to right. */
export function segmentPage(page: Page<Run>): Page<Segment> {
  const {width, height} = page;
  const sidewaysContent = page.sidewaysContent.map(buildSegments);
  if (isStackedVertically(page.content)) {
    const content = buildSegments(page.content.map(run => turnStackedRun(run, width)));
    return {...page, width: height, height: width, content, sidewaysContent};
  }
  const segments = buildSegments(page.content);
  const content = isRightToLeft(segments)
    ? segments.map(segment => mirrorText(segment, width))
    : segments;
  return {...page, content, sidewaysContent};
}
