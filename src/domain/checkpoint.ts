import {CancelledError} from './errors';

/** A long task yields once it has run for this long, which leaves time for a frame. */
const TIME_SLICE_MS = 30;

export interface TaskOptions {
  signal?: {readonly aborted: boolean};
  /** Receives a fraction from 0 to 1, at most once per time slice. */
  onProgress?: (progress: number) => void;
}

/** Yields to the UI if the time slice is used up, and throws `CancelledError` after an abort. */
export type Checkpoint = (progress: number) => Promise<void>;

export function createCheckpoint({signal, onProgress}: TaskOptions = {}): Checkpoint {
  let sliceStartMs = Date.now();
  return async progress => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(progress);
      // setImmediate is a microtask in React Native, so only a timer lets the UI run.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) {
      throw new CancelledError();
    }
  };
}
