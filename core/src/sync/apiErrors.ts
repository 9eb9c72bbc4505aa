/** Every error code of the API, with its HTTP status. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidResetCode: 400,
  fileSizeMismatch: 400,
  /** Sign-in: the e-mail address is unknown or the password is wrong. */
  invalidCredentials: 401,
  /** The bearer token is missing, unknown, revoked or expired. */
  sessionExpired: 401,
  /** Account deletion: the session is valid, but the password is wrong. */
  wrongPassword: 403,
  notFound: 404,
  emailTaken: 409,
  payloadTooLarge: 413,
  tooManyAttempts: 429,
  internalError: 500,
  /** The server has no mail server configured, or could not reach it. */
  resetUnavailable: 503,
  serviceUnavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorResponse {
  code: ApiErrorCode;
  message: string;
}
