export interface Clock {
  /** The device's time, in milliseconds since the epoch. */
  now(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves in a later task, so that touches and renders run between the steps of a long job. */
  yieldToEventLoop(): Promise<void>;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
