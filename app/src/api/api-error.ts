export type ApiErrorKind = 'notFound' | 'rateLimited' | 'timeout' | 'offline' | 'serverError';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    options?: ErrorOptions,
  ) {
    super(`API request failed with kind "${kind}"`, options);
    this.name = 'ApiError';
  }
}

export function getApiErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'serverError';
}
