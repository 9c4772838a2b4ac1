import type {RawBlock} from '../formatImporter';
import {parseListItem} from '../shared/listMarker';
import {isCitationText} from '../shared/markers';
import {ParagraphBuffer} from '../shared/ParagraphBuffer';
import {formatSubscript, formatSuperscript} from '../shared/superscript';
import type {ListCounters} from './ListCounters';
import type {Properties} from './properties';
import type {StyleResolver} from './readStyles';

const BODY_OUTLINE_LEVEL = 9;
/** Authors give an outline level to whole paragraphs of prose by accident. */
const MAX_HEADING_CHAR_COUNT = 400;
const MAX_SHIFTED_CHAR_COUNT = 1000;
/** A list typed by hand. Without the tab, a dash or a number may open an ordinary paragraph. */
const TYPED_MARKER = /^(?:•|[\uf000-\uf0ff]\s|\S{1,6}\t)/;
const CONTENTS_PAGE_NUMBER = /\t(?:\d+|[ivxlc]+|- \d+ -) ?$/i;

export interface Definitions {
  resolveStyle: StyleResolver;
  listCounters: ListCounters;
}

/** The text and properties of one `p` element. */
export class Paragraph {
  readonly buffer = new ParagraphBuffer();
  properties: Properties = {};
  /** True if the paragraph mark is deleted, so that the next paragraph continues this one. */
  isMarkDeleted = false;
  private isContinued = false;
  /** Word splits an exponent over runs, and the whole of it decides how it is written. */
  private shiftedText = '';
  private alignment: string | undefined;

  constructor(private readonly definitions: Definitions) {}

  appendText(text: string, verticalAlignment?: string): void {
    if (verticalAlignment !== this.alignment || this.shiftedText.length > MAX_SHIFTED_CHAR_COUNT) {
      this.endShiftedText();
      this.alignment = verticalAlignment;
    }
    if (verticalAlignment === 'superscript' || verticalAlignment === 'subscript') {
      this.shiftedText += text;
    } else {
      this.buffer.append(text);
    }
  }

  breakLine(): void {
    this.endShiftedText();
    this.buffer.breakLine();
  }

  /** Returns the blocks of the buffered text. Unless `isComplete`, its last sentence stays. */
  takeBlocks(isComplete: boolean): RawBlock[] {
    this.endShiftedText();
    const {resolveStyle, listCounters} = this.definitions;
    const style = resolveStyle(this.properties.styleId);
    const outlineLevel = this.properties.outlineLevel ?? style.outlineLevel ?? BODY_OUTLINE_LEVEL;
    const isHeading = outlineLevel >= 0 && outlineLevel < BODY_OUTLINE_LEVEL;
    const isNumbered = (this.properties.numberingId ?? style.numberingId) !== undefined;
    const marker =
      isNumbered && !this.isContinued
        ? listCounters.getNextMarker({...style, ...this.properties})
        : null;
    const lineMode = isHeading || marker !== null ? 'joined' : 'prose';
    const texts = isComplete
      ? this.buffer.takeTexts(lineMode)
      : this.buffer.takeCompleteTexts(lineMode);
    this.isContinued = true;

    return texts.map(content => {
      const entryText = style.isContentsEntry ? content.replace(CONTENTS_PAGE_NUMBER, '') : content;
      const text = marker ? `${marker} ${entryText}` : entryText;
      if (isHeading && text.length <= MAX_HEADING_CHAR_COUNT) {
        return {kind: 'heading', text, headingLevel: outlineLevel + 1};
      }
      if (marker !== null) {
        return {kind: 'listItem', text};
      }
      const itemText = TYPED_MARKER.test(text) ? parseListItem(text) : null;
      return itemText === null ? {kind: 'paragraph', text} : {kind: 'listItem', text: itemText};
    });
  }

  private endShiftedText(): void {
    const text = this.shiftedText;
    if (text === '') {
      return;
    }
    this.shiftedText = '';
    if (this.alignment === 'subscript') {
      this.buffer.append(formatSubscript(text));
    } else if (!isCitationText(text.trim())) {
      this.buffer.append(formatSuperscript(text));
    }
  }
}
