import {groupBy} from './collections';
import type {Page, Segment} from './model';
import {isItemLabel} from './textPatterns';

/** Left and right pages have different margins, each on half of the pages. */
const MIN_MARGIN_PAGE_SHARE = 0.35;
const MIN_SIDEWAYS_COUNT = 2;
const MIN_SIDE_MARGIN_COUNT = 3;
const MIN_BODY_LINE_CHAR_COUNT = 40;
const MIN_BODY_LINE_COUNT = 5;
const MIN_SCAN_PAGE_SHARE = 0.5;
const MIN_SCAN_PAGE_COUNT = 2;
const MAX_SCAN_STAMP_CHAR_COUNT = 200;
const INTEGER = /^\d{1,4}$/;
const DIGITS = /\d+/g;

/** Returns the `items` whose key at least `minCount` of them have. */
function selectRepeated<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  minCount: number,
): Item[] {
  return [...groupBy(items, getKey).values()].filter(group => group.length >= minCount).flat();
}

function findSidewaysStamps(pages: Page<Segment>[]): Segment[] {
  return selectRepeated(
    pages.flatMap(page => page.sidewaysContent.flat()),
    segment => `${Math.round(segment.baseline)} ${segment.text}`,
    Math.max(MIN_SIDEWAYS_COUNT, MIN_MARGIN_PAGE_SHARE * pages.length),
  );
}

/** Returns the segments that lie left or right of all running text. */
function listSideMarginSegments({content}: Page<Segment>): Segment[] {
  const bodyLines = content.filter(({text}) => text.length >= MIN_BODY_LINE_CHAR_COUNT);
  if (bodyLines.length < MIN_BODY_LINE_COUNT) {
    return [];
  }
  const left = bodyLines.reduce((edge, line) => Math.min(edge, line.left), Infinity);
  const right = bodyLines.reduce((edge, line) => Math.max(edge, line.right), -Infinity);
  return content.filter(segment => segment.right < left || segment.left > right);
}

/** Some journals print the running title and the page number beside the text. */
function findSideMarginStamps(pages: Page<Segment>[]): Segment[] {
  const candidates = pages.flatMap(page =>
    listSideMarginSegments(page).flatMap(segment => {
      const {text, baseline} = segment;
      const content = INTEGER.test(text) ? Number(text) - page.pageNumber : text;
      const isListMarker = isItemLabel(text) && !INTEGER.test(text);
      return isListMarker ? [] : [{segment, key: `${Math.round(baseline)} ${content}`}];
    }),
  );
  const minCount = Math.max(MIN_SIDE_MARGIN_COUNT, MIN_MARGIN_PAGE_SHARE * pages.length);
  return selectRepeated(candidates, ({key}) => key, minCount).map(({segment}) => segment);
}

function joinPageText({content}: Page<Segment>): string {
  return content.map(({text}) => text).join(' ');
}

/** Returns the text of scanned pages, if most pages have the same few words and nothing else. */
function findScanStamps(pages: Page<Segment>[]): Segment[] {
  return selectRepeated(
    pages.filter(
      page => page.hasGraphics && joinPageText(page).length <= MAX_SCAN_STAMP_CHAR_COUNT,
    ),
    page => joinPageText(page).replace(DIGITS, ''),
    Math.max(MIN_SCAN_PAGE_COUNT, MIN_SCAN_PAGE_SHARE * pages.length),
  ).flatMap(page => page.content);
}

/** Returns the text that `pages` repeat outside their top and bottom margins. */
export function findStamps(pages: Page<Segment>[]): Segment[] {
  return [...findSidewaysStamps(pages), ...findSideMarginStamps(pages), ...findScanStamps(pages)];
}
