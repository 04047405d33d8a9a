import type { Clock } from '../../src/platform/types';

export interface ManualClock extends Clock {
  /** Lets time pass on both clocks. */
  advanceTime(durationMs: number): void;
  /** Changes the phone's date, which leaves the monotonic clock as it is. */
  setTimeMs(timeMs: number): void;
}

export function createManualClock(startTimeMs = Date.now()): ManualClock {
  let timeMs = startTimeMs;
  let elapsedMs = 0;

  return {
    getTimeMs: () => timeMs,
    getElapsedMs: () => elapsedMs,
    advanceTime(durationMs) {
      timeMs += durationMs;
      elapsedMs += durationMs;
    },
    setTimeMs(newTimeMs) {
      timeMs = newTimeMs;
    },
  };
}
