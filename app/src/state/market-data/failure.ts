import { getApiErrorKind, type ApiErrorKind } from '../../api/api-error';

const RATE_LIMIT_DELAY_MS = 60_000;

export interface RequestFailure {
  kind: ApiErrorKind;
  /** Epoch milliseconds of the next attempt after a rate limit, otherwise null. */
  retryAt: number | null;
}

export function createFailure(error: unknown): RequestFailure {
  const kind = getApiErrorKind(error);
  return { kind, retryAt: kind === 'rateLimited' ? Date.now() + RATE_LIMIT_DELAY_MS : null };
}
