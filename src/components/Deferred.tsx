import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content that starts out of view in a background render, so that its screen opens sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
