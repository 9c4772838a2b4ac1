import {findDivisionName, getDivisionLevel} from '../../shared/chapterTitle';
import {startsLowerCase} from '../../shared/characters';
import type {BodyStyle, Line, OutlineEntry, Paragraph} from './model';
import {hasWord, isCapitalizedTitle, isCaption, startsWithBullet} from './textPatterns';

/** The smallest font size of levels 1, 2 and 3, as a multiple of the body's. */
const LEVEL_SIZE_RATIOS = [1.5, 1.25, 1.12];
const BOLD_HEADING_LEVEL = 4;
const MIN_BOLD_SIZE_RATIO = 0.95;
const MIN_SMALL_CAPS_SIZE_RATIO = 0.75;
const MAX_CHAR_COUNT = 200;
const MAX_LINE_COUNT = 4;
const MAX_BOLD_LINE_COUNT = 2;
/** Longer text that ends like a sentence is a lead paragraph or a pull quote. */
const MAX_SENTENCE_CHAR_COUNT = 60;

const CLAUSE_END = /[.,;:。，；：][”"]?$/;
const SECTION_NUMBER = /^(?:\d+|[A-Z](?=\.\d))((?:\.\d+)*)\.? /;
const CHAPTER_NUMBER = /^(?:\d{1,3}|[A-Z])\.?$/;
const ROMAN_NUMBER = /^[IVX]/;
const SUBSECTION_TITLE = /^(?:[1-9]\d?(?:\.[1-9]\d?)+\.?|[A-H]\.) [A-ZÀ-Þ][^=]+[A-Za-zß-ÿ)?]$/;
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
  return isBoldLine && !endsClause && !startsLowerCase(text) && hasWord(text)
    ? BOLD_HEADING_LEVEL
    : undefined;
}

function findWordingLevel(text: string): number | undefined {
  const divisionName = findDivisionName(text);
  return divisionName === null ? undefined : getDivisionLevel(divisionName);
}

function getStyleKey({fontSize, isBold}: Line): string {
  return `${fontSize.toFixed(1)} ${isBold}`;
}

/** Recognizes headings by the outline, by size or weight, or by wording such as "Chapter 3". */
export class HeadingClassifier {
  private readonly outlineByPage = new Map<number, OutlineEntry[]>();
  /** The highest level that the outline or a section number has given to each style. */
  private readonly levelByStyle = new Map<string, number>();
  private hasRomanSections = false;

  addOutlineEntries(pageNumber: number, entries: OutlineEntry[]): void {
    this.outlineByPage.set(pageNumber, entries);
  }

  /** Returns the level of `paragraph`, whose text is `text`, or undefined if it is no heading. */
  findLevel(
    text: string,
    {lines, pageNumber, isSideways}: Paragraph,
    body: BodyStyle,
  ): number | undefined {
    const firstLine = lines[0]!;
    if (
      text.length > MAX_CHAR_COUNT ||
      lines.length > MAX_LINE_COUNT ||
      firstLine.isTabular ||
      isSideways
    ) {
      return undefined;
    }
    const outlineLevel = this.outlineByPage
      .get(pageNumber)
      ?.find(entry => matchesTitle(text, entry.title))?.level;
    const styleLevel = findStyleLevel(text, lines, body);
    if (styleLevel === undefined) {
      const isLoneLine =
        lines.length === 1 && firstLine.fontSize >= MIN_BOLD_SIZE_RATIO * body.fontSize;
      const namedLevel = isLoneLine ? (outlineLevel ?? findWordingLevel(text)) : undefined;
      return namedLevel ?? this.findNumberingLevel(text, lines, body);
    }
    if (
      outlineLevel === undefined &&
      (startsWithBullet(text) || isCaption(text) || !(hasWord(text) || CHAPTER_NUMBER.test(text)))
    ) {
      return undefined;
    }
    const styleKey = getStyleKey(firstLine);
    const knownLevel = this.levelByStyle.get(styleKey);
    const statedLevel = outlineLevel ?? SECTION_NUMBER.exec(text)?.[1]?.split('.').length;
    if (statedLevel === undefined) {
      return knownLevel ?? styleLevel;
    }
    // Bold body text also serves for minor titles, whatever level a numbered one has.
    if (styleLevel !== BOLD_HEADING_LEVEL) {
      this.levelByStyle.set(styleKey, Math.min(statedLevel, knownLevel ?? statedLevel));
    }
    return statedLevel;
  }

  /** Recognizes "II. METHODS", "A. Samples" and "2.1 Samples", set in small capitals or italics. */
  private findNumberingLevel(text: string, lines: Line[], body: BodyStyle): number | undefined {
    if (
      lines.length > MAX_BOLD_LINE_COUNT ||
      lines[0]!.fontSize < MIN_SMALL_CAPS_SIZE_RATIO * body.fontSize
    ) {
      return undefined;
    }
    if (isCapitalizedTitle(text)) {
      this.hasRomanSections ||= ROMAN_NUMBER.test(text);
      return 1;
    }
    if (text.length > MAX_SENTENCE_CHAR_COUNT || !SUBSECTION_TITLE.test(text)) {
      return undefined;
    }
    const depth = SECTION_NUMBER.exec(text)?.[1]?.split('.').length;
    // Elsewhere, a capital with a period is an initial or an answer in a quiz.
    return depth ?? (this.hasRomanSections ? 2 : undefined);
  }
}
