import type {Block} from './document';
import type {DocumentContent} from './documentContent';
import {tokenizeWords} from './text/tokenizer';
import {getDurationFactor} from './text/wordDuration';

const MINUTE_MS = 60_000;

export function getDurationMs(durationFactor: number, wpm: number): number {
  return (durationFactor * MINUTE_MS) / wpm;
}

/**
 * Returns the RSVP time from `wordIndex`, which lies in `block`, to the end, pauses included.
 * Pass `words` if `block` is already tokenized.
 */
export function getRemainingMs(
  {totalDurationFactor}: Pick<DocumentContent, 'totalDurationFactor'>,
  block: Block,
  wordIndex: number,
  wpm: number,
  words = tokenizeWords(block.text),
): number {
  const elapsedFactor = words
    .slice(0, wordIndex - block.firstWordIndex)
    .reduce((sum, word) => sum + getDurationFactor(block.text, word), block.durationOffset);
  return getDurationMs(Math.max(0, totalDurationFactor - elapsedFactor), wpm);
}
