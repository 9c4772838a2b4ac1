import {Vocabulary} from '../shared/Vocabulary';
import {appendLine, isHyphenated} from './appendLine';
import type {Line} from './line';
import {isContinuation, type Paragraph} from './lineJoining';
import {estimateWrapWidth} from './wrapWidth';

const RULE = /^(?:={3,}|-{3,}|~{3,}|_{3,}|─{3,}|\*{6,})$/;

/** Joins hard-wrapped lines into paragraphs. Any other line is a paragraph of its own. */
export class ParagraphReader {
  private paragraph: Paragraph | null = null;
  private blankLineCount = 0;
  private wrapWidth: number | null = null;
  /** Null until the text proves to be hyphenated. */
  private vocabulary: Vocabulary | null = null;

  constructor(private readonly onParagraph: (paragraph: Paragraph) => void) {}

  /** The layout is estimated for each call, because one file can mix layouts. */
  addLines(lines: Line[]): void {
    this.wrapWidth = estimateWrapWidth(lines, this.wrapWidth);
    if (isHyphenated(lines)) {
      this.vocabulary ??= new Vocabulary();
      this.vocabulary.addPage(lines);
    }
    lines.forEach(line => this.addLine(line));
  }

  private addLine(line: Line): void {
    const {paragraph, wrapWidth, vocabulary} = this;
    if (line.text === '' || RULE.test(line.text)) {
      if (paragraph && line.text !== '') {
        paragraph.underlineChar = line.text.charAt(0);
      }
      this.flush();
      this.blankLineCount += 1;
    } else if (paragraph && isContinuation(paragraph, line, wrapWidth)) {
      paragraph.text = appendLine(paragraph.text, paragraph.lastLine, line, vocabulary);
      paragraph.lastLine = line;
      paragraph.lineCount += 1;
    } else {
      this.flush();
      this.paragraph = {
        text: line.text,
        firstLine: line,
        lastLine: line,
        lineCount: 1,
        precedingBlankLineCount: this.blankLineCount,
        underlineChar: null,
      };
      this.blankLineCount = 0;
    }
  }

  flush(): void {
    if (this.paragraph) {
      this.onParagraph(this.paragraph);
      this.paragraph = null;
    }
  }
}
