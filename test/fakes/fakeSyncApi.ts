import { SyncApiError, type SyncApi, type SyncApiFailure } from '../../src/sync/syncApi';

export type ApiMethod = keyof SyncApi;

/** Runs around a call. Throw from it to lose the message, or return a promise to delay it. */
type Interceptor = (method: ApiMethod) => void | Promise<void>;

/** One device's connection to a server that several devices may share. */
export interface FakeSyncApi extends SyncApi {
  /** While set, every call fails with it and never reaches the server. */
  failure: SyncApiFailure | null;
  beforeRequest?: Interceptor;
  beforeResponse?: Interceptor;
  calls: { method: ApiMethod; args: unknown[] }[];
  countCalls(method: ApiMethod): number;
  /** Delays the response to the next call of `method`, which the server has then handled. */
  holdResponse(method: ApiMethod): { isHeld: Promise<void>; release: () => void };
}

export function createFakeSyncApi(server: SyncApi): FakeSyncApi {
  function buildCall<Args extends unknown[], Result>(
    method: ApiMethod,
    handle: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      api.calls.push({ method, args });
      await api.beforeRequest?.(method);
      if (api.failure) throw new SyncApiError(api.failure);
      const result = await handle(...args);
      await api.beforeResponse?.(method);
      return result;
    };
  }

  const api: FakeSyncApi = {
    failure: null,
    calls: [],
    countCalls: (method) => api.calls.filter((call) => call.method === method).length,
    holdResponse(heldMethod) {
      let release = () => {};
      const isHeld = new Promise<void>((reportHeld) => {
        api.beforeResponse = (method) => {
          if (method !== heldMethod) return;
          api.beforeResponse = undefined;
          reportHeld();
          return new Promise((resolve) => (release = resolve));
        };
      });
      return { isHeld, release: () => release() };
    },
    requestCode: buildCall('requestCode', server.requestCode),
    signIn: buildCall('signIn', server.signIn),
    signOut: buildCall('signOut', server.signOut),
    pull: buildCall('pull', server.pull),
    push: buildCall('push', server.push),
    uploadPhoto: buildCall('uploadPhoto', server.uploadPhoto),
    downloadPhoto: buildCall('downloadPhoto', server.downloadPhoto),
    deleteAccountData: buildCall('deleteAccountData', server.deleteAccountData),
  };
  return api;
}
