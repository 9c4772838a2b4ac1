import {MAX_BLOCK_CHAR_COUNT, type ParsedText} from '../../../src/domain/document';
import {tokenizeWords} from '../../../src/domain/text/tokenizer';

const FORBIDDEN_PATTERN = /[\p{Cc}\p{Cs}\u00ad]|^\s|\s$|\s\s/u;

/** Checks what the Reader relies on: clean block text, and offsets that match the tokenizer. */
export function expectValidText({blocks, wordCount, charCount}: ParsedText): void {
  let expectedWordIndex = 0;
  for (const {text, firstWordIndex} of blocks) {
    expect(text).not.toBe('');
    expect(text).not.toMatch(FORBIDDEN_PATTERN);
    expect(text).toBe(text.normalize('NFC'));
    expect(text.length).toBeLessThanOrEqual(MAX_BLOCK_CHAR_COUNT);
    expect(firstWordIndex).toBe(expectedWordIndex);
    expectedWordIndex += tokenizeWords(text).length;
  }
  expect(wordCount).toBe(expectedWordIndex);
  expect(charCount).toBe(blocks.reduce((sum, block) => sum + block.text.length, 0));
}
