import {MAX_BLOCK_CHAR_COUNT} from '../../domain/document';
import type {TextChunk} from '../decodeText';

const CHUNK_CHAR_COUNT = 16 * 1024;
/** A longer line is cut. The block builder would split it anyway, but in one synchronous call. */
const MAX_LINE_CHAR_COUNT = 4 * MAX_BLOCK_CHAR_COUNT;
const LINE_ENDING = /\r\n?|[\v\x85\u2028]/g;
const PARAGRAPH_SEPARATOR = /[\f\u2029]/g;

export function* splitIntoChunks(text: string): Generator<TextChunk> {
  for (let start = 0; start < text.length; start += CHUNK_CHAR_COUNT) {
    const end = Math.min(start + CHUNK_CHAR_COUNT, text.length);
    yield {text: text.slice(start, end), progress: end / text.length};
  }
}

/** Returns the offset after the last sentence end in `text`, else its last space, else a limit. */
function findCutOffset(text: string): number {
  const tailOffset = text.length - MAX_BLOCK_CHAR_COUNT;
  const tail = text.slice(tailOffset);
  const sentenceEndIndex = Math.max(tail.lastIndexOf('. '), tail.lastIndexOf('。'));
  const index = sentenceEndIndex >= 0 ? sentenceEndIndex : tail.lastIndexOf(' ');
  if (index >= 0) {
    return tailOffset + index + 1;
  }
  const isInsideSurrogatePair = (text.codePointAt(MAX_LINE_CHAR_COUNT - 1) ?? 0) > 0xffff;
  return isInsideSurrogatePair ? MAX_LINE_CHAR_COUNT - 1 : MAX_LINE_CHAR_COUNT;
}

function normalizeLineEndings(text: string): string {
  return text.replace(LINE_ENDING, '\n').replace(PARAGRAPH_SEPARATOR, '\n\n');
}

/** Regroups `chunks` into segments of bounded length whose lines all end with "\n". */
export function* readSegments(chunks: Iterable<TextChunk>): Generator<TextChunk> {
  let remainder = '';
  let endsWithCarriageReturn = false;
  for (const {text, progress} of chunks) {
    const isInsideLineEnding = endsWithCarriageReturn && text.startsWith('\n');
    endsWithCarriageReturn = text.endsWith('\r');
    remainder += normalizeLineEndings(isInsideLineEnding ? text.slice(1) : text);
    const end = remainder.lastIndexOf('\n') + 1;
    if (end > 0) {
      yield {text: remainder.slice(0, end), progress};
      remainder = remainder.slice(end);
    }
    while (remainder.length > MAX_LINE_CHAR_COUNT) {
      const cutOffset = findCutOffset(remainder);
      yield {text: `${remainder.slice(0, cutOffset)}\n\n`, progress};
      remainder = remainder.slice(cutOffset);
    }
  }
  if (remainder !== '') {
    yield {text: `${remainder}\n`, progress: 1};
  }
}
