import { z } from 'zod/v3';

import type { components } from './apiTypes';
import type { SyncApiFailure } from './syncApi';

type ErrorCode = components['schemas']['ErrorCode'];

/** The failure that a 422 means for one call, given the issues in its body. */
export type ValidationMapper = (
  issues: { loc: (string | number)[]; msg: string }[],
) => SyncApiFailure;

const DEFAULT_RETRY_AFTER_SECONDS = 60;

// Keyed by code rather than status, so that a captive portal's 401 or 410 is not believed.
const FAILURES_BY_CODE = new Map<string, SyncApiFailure>([
  ['unauthenticated', { kind: 'unauthorized' }],
  ['invalid_code', { kind: 'codeRejected' }],
  ['since_expired', { kind: 'cursorExpired' }],
  ['mail_unavailable', { kind: 'mailFailed' }],
] satisfies [ErrorCode, SyncApiFailure][]);

const errorSchema = z.object({ code: z.string(), detail: z.string() });
const validationErrorSchema = z.object({
  detail: z.array(z.object({ loc: z.array(z.union([z.string(), z.number()])), msg: z.string() })),
});

export function hasErrorCode(body: unknown, code: ErrorCode): boolean {
  return errorSchema.safeParse(body).data?.code === code;
}

export const mapToLimit: ValidationMapper = (issues) => ({
  kind: 'limit',
  message: issues.map((issue) => issue.msg).join(' '),
});

/** A pushed record's issue has the `loc` `["body", "records", index, ...]`. */
export const mapToRejectedRecords: ValidationMapper = (issues) => {
  const indexes = issues.map((issue) => issue.loc[2]).filter((index) => typeof index === 'number');
  return indexes.length > 0
    ? { kind: 'recordsRejected', indexes: [...new Set(indexes)] }
    : mapToLimit(issues);
};

export function classifyErrorResponse(
  response: Response,
  body: unknown,
  mapValidationIssues: ValidationMapper,
): SyncApiFailure {
  const error = errorSchema.safeParse(body).data;
  switch (response.status) {
    case 413:
      // A proxy's own 413 has no body in the contract's format.
      return {
        kind: 'limit',
        message: error?.detail ?? 'The request is too large for the server.',
      };
    case 422: {
      const issues = validationErrorSchema.safeParse(body).data?.detail;
      return issues ? mapValidationIssues(issues) : { kind: 'unreachable' };
    }
    case 429:
      return {
        kind: 'rateLimited',
        retryAfterSeconds:
          Number(response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SECONDS,
      };
    default:
      return FAILURES_BY_CODE.get(error?.code ?? '') ?? { kind: 'unreachable' };
  }
}
