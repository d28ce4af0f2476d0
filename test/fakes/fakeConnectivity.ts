import type { Connectivity } from '../../src/services/connectivity';
import { createEmitter } from '../../src/services/emitter';

export interface FakeConnectivity extends Connectivity {
  emitForeground(): void;
  emitReconnect(): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const foregroundEmitter = createEmitter();
  const reconnectEmitter = createEmitter();
  return {
    subscribeToForeground: foregroundEmitter.subscribe,
    subscribeToReconnect: reconnectEmitter.subscribe,
    emitForeground: foregroundEmitter.emit,
    emitReconnect: reconnectEmitter.emit,
  };
}
