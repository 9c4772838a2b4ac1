import {createStore} from 'zustand';
import {getDurationMs} from '../../../domain/readingTime';
import {createSerialQueue} from '../../../domain/serialQueue';
import {getDurationFactor} from '../../../domain/text/wordDuration';
import type {Clock} from '../../../service/device';
import {findSentence} from './sentences';
import {getWord, getWordIndex, moveCursor, type WordCursor, type WordSource} from './wordCursor';

/** A timer later than this share of a plain word's time is a stall, not jitter. */
const STALL_RATIO = 0.5;

export interface RsvpState {
  status: 'paused' | 'playing' | 'finished';
  cursor: WordCursor;
  play(): void;
  pause(): void;
  moveToWord(wordIndex: number): void;
  stepWord(direction: 1 | -1): void;
  stepSentence(direction: 1 | -1): void;
}

export type RsvpPlayer = ReturnType<typeof createRsvpPlayer>;

interface RsvpPlayerOptions {
  source: WordSource;
  initialCursor: WordCursor;
  clock: Pick<Clock, 'getMonotonicMs' | 'startTimer'>;
  getWpm(): number;
  onLoadError(error: unknown): void;
}

export function createRsvpPlayer({
  source,
  initialCursor,
  clock,
  getWpm,
  onLoadError,
}: RsvpPlayerOptions) {
  const enqueueMove = createSerialQueue();
  let stopPlayback = () => {};

  return createStore<RsvpState>()((set, get) => {
    function pause(): void {
      stopPlayback();
      if (get().status === 'playing') {
        set({status: 'paused'});
      }
    }

    function handleLoadError(error: unknown): void {
      pause();
      onLoadError(error);
    }

    /** Shows `cursor` as if from `startMs`, so that a late timer shortens this word, not the pace. */
    function playWord(cursor: WordCursor, startMs: number): void {
      const durationFactor = getDurationFactor(cursor.block.text, getWord(cursor));
      const deadlineMs = startMs + getDurationMs(durationFactor, getWpm());
      const nextIndex = getWordIndex(cursor) + 1;
      let nextCursor: WordCursor | null = null;
      let isDue = false;
      let isStopped = false;

      function advanceWhenReady(): void {
        if (isStopped || !isDue) {
          return;
        }
        if (nextIndex >= source.wordCount) {
          set({status: 'finished'});
        } else if (nextCursor !== null) {
          const nowMs = clock.getMonotonicMs();
          const hasStalled = nowMs - deadlineMs > getDurationMs(STALL_RATIO, getWpm());
          playWord(nextCursor, hasStalled ? nowMs : deadlineMs);
        }
      }

      const cancelTimer = clock.startTimer(() => {
        isDue = true;
        advanceWhenReady();
      }, deadlineMs - clock.getMonotonicMs());
      stopPlayback = () => {
        isStopped = true;
        cancelTimer();
      };
      // The next word loads while this one shows, which hides the storage read at a chunk's end.
      moveCursor(source, cursor, nextIndex).then(loadedCursor => {
        nextCursor = loadedCursor;
        advanceWhenReady();
      }, handleLoadError);
      set({status: 'playing', cursor});
    }

    /** Moves run in order, so that quick taps add up even when one has to load a block. */
    function move(findTarget: (cursor: WordCursor) => Promise<WordCursor>): void {
      enqueueMove(async () => {
        const cursor = await findTarget(get().cursor);
        stopPlayback();
        set({status: 'paused', cursor});
      }).catch(handleLoadError);
    }

    async function findPreviousSentenceStart(cursor: WordCursor): Promise<WordCursor> {
      const previous = await moveCursor(source, cursor, getWordIndex(cursor) - 1);
      return {...previous, wordOffset: findSentence(previous).start};
    }

    function findNextSentenceStart(cursor: WordCursor): Promise<WordCursor> {
      return moveCursor(source, cursor, cursor.block.firstWordIndex + findSentence(cursor).end);
    }

    return {
      status: 'paused',
      cursor: initialCursor,
      play() {
        if (get().status === 'paused') {
          playWord(get().cursor, clock.getMonotonicMs());
        }
      },
      pause,
      moveToWord: wordIndex => move(cursor => moveCursor(source, cursor, wordIndex)),
      stepWord: direction =>
        move(cursor => moveCursor(source, cursor, getWordIndex(cursor) + direction)),
      stepSentence: direction =>
        move(direction === 1 ? findNextSentenceStart : findPreviousSentenceStart),
    };
  });
}
