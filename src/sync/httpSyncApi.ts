import createClient from 'openapi-fetch';
import { z } from 'zod/v3';

import type { UserRecord } from '../domain/records';
import { timestampSchema } from '../domain/recordSchema';
import type { components, paths } from './apiTypes';
import {
  classifyErrorResponse,
  hasErrorCode,
  mapToLimit,
  mapToRejectedRecords,
  type ValidationMapper,
} from './httpFailures';
import { SyncApiError, type SyncApi } from './syncApi';

export const REQUEST_TIMEOUT_MS = 10_000;
export const PHOTO_TIMEOUT_MS = 60_000;

// `push` makes tsc check that every domain record is an API record; this checks the converse.
type AssertUserRecord<ApiRecord extends UserRecord> = ApiRecord;
export type PulledRecord = AssertUserRecord<
  components['schemas']['PullResponse']['records'][number]
>;

const credentialsSchema = z.object({ token: z.string(), userId: z.string() });
const pushResponseSchema = z.object({
  records: z.array(z.unknown()),
  serverTime: timestampSchema,
});
const pullResponseSchema = pushResponseSchema.extend({
  nextPageToken: z.nullable(z.string()),
  nextSince: z.string(),
});

interface HttpResult {
  response: Response;
  data?: unknown;
  error?: unknown;
}

/** Resolves once the whole body has been read. The timeout covers the body too. */
async function sendRequest<Result extends HttpResult>(
  send: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await send(controller.signal);
  } catch (cause) {
    throw new SyncApiError({ kind: 'unreachable' }, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function assertStatus(result: HttpResult, status: number, mapIssues = mapToLimit): void {
  if (result.response.status !== status) {
    throw new SyncApiError(classifyErrorResponse(result.response, result.error, mapIssues));
  }
}

function parseBody<Body>(
  result: HttpResult,
  schema: z.ZodType<Body>,
  mapIssues: ValidationMapper,
): Body {
  assertStatus(result, 200, mapIssues);
  const parsed = schema.safeParse(result.data);
  if (!parsed.success) throw new SyncApiError({ kind: 'unreachable' }, { cause: parsed.error });
  return parsed.data;
}

function buildAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createHttpSyncApi({ baseUrl }: { baseUrl: string }): SyncApi {
  const client = createClient<paths>({ baseUrl });

  return {
    async requestCode(email) {
      const result = await sendRequest((signal) =>
        client.POST('/auth/request-code', { body: { email }, signal }),
      );
      assertStatus(result, 204, () => ({ kind: 'invalidEmail' }));
    },

    async signIn(email, code) {
      const result = await sendRequest((signal) =>
        client.POST('/auth/verify-code', { body: { email, code }, signal }),
      );
      return parseBody(result, credentialsSchema, () => ({ kind: 'codeRejected' }));
    },

    async signOut(token) {
      const result = await sendRequest((signal) =>
        client.POST('/auth/sign-out', { headers: buildAuthHeaders(token), signal }),
      );
      assertStatus(result, 204);
    },

    async pull(token, query) {
      const result = await sendRequest((signal) =>
        client.GET('/sync', { params: { query }, headers: buildAuthHeaders(token), signal }),
      );
      // Only the cursor can be invalid here, and a full pull replaces it.
      return parseBody(result, pullResponseSchema, () => ({ kind: 'cursorExpired' }));
    },

    async push(token, records) {
      const result = await sendRequest((signal) =>
        client.POST('/sync', { body: { records }, headers: buildAuthHeaders(token), signal }),
      );
      return parseBody(result, pushResponseSchema, mapToRejectedRecords);
    },

    async uploadPhoto(token, photoId, file) {
      const form = new FormData();
      form.append('file', file, `${photoId}.jpg`);
      const result = await sendRequest(
        (signal) =>
          client.PUT('/photos/{photoId}', {
            params: { path: { photoId } },
            // The generated types declare a binary field as a string; `form` is what is sent.
            body: { file: '' },
            bodySerializer: () => form,
            headers: buildAuthHeaders(token),
            signal,
          }),
        PHOTO_TIMEOUT_MS,
      );
      assertStatus(result, 204);
    },

    async downloadPhoto(token, photoId) {
      const result = await sendRequest(
        (signal) =>
          client.GET('/photos/{photoId}', {
            params: { path: { photoId } },
            parseAs: 'arrayBuffer',
            headers: buildAuthHeaders(token),
            signal,
          }),
        PHOTO_TIMEOUT_MS,
      );
      if (hasErrorCode(result.error, 'photo_not_found')) return null;
      assertStatus(result, 200);
      if (!result.data || result.response.headers.get('Content-Type') !== 'image/jpeg') {
        throw new SyncApiError({ kind: 'unreachable' });
      }
      return new Uint8Array(result.data);
    },

    async deleteAccountData(token) {
      const result = await sendRequest((signal) =>
        client.DELETE('/me/data', { headers: buildAuthHeaders(token), signal }),
      );
      assertStatus(result, 204);
    },
  };
}
