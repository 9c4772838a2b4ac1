import {findDivisionName, getDivisionLevel} from '../../txt/chapterTitle';
import {startsLowerCase} from '../../txt/line';
import type {BodyStyle, Line} from './model';
import {hasLetter, isCaption, startsWithBullet} from './textPatterns';

/** A bookmark of the PDF that points to the page. */
export interface OutlineEntry {
  title: string;
  level: number;
}

/** The smallest font size of levels 1, 2 and 3, as a multiple of the body's. */
const LEVEL_SIZE_RATIOS = [1.5, 1.25, 1.12];
const BOLD_HEADING_LEVEL = 4;
const MIN_BOLD_SIZE_RATIO = 0.95;
const MAX_CHAR_COUNT = 200;
const MAX_LINE_COUNT = 4;
const MAX_BOLD_LINE_COUNT = 2;
/** Longer text that ends like a sentence is a lead paragraph or a pull quote. */
const MAX_SENTENCE_CHAR_COUNT = 60;

const CLAUSE_END = /[.,;:。，；：][”"]?$/;
const SECTION_NUMBER = /^(?:\d+|[A-Z](?=\.\d))((?:\.\d+)*)\.? /;
const NUMBERING = /^(?:[A-Za-z]+ )?(?:\d+|[A-Z])(?:\.\d+)*[.:]? /;
const NON_ALPHANUMERIC = /[\s!-/:-@[-`{-~\u2010-\u2027]/g;

function foldTitle(title: string): string {
  return title.normalize('NFC').replace(NON_ALPHANUMERIC, '').toLowerCase();
}

/** Outlines often omit the number that the heading has on the page, or add one. */
function matchesTitle(text: string, title: string): boolean {
  const variants = [foldTitle(title), foldTitle(title.replace(NUMBERING, ''))];
  return [text, text.replace(NUMBERING, '')]
    .map(foldTitle)
    .some(key => key !== '' && variants.includes(key));
}

function findStyleLevel(text: string, lines: Line[], body: BodyStyle): number | undefined {
  const sizeRatio = lines[0]!.fontSize / body.fontSize;
  const sizeLevel = LEVEL_SIZE_RATIOS.findIndex(minRatio => sizeRatio >= minRatio) + 1;
  const endsClause = CLAUSE_END.test(text);
  if (sizeLevel > 0) {
    return endsClause && text.length > MAX_SENTENCE_CHAR_COUNT ? undefined : sizeLevel;
  }
  const isBoldLine =
    !body.isBold &&
    sizeRatio >= MIN_BOLD_SIZE_RATIO &&
    lines.length <= MAX_BOLD_LINE_COUNT &&
    lines.every(line => line.isBold);
  return isBoldLine && !endsClause && !startsLowerCase(text) ? BOLD_HEADING_LEVEL : undefined;
}

/** Returns the level of the paragraph `text` if it is a heading by outline, size, weight or wording. */
export function findHeadingLevel(
  text: string,
  lines: Line[],
  body: BodyStyle,
  outlineEntries: OutlineEntry[],
): number | undefined {
  if (text.length > MAX_CHAR_COUNT || lines.length > MAX_LINE_COUNT || lines[0]!.isTabular) {
    return undefined;
  }
  const outlineEntry = outlineEntries.find(entry => matchesTitle(text, entry.title));
  if (outlineEntry) {
    return outlineEntry.level;
  }
  if (startsWithBullet(text) || isCaption(text) || !hasLetter(text)) {
    return undefined;
  }
  const styleLevel = findStyleLevel(text, lines, body);
  if (styleLevel !== undefined) {
    return SECTION_NUMBER.exec(text)?.[1]?.split('.').length ?? styleLevel;
  }
  const divisionName = lines.length === 1 ? findDivisionName(text) : null;
  return divisionName === null ? undefined : getDivisionLevel(divisionName);
}
