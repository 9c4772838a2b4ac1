import {groupBy, groupConsecutive} from './collections';
import type {Segment} from './model';
import {isProse} from './textPatterns';

const MIN_COLUMN_WIDTH_EM = 9;
const MIN_COLUMN_LINE_COUNT = 4;
/** The baselines of neighboring columns need not align. */
const MAX_BASELINE_OFFSET_EM = 1.2;
const MIN_MEDIAN_FILL = 0.8;
const EDGE_TOLERANCE = 1;

function isColumnLine(segment: Segment): boolean {
  return segment.right - segment.left >= MIN_COLUMN_WIDTH_EM * segment.fontSize;
}

/** Wrapped text fills most of its lines, unlike the cells of a table. */
function isWrappedText(segments: Segment[]): boolean {
  const widths = segments
    .map(({left, right}) => right - left)
    .sort((first, second) => second - first);
  const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  return (
    segments.length >= MIN_COLUMN_LINE_COUNT &&
    medianWidth >= MIN_MEDIAN_FILL * widths[0]! &&
    isProse(segments)
  );
}

function isBeside(previous: Segment, segment: Segment): boolean {
  return (
    segment.left > previous.right &&
    Math.abs(segment.baseline - previous.baseline) <= MAX_BASELINE_OFFSET_EM * segment.fontSize
  );
}

/** Returns the left edge of each column whose lines are drawn right after a line to their left. */
function findInterleavedEdges(segments: Segment[]): number[] {
  const pairs = segments.flatMap((right, index) => {
    const left = segments[index - 1];
    const isPair = left && isBeside(left, right) && isColumnLine(left) && isColumnLine(right);
    return isPair ? [{left, right}] : [];
  });
  return [...groupBy(pairs, pair => Math.round(pair.right.left))]
    .filter(
      ([, group]) =>
        isWrappedText(group.map(pair => pair.left)) && isWrappedText(group.map(pair => pair.right)),
    )
    .map(([edge]) => edge - EDGE_TOLERANCE)
    .sort((first, second) => first - second);
}

function separateAtEdge(segments: Segment[], edge: number): Segment[] {
  const crossesEdge = (segment: Segment) => segment.left < edge && segment.right > edge;
  return groupConsecutive(
    segments,
    (previous, segment) => !crossesEdge(previous) && !crossesEdge(segment),
  ).flatMap(band => {
    const rightSegments = band.filter(segment => segment.left >= edge);
    const isColumn = rightSegments.filter(isColumnLine).length >= MIN_COLUMN_LINE_COUNT;
    return isColumn ? [...band.filter(segment => segment.left < edge), ...rightSegments] : band;
  });
}

/** Where the page draws its columns row by row, reorders the segments column by column. */
export function separateColumns(segments: Segment[]): Segment[] {
  return findInterleavedEdges(segments).reduce(separateAtEdge, segments);
}
