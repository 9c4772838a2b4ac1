import {groupBy, groupConsecutive} from './collections';
import type {BodyStyle, Page, Segment} from './model';
import {startsWithNoteLabel} from './noteMarkers';

/** The share of the page height, at the top and at the bottom, in which headers and footers lie. */
const MARGIN_SHARE = 0.2;
const MAX_ROW_COUNT = 3;
/** The space between a header and the body, as a multiple of the body's line distance. */
const MIN_SEPARATION_RATIO = 1.25;
const MAX_SEPARATION_EM = 1.8;
/** Larger text at the top of each page is a slide title or a chapter title. */
const MAX_SIZE_RATIO = 1.15;
const MAX_BASELINE_DRIFT = 2;
/** Left and right pages have different headers. */
const MAX_PAGE_DISTANCE = 2;
const MIN_REPEATED_SHARE = 0.5;

const PAGE_NUMBER =
  /^(?:(?:page|p[aáà]g(?:ina|\.)|seite|[ps]\.|第) ?)?[-–—[( ]*(?:\d{1,3}|[ivx]{1,6})(?: ?(?:\/|of|de|von|sur|di) ?\d{1,4})?[-–—\]) 页頁]*$/i;
const NUMBERS = /\d+/g;

interface MarginRow {
  segments: Segment[];
  pageNumber: number;
  /** Negative at the bottom, where it is measured from the bottom edge. */
  offset: number;
  /** What another page's row may have in common with it: its text, or its page numbering. */
  signatures: string[];
  isPageNumber: boolean;
  /** False if the page has nothing but such rows, in which case they may be its content. */
  hasBody: boolean;
}

function createMarginRow(segments: Segment[], page: Page<Segment>, hasBody: boolean): MarginRow {
  const text = segments.map(segment => segment.text).join(' ');
  const numbers = text.match(NUMBERS) ?? [];
  const baseline = segments[0]!.baseline;
  return {
    segments,
    pageNumber: page.pageNumber,
    offset: baseline < page.height / 2 ? baseline : baseline - page.height,
    signatures: [text, ...numbers.map(number => `#${Number(number) - page.pageNumber}`)],
    isPageNumber: PAGE_NUMBER.test(text),
    hasBody,
  };
}

/** Returns the leading `rows` that lie in the margin and are set apart from the rest. */
function takeMarginRows(
  rows: Segment[][],
  isInMargin: (segment: Segment) => boolean,
  body: BodyStyle,
): Segment[][] {
  const minSeparation =
    body.fontSize * Math.min(MIN_SEPARATION_RATIO * body.lineSpacing, MAX_SEPARATION_EM);
  let rowCount = 0;
  for (let index = 0; index < MAX_ROW_COUNT; index++) {
    const segment = rows[index]?.[0];
    if (!segment || !isInMargin(segment) || startsWithNoteLabel(segment)) {
      break;
    }
    const nextBaseline = rows[index + 1]?.[0]?.baseline ?? Infinity;
    if (Math.abs(nextBaseline - segment.baseline) >= minSeparation) {
      rowCount = index + 1;
    }
  }
  return rows.slice(0, rowCount);
}

function findMarginRows(page: Page<Segment>, body: BodyStyle): MarginRow[] {
  const rows = groupConsecutive(
    [...page.content].sort((upper, lower) => upper.baseline - lower.baseline),
    (upper, lower) => lower.baseline - upper.baseline < lower.fontSize / 2,
  );
  const margin = MARGIN_SHARE * page.height;
  const topRows = takeMarginRows(rows, segment => segment.baseline < margin, body);
  const bottomRows = takeMarginRows(
    rows.slice(topRows.length).reverse(),
    segment => segment.baseline > page.height - margin || PAGE_NUMBER.test(segment.text),
    body,
  );
  const hasBody = topRows.length + bottomRows.length < rows.length;
  return [...topRows, ...bottomRows]
    .filter(row => row.every(segment => segment.fontSize <= MAX_SIZE_RATIO * body.fontSize))
    .map(row => createMarginRow(row, page, hasBody))
    .map(row => ({
      ...row,
      isPageNumber: row.isPageNumber && (row.segments === rows[0] || row.segments === rows.at(-1)),
    }));
}

/** Returns those of `rows`, all at one height, that are running headers or page numbers. */
function selectRunningRows(rows: MarginRow[]): MarginRow[] {
  const rowsByPage = groupBy(rows, row => row.pageNumber);
  const isRepeated = (row: MarginRow) => {
    for (let distance = -MAX_PAGE_DISTANCE; distance <= MAX_PAGE_DISTANCE; distance++) {
      const other = distance === 0 ? undefined : rowsByPage.get(row.pageNumber + distance)?.[0];
      if (other?.signatures.some(signature => row.signatures.includes(signature))) {
        return row.hasBody || other.hasBody;
      }
    }
    return false;
  };
  // A header that names the current section may occur once, but at the height of the others.
  const isRunningPosition = rows.filter(isRepeated).length >= MIN_REPEATED_SHARE * rows.length;
  return isRunningPosition ? rows : rows.filter(row => row.isPageNumber);
}

/** Returns the segments of `pages` that are running headers, footers, page numbers or stamps. */
export function findRunningHeaders(pages: Page<Segment>[], body: BodyStyle): Set<Segment> {
  const rows = pages
    .flatMap(page => findMarginRows(page, body))
    .sort((first, second) => first.offset - second.offset);
  const runningRows = groupConsecutive(
    rows,
    (_previous, row, group) => row.offset - group[0]!.offset <= MAX_BASELINE_DRIFT,
  ).flatMap(selectRunningRows);
  const sidewaysGroups = groupBy(
    pages.flatMap(page => page.sidewaysContent.flat()),
    segment => `${Math.round(segment.baseline)} ${segment.text}`,
  );
  const minStampCount = Math.max(2, MIN_REPEATED_SHARE * pages.length);
  const stamps = [...sidewaysGroups.values()].filter(group => group.length >= minStampCount);
  return new Set([...runningRows.flatMap(row => row.segments), ...stamps.flat()]);
}
