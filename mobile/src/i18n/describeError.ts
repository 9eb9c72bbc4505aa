import { UserError } from '../utils/UserError';
import { i18n } from '.';

/** The message to show for `error`. Anything but a `UserError` is a defect, and is also logged. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return i18n.t(error.messageKey, error.messageValues);
  console.error(error);
  return i18n.t('errors.unexpected');
}
