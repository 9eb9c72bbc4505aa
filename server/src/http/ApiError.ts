import type { ApiErrorCode } from '@mastrino/core';

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createSessionExpiredError(): ApiError {
  return new ApiError('sessionExpired', 'The bearer token is missing, revoked or expired');
}
