import type {RawBlock} from '../../formatImporter';
import type {Vocabulary} from '../../shared/Vocabulary';
import {groupConsecutive} from './collections';
import type {HeadingClassifier} from './HeadingClassifier';
import {joinLines} from './joinLines';
import type {BodyStyle, Paragraph} from './model';
import {
  CELL_SEPARATOR,
  endsSentence,
  hasLetter,
  isCaption,
  removeBullet,
  startsWithBullet,
  startsWithListMarker,
} from './textPatterns';

/** No font on the phone has a glyph for a private use character. */
const UNPRINTABLE_CHARS = /[\ue000-\uf8ff\ufffd]|[\udb80-\udbff][\udc00-\udfff]/g;
const MAX_LABEL_SIZE_RATIO = 0.85;
const MAX_LABEL_CHAR_COUNT = 40;
/** A variable or a number is a label at the size of the body too. */
const MAX_SYMBOL_SIZE_RATIO = 1.1;
const MAX_VARIABLE_CHAR_COUNT = 2;
const MAX_NUMBER_CHAR_COUNT = 8;
/** More headings of one level in a row are a table of contents or a title page. */
const MAX_CONSECUTIVE_HEADING_COUNT = 3;

export interface BlockContext {
  body: BodyStyle;
  vocabulary: Vocabulary;
  headingClassifier: HeadingClassifier;
}

function isFigureLabel({lines}: Paragraph, body: BodyStyle): boolean {
  const {text, fontSize, isNote, isMonospace} = lines[0]!;
  const maxSymbolCharCount = hasLetter(text) ? MAX_VARIABLE_CHAR_COUNT : MAX_NUMBER_CHAR_COUNT;
  if (lines.length === 1 && text.length <= maxSymbolCharCount && !isMonospace) {
    return fontSize <= MAX_SYMBOL_SIZE_RATIO * body.fontSize;
  }
  return (
    fontSize <= MAX_LABEL_SIZE_RATIO * body.fontSize &&
    lines.reduce((charCount, line) => charCount + line.text.length, 0) <= MAX_LABEL_CHAR_COUNT &&
    !(isNote || isMonospace || endsSentence(text) || isCaption(text) || startsWithBullet(text))
  );
}

function createBlock(paragraph: Paragraph, context: BlockContext): RawBlock {
  const {lines, pageNumber} = paragraph;
  const text = joinLines(lines, context.vocabulary);
  const headingLevel = context.headingClassifier.findLevel(text, paragraph, context.body);
  if (headingLevel !== undefined) {
    return {kind: 'heading', text, headingLevel, pageNumber};
  }
  return startsWithBullet(text) || (startsWithListMarker(text) && !lines[0]!.isTabular)
    ? {kind: 'listItem', text: removeBullet(text), pageNumber}
    : {kind: 'paragraph', text, pageNumber};
}

function createLabelBlock(labels: Paragraph[], vocabulary: Vocabulary): RawBlock {
  const text = labels.map(label => joinLines(label.lines, vocabulary)).join(CELL_SEPARATOR);
  return {kind: 'paragraph', text, pageNumber: labels[0]!.pageNumber};
}

function demoteHeadingLists(blocks: RawBlock[]): RawBlock[] {
  return groupConsecutive(
    blocks,
    (previous, block) => block.kind === 'heading' && block.headingLevel === previous.headingLevel,
  ).flatMap(group =>
    group.length > MAX_CONSECUTIVE_HEADING_COUNT
      ? group.map(({text, pageNumber}): RawBlock => ({kind: 'paragraph', text, pageNumber}))
      : group,
  );
}

/** Returns the blocks of one page. The labels of a figure share a block, which is easy to skip. */
export function createBlocks(paragraphs: Paragraph[], context: BlockContext): RawBlock[] {
  const {body, vocabulary} = context;
  const blocks = groupConsecutive(
    paragraphs,
    (previous, paragraph) => isFigureLabel(previous, body) && isFigureLabel(paragraph, body),
  ).map(group => {
    const block =
      group.length > 1 ? createLabelBlock(group, vocabulary) : createBlock(group[0]!, context);
    block.text = block.text.replace(UNPRINTABLE_CHARS, '');
    return block;
  });
  return demoteHeadingLists(blocks);
}
