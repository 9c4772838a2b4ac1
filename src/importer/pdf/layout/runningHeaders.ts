import {groupBy, groupConsecutive} from './collections';
import {hasSameFontSize, type BodyStyle, type Page, type Segment} from './model';
import {startsWithNoteLabel} from './noteMarkers';

/** The share of the page height, at the top and at the bottom, in which headers and footers lie. */
const MARGIN_SHARE = 0.2;
const MAX_ROW_COUNT = 3;
/** The space between a header and the body, as a multiple of the body's line distance. */
const MIN_SEPARATION_RATIO = 1.25;
const MAX_SEPARATION_EM = 1.8;
/** Larger text at the top of each page is a slide title or a chapter title. */
const MAX_SIZE_RATIO = 1.25;
const MAX_VARYING_SIZE_RATIO = 1.03;
const MAX_BASELINE_DRIFT = 2;
/** Left and right pages have different headers. */
const MAX_PAGE_DISTANCE = 2;
/** The share of the rows at one height, and of all pages, that must repeat to make it a header's. */
const MIN_REPEATED_ROW_SHARE = 0.5;
const MIN_REPEATED_PAGE_SHARE = 0.35;

const PAGE_NUMBER =
  /^(?:(?:page|p[aáà]g(?:ina|\.)|seite|[ps]\.|第) ?)?[-–—[( ]*(?:\d{1,3}|[ivx]{1,6})(?: ?(?:\/|of|de|von|sur|di) ?\d{1,4})?[-–—\]) 页頁]*$/i;
const CHAPTER_NUMERAL = /^[IVX]+$/;
const OUTER_NUMBERS = /^\d+\b|\b\d+(?=\W*$| ?(?:\/|of|de|von|sur|di) ?\d)/g;

interface MarginRow {
  segments: Segment[];
  text: string;
  pageNumber: number;
  /** Negative at the bottom, where it is measured from the bottom edge. */
  offset: number;
  /** Each possible printed page number, minus `pageNumber`. The true one is constant. */
  numberingOffsets: number[];
  isOutermost: boolean;
  isLargerThanBody: boolean;
  /** False if the page has nothing but such rows, in which case they may be its content. */
  hasBody: boolean;
}

/** Returns the leading `rows` that lie in the margin and differ from the rest by space or size. */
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
    const next = rows[index + 1]?.[0];
    if (
      !next ||
      Math.abs(next.baseline - segment.baseline) >= minSeparation ||
      (!hasSameFontSize(next, segment) && !hasSameFontSize(body, segment))
    ) {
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
  // A number directly below the text is dropped only if other pages continue it.
  const closeRows = rows
    .slice(topRows.length, rows.length - bottomRows.length)
    .slice(-1)
    .filter(row => row.length === 1 && PAGE_NUMBER.test(row[0]!.text));
  return [...topRows, ...bottomRows, ...closeRows].flatMap(segments => {
    const {baseline} = segments[0]!;
    const sizeRatio = Math.max(...segments.map(({fontSize}) => fontSize)) / body.fontSize;
    const row = {
      segments,
      text: segments.map(({text}) => text).join(' '),
      pageNumber: page.pageNumber,
      offset: baseline < page.height / 2 ? baseline : baseline - page.height,
      numberingOffsets: segments
        .flatMap(({text}) => text.match(OUTER_NUMBERS) ?? [])
        .map(number => Number(number) - page.pageNumber),
      isOutermost: segments === topRows[0] || segments === bottomRows[0],
      isLargerThanBody: sizeRatio > MAX_VARYING_SIZE_RATIO,
      hasBody: topRows.length + bottomRows.length < rows.length,
    };
    return sizeRatio <= MAX_SIZE_RATIO ? [row] : [];
  });
}

function continuesNumbering(row: MarginRow, other: MarginRow): boolean {
  return row.numberingOffsets.some(offset => other.numberingOffsets.includes(offset));
}

/** Returns those of `rows`, all at one height, that are running headers or page numbers. */
function selectRunningRows(rows: MarginRow[], pageCount: number): MarginRow[] {
  const minPageCount = MIN_REPEATED_PAGE_SHARE * pageCount;
  const rowsByText = groupBy(rows, row => row.text);
  const repeatsOther = (row: MarginRow, other: MarginRow) =>
    other !== row &&
    Math.abs(other.pageNumber - row.pageNumber) <= MAX_PAGE_DISTANCE &&
    // Scanner apps stamp a footer on pages that have no other text.
    (row.hasBody || other.hasBody || row.offset < 0) &&
    // Consecutive slides may share a title, but most slides do not.
    (row.text === other.text
      ? !row.isLargerThanBody || rowsByText.get(row.text)!.length > pageCount / 2
      : continuesNumbering(row, other));
  const repeatedRows = new Set(rows.filter(row => rows.some(other => repeatsOther(row, other))));
  const isMostlyRepeated = repeatedRows.size >= MIN_REPEATED_ROW_SHARE * rows.length;
  const isHeaderPosition = isMostlyRepeated && repeatedRows.size >= minPageCount;
  return rows.filter(row => {
    if (repeatedRows.has(row) && (isHeaderPosition || (isMostlyRepeated && row.isOutermost))) {
      return true;
    }
    // A header that names the current section may occur once, but at the height of the others.
    const isLoneNumber = PAGE_NUMBER.test(row.text) && !CHAPTER_NUMERAL.test(row.text);
    return row.isOutermost && !row.isLargerThanBody && (isHeaderPosition || isLoneNumber);
  });
}

/** Returns the segments of `pages` that are running headers, footers or page numbers. */
export function findRunningHeaders(pages: Page<Segment>[], body: BodyStyle): Segment[] {
  const rows = pages
    .flatMap(page => findMarginRows(page, body))
    .sort((first, second) => first.offset - second.offset);
  const runningRows = groupConsecutive(
    rows,
    (_previous, row, group) => row.offset - group[0]!.offset <= MAX_BASELINE_DRIFT,
  ).flatMap(group => selectRunningRows(group, pages.length));
  return runningRows.flatMap(row => row.segments);
}
