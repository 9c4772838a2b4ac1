import {MAX_BLOCK_CHAR_COUNT} from '../../domain/document';
import type {TextChunk} from '../decodeText';
import {findSplitIndex} from '../findSplitIndex';

/** About 15 ms of dense markup on Hermes. */
const CHUNK_CHAR_COUNT = 16 * 1024;
/** A longer line is cut, which bounds the work per segment. It would span several blocks anyway. */
const MAX_LINE_CHAR_COUNT = 4 * MAX_BLOCK_CHAR_COUNT;
const LINE_ENDING = /\r\n?|[\v\x85\u2028]/g;
// eslint-disable-next-line no-control-regex -- A saved terminal session contains these escapes.
const COLOR_CODE = /\x1b\[[\d;]{0,40}m/g;
const PARAGRAPH_SEPARATOR = /[\f\u2029]/g;

export function* splitIntoChunks(text: string): Generator<TextChunk> {
  for (let start = 0; start < text.length; start += CHUNK_CHAR_COUNT) {
    const end = Math.min(start + CHUNK_CHAR_COUNT, text.length);
    yield {text: text.slice(start, end), progress: end / text.length};
  }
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
      yield {text: remainder.slice(0, end).replace(COLOR_CODE, ''), progress};
      remainder = remainder.slice(end);
    }
    while (remainder.length > MAX_LINE_CHAR_COUNT) {
      const cutOffset = findSplitIndex(remainder, MAX_LINE_CHAR_COUNT);
      yield {text: `${remainder.slice(0, cutOffset)}\n\n`, progress};
      remainder = remainder.slice(cutOffset);
    }
  }
  if (remainder !== '') {
    yield {text: `${remainder.replace(COLOR_CODE, '')}\n`, progress: 1};
  }
}
