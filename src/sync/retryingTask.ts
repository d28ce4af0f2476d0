import type { Clock } from '../services/clock';
import type { SyncError } from './syncEngineTypes';
import { toSyncError } from './syncError';

const FIRST_RETRY_DELAYS_MS = [30_000, 120_000];
const STEADY_RETRY_DELAY_MS = 600_000;

/** A job that runs one at a time and retries with backoff after a transient failure. */
export interface RetryingTask {
  /** Starts a run, or queues one more after the current run. Resolves when both have ended. */
  trigger(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  isRunning(): boolean;
  /** The error of the latest run. */
  getError(): SyncError | null;
  cancelRetry(): void;
  /** Permanent: no further run starts, and no callback is called. */
  stop(): void;
}

interface RetryingTaskOptions {
  run: () => Promise<void>;
  clock: Clock;
  onStateChange: () => void;
  onFailure: (error: SyncError) => void;
}

export function createRetryingTask(options: RetryingTaskOptions): RetryingTask {
  let completion = Promise.resolve();
  let isRunning = false;
  let isQueued = false;
  let isStopped = false;
  let error: SyncError | null = null;
  let consecutiveFailureCount = 0;
  let cancelRetryTimer: (() => void) | undefined;

  function scheduleRetry(): void {
    const delayMs = FIRST_RETRY_DELAYS_MS[consecutiveFailureCount] ?? STEADY_RETRY_DELAY_MS;
    consecutiveFailureCount += 1;
    cancelRetryTimer = options.clock.startTimer(() => void trigger(), delayMs);
  }

  async function runUntilQueueIsEmpty(): Promise<void> {
    do {
      isQueued = false;
      error = await options.run().then(() => null, toSyncError);
      if (isStopped) return;
    } while (isQueued && error?.kind !== 'unauthorized');

    isRunning = false;
    if (error?.kind === 'unreachable' || error?.kind === 'storage') scheduleRetry();
    else consecutiveFailureCount = 0;
    const failure = error;
    options.onStateChange();
    if (failure) options.onFailure(failure);
  }

  function trigger(): Promise<void> {
    if (isRunning) {
      isQueued = true;
    } else if (!isStopped) {
      isRunning = true;
      cancelRetryTimer?.();
      completion = runUntilQueueIsEmpty();
      options.onStateChange();
    }
    return completion;
  }

  return {
    trigger,
    waitUntilIdle: () => completion,
    isRunning: () => isRunning,
    getError: () => error,
    cancelRetry: () => cancelRetryTimer?.(),
    stop() {
      isStopped = true;
      cancelRetryTimer?.();
    },
  };
}
