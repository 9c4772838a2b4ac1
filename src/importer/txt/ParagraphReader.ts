import type {Line} from './line';
import {getSeparator, isContinuation, type Paragraph} from './lineJoining';

const RULE = /^(?:={3,}|-{3,}|~{3,}|_{3,}|─{3,}|\*{6,})$/;

/** Joins hard-wrapped lines into paragraphs. Any other line is a paragraph of its own. */
export class ParagraphReader {
  private paragraph: Paragraph | null = null;
  private blankLineCount = 0;

  constructor(private readonly onParagraph: (paragraph: Paragraph) => void) {}

  /** `wrapWidth` is the column at which the lines around `line` are wrapped, if they are. */
  addLine(line: Line, wrapWidth: number | null): void {
    const {paragraph} = this;
    if (line.text === '' || RULE.test(line.text)) {
      if (paragraph && line.text !== '') {
        paragraph.underlineChar = line.text.charAt(0);
      }
      this.flush();
      this.blankLineCount += 1;
    } else if (paragraph && isContinuation(paragraph, line, wrapWidth)) {
      paragraph.text += getSeparator(paragraph.lastLine, line) + line.text;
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
