import { createSerialQueue } from '../services/serialQueue';
import { clearLocalData } from './localCleanup';
import { markPending } from './recordTransitions';
import { getApiFailure, type Credentials } from './syncApi';
import type {
  RequestCodeOutcome,
  SignInOutcome,
  SyncEngine,
  SyncEngineDependencies,
  VerifyCodeOutcome,
} from './syncEngineTypes';

export interface Account extends Pick<
  SyncEngine,
  'requestCode' | 'verifyCode' | 'resolveLocalData' | 'cancelSignIn' | 'signOut'
> {
  /** Opens a session with the stored token, if there is one. */
  restoreSession(): Promise<void>;
}

interface SessionControl {
  getToken: () => string | undefined;
  openSession: (token: string) => void;
  closeSession: () => void;
}

type VerifiedSignIn = Credentials & { email: string };

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Sign-in and sign-out. The order of their writes makes a crash between any two harmless. */
export function createAccount(
  dependencies: SyncEngineDependencies,
  { getToken, openSession, closeSession }: SessionControl,
): Account {
  const { recordRepository, syncApi, tokenStore } = dependencies;
  const enqueue = createSerialQueue();
  let unresolvedSignIn: VerifiedSignIn | undefined;

  /** Best effort: a token that this device has forgotten expires on the server by itself. */
  function revokeToken(token: string | undefined): void {
    if (token) syncApi.signOut(token).catch(() => undefined);
  }

  async function signOut(localData: 'keep' | 'clear'): Promise<void> {
    await tokenStore.deleteToken();
    revokeToken(getToken());
    closeSession();
    if (localData === 'clear') await clearLocalData(dependencies);
  }

  async function adoptAccount({ userId, email }: VerifiedSignIn): Promise<void> {
    await recordRepository.updateStoredRecords(
      [...recordRepository.storedRecordsById.keys()],
      (local) => local && markPending(local),
    );
    await recordRepository.updateSyncState((previous) => ({
      userId,
      lastEmail: email,
      since: null,
      lastSyncAt: null,
      clockOffsetMs: previous?.clockOffsetMs ?? 0,
    }));
  }

  async function completeSignIn(
    signIn: VerifiedSignIn,
    localData: 'keep' | 'clear',
  ): Promise<SignInOutcome> {
    try {
      // After a 401 the old token is still stored, and must never meet the new account's state.
      await signOut(localData);
      if (recordRepository.getSyncState()?.userId !== signIn.userId) await adoptAccount(signIn);
      await tokenStore.setToken(signIn.token);
    } catch {
      return { kind: 'storage' };
    }
    unresolvedSignIn = undefined;
    openSession(signIn.token);
    return { kind: 'signedIn' };
  }

  async function requestCode(email: string): Promise<RequestCodeOutcome> {
    try {
      await syncApi.requestCode(normalizeEmail(email));
      return { kind: 'sent' };
    } catch (error) {
      const failure = getApiFailure(error);
      switch (failure?.kind) {
        case 'invalidEmail':
        case 'rateLimited':
        case 'mailFailed':
          return failure;
        default:
          return { kind: 'unreachable' };
      }
    }
  }

  async function verifyCode(typedEmail: string, code: string): Promise<VerifyCodeOutcome> {
    const email = normalizeEmail(typedEmail);
    let signIn: VerifiedSignIn;
    try {
      signIn = { ...(await syncApi.signIn(email, code.replace(/\s/g, ''))), email };
    } catch (error) {
      const failure = getApiFailure(error);
      const isRefusal = failure?.kind === 'codeRejected' || failure?.kind === 'rateLimited';
      return isRefusal ? failure : { kind: 'unreachable' };
    }

    const previous = recordRepository.getSyncState();
    const isOtherAddress =
      previous && previous.userId !== signIn.userId && previous.lastEmail !== email;
    if (isOtherAddress && recordRepository.storedRecordsById.size > 0) {
      unresolvedSignIn = signIn;
      return { kind: 'localDataConflict', previousEmail: previous.lastEmail };
    }
    return enqueue(() => completeSignIn(signIn, 'keep'));
  }

  async function restoreSession(): Promise<void> {
    const token = await tokenStore.getToken();
    if (token === null) return;
    // The iOS keychain outlives an uninstall, while the sync state does not.
    if (recordRepository.getSyncState()) openSession(token);
    else await tokenStore.deleteToken();
  }

  return {
    requestCode,
    verifyCode,
    resolveLocalData: (choice) =>
      enqueue(async () => {
        if (!unresolvedSignIn) throw new Error('No sign-in is waiting for resolveLocalData');
        return completeSignIn(unresolvedSignIn, choice === 'merge' ? 'keep' : 'clear');
      }),
    cancelSignIn() {
      revokeToken(unresolvedSignIn?.token);
      unresolvedSignIn = undefined;
    },
    signOut: (localData) => enqueue(() => signOut(localData)),
    restoreSession: () => enqueue(restoreSession),
  };
}
