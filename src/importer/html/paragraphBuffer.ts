import {joinLines, removeCjkLineWraps, type LineMode} from './joinLines';

/** Past this size a paragraph is written in parts, which bounds memory and the time per write. */
const MAX_BUFFERED_CHAR_COUNT = 32_000;
const SENTENCE_ENDS = ['. ', '。', '! ', '? '];
const CLOSING_PUNCTUATION = /^[.,)]/;

/** A position in the current line. It expires when that line ends. */
export interface TextMark {
  lineIndex: number;
  partIndex: number;
}

/** Returns the offset after the last sentence end of `text`, else after its last space. */
function findSplitOffset(text: string): number {
  const sentenceEnd = Math.max(...SENTENCE_ENDS.map(end => text.lastIndexOf(end)));
  const offset = sentenceEnd > text.length / 2 ? sentenceEnd : text.lastIndexOf(' ');
  return offset > text.length / 2 ? offset + 1 : text.length;
}

/** Collects the inline text and the forced line breaks of one paragraph. */
export class ParagraphBuffer {
  private lines: string[] = [];
  private parts: string[] = [];
  private lineIndex = 0;
  private charCount = 0;
  private isAfterRemoval = false;

  get isOversized(): boolean {
    return this.charCount > MAX_BUFFERED_CHAR_COUNT;
  }

  append(text: string): void {
    // "word [1]." must not become "word ." when the marker is removed.
    if (this.isAfterRemoval && CLOSING_PUNCTUATION.test(text)) {
      this.parts.push((this.parts.pop() ?? '').trimEnd());
    }
    this.isAfterRemoval = false;
    this.parts.push(text);
    this.charCount += text.length;
  }

  breakLine(): void {
    this.lines.push(removeCjkLineWraps(this.parts.join('')).trim());
    this.parts = [];
    this.lineIndex += 1;
    this.charCount += 1;
  }

  /** True if the current line has visible text. */
  hasLineText(): boolean {
    for (let index = this.parts.length - 1; index >= 0; index -= 1) {
      if (this.parts[index]?.trim()) {
        return true;
      }
    }
    return false;
  }

  createMark(): TextMark {
    return {lineIndex: this.lineIndex, partIndex: this.parts.length};
  }

  /** Replaces the text appended since `mark`. Does nothing if `mark` has expired. */
  replaceSince(mark: TextMark, getReplacement: (text: string) => string): void {
    if (mark.lineIndex !== this.lineIndex || mark.partIndex >= this.parts.length) {
      return;
    }
    const text = this.parts.splice(mark.partIndex).join('');
    const replacement = getReplacement(text);
    if (replacement === '') {
      this.isAfterRemoval = true;
    } else {
      this.parts.push(replacement);
    }
  }

  /** Empties the buffer and returns the texts of its blocks. */
  takeTexts(mode: LineMode): string[] {
    this.breakLine();
    const texts = joinLines(this.lines, mode);
    this.lines = [];
    this.charCount = 0;
    return texts;
  }

  /** Like `takeTexts`, but the unfinished last sentence stays in the buffer. */
  takeCompleteTexts(mode: LineMode): string[] {
    const line = this.parts.join('');
    const splitOffset = line.length > MAX_BUFFERED_CHAR_COUNT / 2 ? findSplitOffset(line) : 0;
    this.parts = [line.slice(0, splitOffset)];
    const texts = this.takeTexts(mode);
    this.append(line.slice(splitOffset));
    return texts;
  }
}
