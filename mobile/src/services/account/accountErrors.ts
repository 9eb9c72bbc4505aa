import type { ParseKeys } from 'i18next';
import { UserError } from '../../utils/UserError';
import { ApiError } from '../api/ApiError';

const MESSAGE_KEYS: Partial<Record<ApiError['code'], ParseKeys>> = {
  emailTaken: 'account.emailTaken',
  invalidResetCode: 'account.invalidResetCode',
  resetUnavailable: 'account.resetUnavailable',
  sessionExpired: 'account.sessionExpired',
  tooManyAttempts: 'account.tooManyAttempts',
  wrongPassword: 'account.wrongPassword',
};

const DEFAULT_MESSAGE_KEYS: Record<'offline' | 'fallback', ParseKeys> = {
  offline: 'account.offline',
  fallback: 'account.serverRefused',
};

/** Rethrows the `ApiError` of an account call as the `UserError` that explains it. */
export async function translateApiErrors<Result>(
  call: Promise<Result>,
  { offline, fallback } = DEFAULT_MESSAGE_KEYS,
): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const messageKey =
      error.code === 'unreachable' ? offline : (MESSAGE_KEYS[error.code] ?? fallback);
    throw new UserError(messageKey, {}, { cause: error });
  }
}
