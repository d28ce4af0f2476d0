import { SyncApiError, type SyncApi } from '../../src/sync/syncApi';
import { createFakeSyncApi } from '../fakes/fakeSyncApi';
import type { Random } from './random';

interface Message {
  deliver(): void;
  drop(): void;
}

/** Holds each request and response until the schedule delivers or drops it, in any order. */
export function createSimulatedNetwork(server: SyncApi, random: Random) {
  const messages: Message[] = [];
  let isReliable = false;

  function sendMessage(): Promise<void> | void {
    if (isReliable) return;
    return new Promise((deliver, reject) => {
      messages.push({ deliver, drop: () => reject(new SyncApiError({ kind: 'unreachable' })) });
    });
  }

  function takeMessage(): Message | undefined {
    return messages.splice(random.nextInteger(messages.length || 1), 1)[0];
  }

  return {
    connect(): SyncApi {
      const api = createFakeSyncApi(server);
      api.beforeRequest = sendMessage;
      api.beforeResponse = sendMessage;
      return api;
    },
    deliverMessage: () => takeMessage()?.deliver(),
    dropMessage: () => takeMessage()?.drop(),
    becomeReliable() {
      isReliable = true;
      messages.splice(0).forEach((message) => message.deliver());
    },
  };
}
