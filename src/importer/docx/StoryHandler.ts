import {getAttribute, type XmlAttributes, type XmlHandler} from '../archive/xml';
import type {RawBlock} from '../formatImporter';
import {isNoteReferenceText} from '../shared/markers';
import {FieldStack} from './FieldStack';
import {getSymbolText} from './getSymbolText';
import {MathWriter} from './MathWriter';
import type {Definitions} from './Paragraph';
import {readProperty, type Properties} from './properties';
import {removeFormatting} from './removeFormatting';
import {Story} from './Story';

/** Deleted and moved-away content, former formatting, ruby annotations and form metadata. */
const SKIPPED_NAMES = new Set([
  'del',
  'moveFrom',
  'pPrChange',
  'rPrChange',
  'numberingChange',
  'rt',
  'sdtPr',
  'sdtEndPr',
  'sectPr',
  'tabs',
]);

export interface StoryOptions {
  definitions: Definitions;
  addBlock(block: RawBlock): void;
  /** Returns the blocks of a footnote, the first time that it is referenced. */
  takeFootnote?(id: string): readonly RawBlock[];
  takeEmbeddedPart?(relationshipId: string): readonly RawBlock[];
}

interface Run extends Properties {
  /** True once the run holds a note reference: any text after it is a custom note mark. */
  hasNoteReference?: boolean;
}

/** Reads the WordprocessingML content of a part, with its tracked changes accepted. */
export class StoryHandler implements XmlHandler {
  readonly filterMarkup = removeFormatting;
  private story: Story;
  private readonly outerStories: Story[] = [];
  private readonly fields = new FieldStack();
  private readonly math = new MathWriter();
  private run: Run = {};
  private isInParagraphProperties = false;
  /** The count of open elements inside and including the skipped one. */
  private skippedDepth = 0;
  private textCount = 0;
  /** The value of `textCount` at the start of each open `AlternateContent` element. */
  private readonly alternateTextCounts: number[] = [];

  constructor(private readonly options: StoryOptions) {
    this.story = new Story(options.definitions, options.addBlock);
  }

  onOpen(name: string, attributes: XmlAttributes, parentName: string | undefined): void {
    if (this.skippedDepth > 0) {
      this.skippedDepth += 1;
      return;
    }
    if (this.isSkipped(name)) {
      this.skipElement(name, parentName);
      return;
    }
    if (this.math.isInMath || name === 'oMath') {
      this.math.openElement(name, attributes, this.story.paragraph.buffer);
    }
    if (this.isInParagraphProperties) {
      // The run properties of the paragraph mark do not apply to the text.
      if (parentName !== 'rPr') {
        readProperty(this.story.paragraph.properties, name, attributes);
      }
    } else if (parentName === 'rPr') {
      readProperty(this.run, name, attributes);
    } else {
      this.openContent(name, attributes);
    }
  }

  onText(text: string, parentName: string | undefined): void {
    if (this.skippedDepth > 0) {
      return;
    }
    if (parentName === 't') {
      this.appendText(text);
    } else if (parentName === 'instrText') {
      this.fields.appendInstruction(text);
    }
  }

  onClose(name: string): void {
    if (this.skippedDepth > 0) {
      this.skippedDepth -= 1;
      return;
    }
    if (this.math.isInMath) {
      this.math.closeElement(this.story.paragraph.buffer);
    }
    switch (name) {
      case 'pPr':
        this.isInParagraphProperties = false;
        break;
      case 'p':
        this.fields.endParagraph();
        this.story.endParagraph();
        break;
      case 'tc':
        this.story.endCell();
        break;
      case 'tr':
        this.story.endRow();
        break;
      case 'fldSimple':
        this.fields.applyFieldChar('end');
        break;
      case 'AlternateContent':
        this.alternateTextCounts.pop();
        break;
      case 'txbxContent':
        this.story.flush();
        this.story = this.outerStories.pop() ?? this.story;
        this.run = {};
        break;
    }
  }

  /** Writes all buffered text. */
  flush(): void {
    this.story.flush();
  }

  private isSkipped(name: string): boolean {
    if (name === 'Choice' || name === 'Fallback') {
      // The branches repeat each other, so only the first one with text is read.
      return this.textCount !== this.alternateTextCounts[this.alternateTextCounts.length - 1];
    }
    return SKIPPED_NAMES.has(name);
  }

  private skipElement(name: string, parentName: string | undefined): void {
    this.skippedDepth = 1;
    const isDeletion = name === 'del' || name === 'moveFrom';
    if (isDeletion && this.isInParagraphProperties) {
      this.story.paragraph.isMarkDeleted = true;
    } else if (isDeletion && parentName === 'trPr') {
      // The whole row is deleted, so `trPr` and `tr` are skipped too.
      this.skippedDepth += 2;
      this.story.endRow();
    }
  }

  private openContent(name: string, attributes: XmlAttributes): void {
    switch (name) {
      case 'r':
        this.run = {};
        break;
      case 'pPr':
        this.isInParagraphProperties = true;
        break;
      case 'tab':
      case 'ptab':
        this.appendText('\t');
        break;
      case 'br':
      case 'cr':
        this.story.paragraph.breakLine();
        break;
      case 'noBreakHyphen':
        this.appendText('-');
        break;
      case 'sym':
        this.appendText(getSymbolText(attributes));
        break;
      case 'fldChar':
        this.fields.applyFieldChar(getAttribute(attributes, 'fldCharType'));
        break;
      case 'fldSimple':
        this.fields.openSimpleField(getAttribute(attributes, 'instr') ?? '');
        break;
      case 'footnoteReference':
        this.run.hasNoteReference = true;
        this.options
          .takeFootnote?.(getAttribute(attributes, 'id') ?? '')
          .forEach(block => this.story.deferBlock(block));
        break;
      case 'altChunk':
        this.options
          .takeEmbeddedPart?.(getAttribute(attributes, 'id') ?? '')
          .forEach(block => this.story.table.write(block));
        break;
      case 'relIds':
        // A SmartArt diagram, whose `dm` attribute refers to its data model.
        this.options
          .takeEmbeddedPart?.(getAttribute(attributes, 'dm') ?? '')
          .forEach(block => this.story.deferBlock(block));
        break;
      case 'endnoteReference':
        this.run.hasNoteReference = true;
        break;
      case 'tr':
        this.story.startRow();
        break;
      case 'tc':
        this.story.table.startCell();
        break;
      case 'AlternateContent':
        this.alternateTextCounts.push(this.textCount);
        break;
      case 'txbxContent':
        this.openTextBox();
        break;
    }
  }

  private openTextBox(): void {
    const anchorStory = this.story;
    this.outerStories.push(anchorStory);
    this.story = new Story(this.options.definitions, block => anchorStory.deferBlock(block));
  }

  private appendText(text: string): void {
    const {run, story, fields} = this;
    const {resolveStyle} = this.options.definitions;
    const style = resolveStyle(run.styleId);
    const isHidden =
      run.isHidden ?? style.isHidden ?? resolveStyle(story.paragraph.properties.styleId).isHidden;
    if (isHidden || fields.isInInstruction) {
      return;
    }
    const alignment = run.verticalAlignment ?? style.verticalAlignment;
    const isReference =
      run.hasNoteReference ||
      style.isNoteReference ||
      (alignment === 'superscript' && fields.isInReference);
    if (isReference && isNoteReferenceText(text.trim())) {
      story.appendText(text.trim() === text ? '' : ' ');
    } else {
      this.textCount += 1;
      story.appendText(text, alignment);
    }
  }
}
