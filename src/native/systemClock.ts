import type {Clock} from '../service/device';

// React Native installs this global, but its type definitions omit it.
declare const performance: {now(): number};

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
