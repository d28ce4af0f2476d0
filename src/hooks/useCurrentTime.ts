import { useEffect, useState } from 'react';
import { useAppStore } from './useAppStore';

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
