import type {RawBlock} from '../formatImporter';
import {
  findDivisionName,
  getDivisionLevel,
  isCapitalizedPhrase,
  isSectionTitle,
  isTitleBelowNumeral,
  isUpperCaseTitle,
  startsWithNumeral,
} from '../shared/chapterTitle';
import {parseListItem} from '../shared/listMarker';
import type {Paragraph} from './lineJoining';

const DEFAULT_HEADING_LEVEL = 2;
const MAX_UNDERLINED_CHAR_COUNT = 100;
/** A phrase is a title by its spacing alone only above a paragraph of this length. */
const MIN_BODY_CHAR_COUNT = 150;

interface Entry {
  paragraph: Paragraph;
  divisionName: string | null;
  listItemText: string | null;
}

/** True for a chapter's bare number above its title. Extra blank lines tell it from a page number. */
function isNumberAboveTitle({paragraph}: Entry, next: Entry): boolean {
  return (
    paragraph.precedingBlankLineCount > 1 &&
    /^\d{1,3}\.?$/.test(paragraph.text) &&
    isCapitalizedPhrase(next.paragraph.text)
  );
}

function findHeadingLevel(previous: Entry | null, entry: Entry, next: Entry): number | null {
  const {text, lineCount, precedingBlankLineCount, underlineChar} = entry.paragraph;
  const isAboveBody = next.paragraph.text.length >= MIN_BODY_CHAR_COUNT;
  if (entry.divisionName !== null) {
    // Consecutive chapter titles are a table of contents.
    const isBeforeSibling = next.divisionName === entry.divisionName;
    const isAfterSibling = previous?.divisionName === entry.divisionName;
    const isListed =
      isBeforeSibling || (isAfterSibling && !(precedingBlankLineCount && isAboveBody));
    return isListed ? null : getDivisionLevel(entry.divisionName);
  }
  const previousText = previous?.paragraph.text ?? '';
  if (startsWithNumeral(text) && [previousText, next.paragraph.text].some(startsWithNumeral)) {
    return null;
  }
  if (isTitleBelowNumeral(text, previousText)) {
    return DEFAULT_HEADING_LEVEL;
  }
  const followingBlankLineCount = next.paragraph.precedingBlankLineCount;
  const isAfterGap = previous === null || precedingBlankLineCount > 0;
  if (lineCount > 1 || !isAfterGap) {
    return null;
  }
  if (underlineChar !== null && text.length <= MAX_UNDERLINED_CHAR_COUNT && !text.endsWith('.')) {
    return underlineChar === '=' ? 1 : DEFAULT_HEADING_LEVEL;
  }
  if (followingBlankLineCount === 0) {
    return null;
  }
  if (entry.listItemText !== null && (previous?.listItemText || next.listItemText)) {
    return null;
  }
  const isSetOff =
    precedingBlankLineCount > followingBlankLineCount && isAboveBody && isCapitalizedPhrase(text);
  const isNumbered =
    isNumberAboveTitle(entry, next) || (previous !== null && isNumberAboveTitle(previous, entry));
  const isTitle = isSetOff || isNumbered || isUpperCaseTitle(text) || isSectionTitle(text);
  return isTitle ? DEFAULT_HEADING_LEVEL : null;
}

/** Decides the kind of each paragraph from its neighbors, so it emits one paragraph late. */
export class BlockClassifier {
  private previous: Entry | null = null;
  private current: Entry | null = null;

  constructor(private readonly onBlock: (block: RawBlock) => void) {}

  addParagraph(paragraph: Paragraph): void {
    this.advance({
      paragraph,
      divisionName: findDivisionName(paragraph.text),
      listItemText: parseListItem(paragraph.text),
    });
  }

  flush(): void {
    this.advance(null);
  }

  private advance(next: Entry | null): void {
    const {previous, current} = this;
    this.previous = current;
    this.current = next;
    if (!current) {
      return;
    }
    // A heading needs text below it, so a one-line note is always a paragraph.
    const headingLevel = next && findHeadingLevel(previous, current, next);
    if (headingLevel !== null) {
      this.onBlock({kind: 'heading', text: current.paragraph.text, headingLevel});
    } else if (current.listItemText !== null) {
      this.onBlock({kind: 'listItem', text: current.listItemText});
    } else {
      this.onBlock({kind: 'paragraph', text: current.paragraph.text});
    }
  }
}
