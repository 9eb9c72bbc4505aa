import type { ApiErrorCode } from '@mastrino/core';

/**
 * A failed call. `unreachable` means that no response arrived in time, and `unexpectedResponse` that
 * something other than the API responded, such as a proxy or a Wi-Fi login page.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode | 'unreachable' | 'unexpectedResponse',
    message: string,
  ) {
    super(message);
  }
}
