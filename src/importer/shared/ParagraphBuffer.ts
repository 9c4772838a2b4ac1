import {findSplitIndex} from '../findSplitIndex';
import {joinLines, removeCjkLineWraps, type LineMode} from './joinLines';

/** Past this size a paragraph is written in parts, which bounds memory and the time per write. */
const MAX_BUFFERED_CHAR_COUNT = 32_000;
/** Nested elements rewrite the same text once each, so their total for a line is bounded. */
const MAX_REWRITTEN_CHAR_COUNT = 200_000;
const CLOSING_PUNCTUATION = /^[.,)]/;

/** A position in the current line. It expires when that line ends. */
export interface TextMark {
  lineIndex: number;
  partIndex: number;
}

/** Collects the inline text and the forced line breaks of one paragraph. */
export class ParagraphBuffer {
  private lines: string[] = [];
  private parts: string[] = [];
  private lineIndex = 0;
  /** The index of the first part of the current line that is not whitespace. */
  private firstTextIndex = Infinity;
  private charCount = 0;
  private rewrittenCharCount = 0;
  private isAfterRemoval = false;

  get isOversized(): boolean {
    return this.charCount > MAX_BUFFERED_CHAR_COUNT;
  }

  /** True if the current line has visible text. */
  get hasLineText(): boolean {
    return this.firstTextIndex < this.parts.length;
  }

  get isEmpty(): boolean {
    return this.lines.length === 0 && !this.hasLineText;
  }

  /** The most recently appended text of the current line. */
  get lastPart(): string {
    return this.parts[this.parts.length - 1] ?? '';
  }

  append(text: string): void {
    if (text === '') {
      return;
    }
    // "word [1]." must not become "word ." when the marker is removed.
    if (this.isAfterRemoval && CLOSING_PUNCTUATION.test(text)) {
      this.parts.push((this.parts.pop() ?? '').trimEnd());
    }
    this.isAfterRemoval = false;
    if (!this.hasLineText) {
      this.firstTextIndex = text.trim() === '' ? Infinity : this.parts.length;
    }
    this.parts.push(text);
    this.charCount += text.length;
  }

  breakLine(): void {
    // One blank line says as much as several.
    if (this.hasLineText || this.lines[this.lines.length - 1]) {
      this.lines.push(removeCjkLineWraps(this.parts.join('')).trim());
    }
    this.parts = [];
    this.firstTextIndex = Infinity;
    this.lineIndex += 1;
    this.rewrittenCharCount = 0;
  }

  createMark(): TextMark {
    return {lineIndex: this.lineIndex, partIndex: this.parts.length};
  }

  /** Replaces the text appended since `mark`. Does nothing if `mark` has expired. */
  replaceSince(mark: TextMark, getReplacement: (text: string) => string): void {
    const isExpired =
      mark.lineIndex !== this.lineIndex || this.rewrittenCharCount > MAX_REWRITTEN_CHAR_COUNT;
    if (isExpired || mark.partIndex >= this.parts.length) {
      return;
    }
    const text = this.parts.splice(mark.partIndex).join('');
    this.charCount -= text.length;
    this.rewrittenCharCount += text.length;
    const replacement = getReplacement(text);
    this.isAfterRemoval = replacement === '';
    this.append(replacement);
  }

  /** Empties the buffer and returns the texts of its blocks. */
  takeTexts(mode: LineMode): string[] {
    this.breakLine();
    this.charCount = 0;
    if (this.lines.length === 0) {
      return [];
    }
    const texts = joinLines(this.lines, mode);
    this.lines = [];
    return texts;
  }

  /** Like `takeTexts`, but the unfinished last sentence stays in the buffer. */
  takeCompleteTexts(mode: LineMode): string[] {
    const line = this.parts.join('');
    const isLongLine = line.length > MAX_BUFFERED_CHAR_COUNT / 2;
    const splitOffset = isLongLine ? findSplitIndex(line, line.length - 1) : 0;
    this.parts = [];
    this.append(line.slice(0, splitOffset));
    const texts = this.takeTexts(mode);
    this.append(line.slice(splitOffset));
    return texts;
  }
}
