import type { TokenStore } from '../../src/services/tokenStore';

export interface FakeTokenStore extends TokenStore {
  token: string | null;
  /** Runs before the token is set or deleted. Throw from it to fail the call. */
  beforeWrite?: () => void;
}

export function createFakeTokenStore(): FakeTokenStore {
  async function writeToken(token: string | null): Promise<void> {
    tokenStore.beforeWrite?.();
    tokenStore.token = token;
  }

  const tokenStore: FakeTokenStore = {
    token: null,
    getToken: async () => tokenStore.token,
    setToken: writeToken,
    deleteToken: () => writeToken(null),
  };
  return tokenStore;
}
