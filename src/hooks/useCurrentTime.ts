import { useEffect, useState } from 'react';
import { useAppStore } from './useAppStore';

export const ONE_SECOND_MS = 1000;
export const ONE_MINUTE_MS = 60 * ONE_SECOND_MS;

/** The device's time, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useAppStore().services;
  const [currentTime, setCurrentTime] = useState(() => clock.now());
  useEffect(
    () => clock.startTimer(() => setCurrentTime(clock.now()), intervalMs),
    [clock, currentTime, intervalMs],
  );
  return currentTime;
}
