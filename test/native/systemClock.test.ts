import {systemClock} from '../../src/native/systemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs a timer after its delay', () => {
  const callback = jest.fn();
  systemClock.startTimer(callback, 200);
  jest.advanceTimersByTime(200);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not run a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.startTimer(callback, 200);
  cancelTimer();
  jest.advanceTimersByTime(200);
  expect(callback).not.toHaveBeenCalled();
});

test('keeps monotonic time when the wall clock changes', () => {
  const startMs = systemClock.getMonotonicMs();
  jest.setSystemTime(0);
  expect(systemClock.getMonotonicMs()).toBe(startMs);
});
