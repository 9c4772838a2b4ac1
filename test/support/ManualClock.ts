/** A `Clock` that moves only when told to. `timerDelayMs` makes every timer fire late. */
export class ManualClock {
  nowMs = 0;
  timerDelayMs = 0;
  timers = new Set();

  getEpochMs = () => Date.UTC(2027, 0, 1) + this.nowMs;
  getMonotonicMs = () => this.nowMs;

  startTimer = (callback, delayMs) => {
    const timer = {callback, dueMs: this.nowMs + Math.max(0, delayMs) + this.timerDelayMs};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Runs each due timer at its own time, and lets promises settle in between. */
  async advance(durationMs) {
    const endMs = this.nowMs + durationMs;
    for (;;) {
      await new Promise(resolve => setImmediate(resolve));
      const [timer] = [...this.timers].sort((first, second) => first.dueMs - second.dueMs);
      if (timer === undefined || timer.dueMs > endMs) {
        break;
      }
      this.timers.delete(timer);
      this.nowMs = Math.max(this.nowMs, timer.dueMs);
      timer.callback();
    }
    this.nowMs = endMs;
  }

  /** Moves time without running timers, as a blocked JavaScript thread does. */
  stall(durationMs) {
    this.nowMs += durationMs;
  }
}
