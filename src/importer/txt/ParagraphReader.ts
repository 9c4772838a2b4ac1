import {startsLowerCase} from '../shared/characters';
import {Vocabulary} from '../shared/Vocabulary';
import {appendLine, isHyphenated} from './appendLine';
import type {Line} from './line';
import {isContinuation, type Paragraph} from './lineJoining';
import {detectDoubleSpacing, estimateWrapWidth} from './wrapWidth';

const RULE = /^(?:={3,}|-{3,}|~{3,}|_{3,}|─{3,}|\*{6,})$/;
const SENTENCE_MARK = /[.!?]/;

/** Joins hard-wrapped lines into paragraphs. Any other line is a paragraph of its own. */
export class ParagraphReader {
  private paragraph: Paragraph | null = null;
  private blankLineCount = 0;
  private wrapWidth: number | null = null;
  private isDoubleSpaced = false;
  private isAfterText = false;
  private hasSentenceMark = false;
  /** Null until the text proves to be hyphenated. */
  private vocabulary: Vocabulary | null = null;

  constructor(private readonly onParagraph: (paragraph: Paragraph) => void) {}

  /** The layout is estimated for each call, because one file can mix layouts. */
  addLines(sourceLines: Line[]): void {
    const lines = this.removeDoubleSpacing(sourceLines);
    this.hasSentenceMark ||= lines.some(line => SENTENCE_MARK.test(line.text));
    this.wrapWidth = estimateWrapWidth(lines, this.wrapWidth);
    if (isHyphenated(lines)) {
      this.vocabulary ??= new Vocabulary();
      this.vocabulary.addPage(lines);
    }
    lines.forEach(line => this.addLine(line));
  }

  /** In double-spaced text, one blank line follows every line and does not end the paragraph. */
  private removeDoubleSpacing(lines: Line[]): Line[] {
    const startsAfterText = this.isAfterText;
    this.isAfterText = Boolean(lines[lines.length - 1]?.text);
    this.isDoubleSpaced = detectDoubleSpacing(lines) ?? this.isDoubleSpaced;
    if (!this.isDoubleSpaced) {
      return lines;
    }
    return lines.filter(
      (line, index) => line.text || !(index > 0 ? lines[index - 1]?.text : startsAfterText),
    );
  }

  /** Lower-case lines in a text without any sentence are the entries of a note, however long. */
  private isNoteEntry({firstLine}: Paragraph): boolean {
    return !this.hasSentenceMark && startsLowerCase(firstLine.text);
  }

  private addLine(line: Line): void {
    const {paragraph, wrapWidth, vocabulary} = this;
    if (line.text === '' || RULE.test(line.text)) {
      if (paragraph && line.text !== '') {
        paragraph.underlineChar = line.text.charAt(0);
      }
      this.flush();
      this.blankLineCount += 1;
    } else if (
      paragraph &&
      !this.isNoteEntry(paragraph) &&
      isContinuation(paragraph, line, wrapWidth)
    ) {
      paragraph.text = appendLine(paragraph.text, paragraph.lastLine, line, vocabulary);
      paragraph.lastLine = line;
      paragraph.lineCount += 1;
    } else {
      this.flush();
      this.paragraph = {
        text: line.quotePrefix + line.text,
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
