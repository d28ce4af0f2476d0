import type { Clock } from '../../src/services/clock';

export const START_TIME = Date.parse('2027-01-04T12:00:00.000Z');
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface FakeClock extends Clock {
  /** Moves the time forward and fires the timers that become due, in order. */
  advance(durationMs: number): void;
}

export function createFakeClock(startTime = START_TIME): FakeClock {
  let time = startTime;
  const timers = new Set<{ dueTime: number; callback: () => void }>();

  return {
    now: () => time,
    startTimer(callback, delayMs) {
      const timer = { dueTime: time + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    yieldToEventLoop: () => Promise.resolve(),
    advance(durationMs) {
      const endTime = time + durationMs;
      for (;;) {
        const [timer] = [...timers].sort((first, second) => first.dueTime - second.dueTime);
        if (!timer || timer.dueTime > endTime) break;
        timers.delete(timer);
        time = timer.dueTime;
        timer.callback();
      }
      time = endTime;
    },
  };
}
