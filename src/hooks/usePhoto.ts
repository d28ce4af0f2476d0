import { useEffect, useState } from 'react';
import type { LoadPhotoOutcome } from '../sync/syncEngineTypes';
import { useAppState, useAppStore } from './useAppStore';

export type PhotoState = LoadPhotoOutcome | { kind: 'loading' };

/** Loads a journal photo, downloading it if needed, and tries again after each sync. */
export function usePhoto(photoId: string): PhotoState {
  const { syncEngine } = useAppStore();
  const [result, setResult] = useState<{ photoId: string; outcome: LoadPhotoOutcome }>();
  const outcome = result?.photoId === photoId ? result.outcome : undefined;
  const isAvailable = outcome?.kind === 'available';
  const lastSyncAt = useAppState((state) => (isAvailable ? null : state.sync.lastSyncAt));

  useEffect(() => {
    if (isAvailable) return;
    let isCurrent = true;
    void syncEngine.loadPhoto(photoId).then((loadedOutcome) => {
      if (isCurrent) setResult({ photoId, outcome: loadedOutcome });
    });
    return () => {
      isCurrent = false;
    };
  }, [syncEngine, photoId, isAvailable, lastSyncAt]);

  return outcome ?? { kind: 'loading' };
}
