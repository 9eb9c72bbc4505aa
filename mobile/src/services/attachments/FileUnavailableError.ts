import { UserError } from '../../utils/UserError';

export type UnavailableReason = 'offline' | 'notUploaded' | 'sessionExpired' | 'failed';

/** An attachment's file is not on this phone and could not be downloaded. */
export class FileUnavailableError extends UserError {
  constructor(
    readonly reason: UnavailableReason,
    options?: ErrorOptions,
  ) {
    super(`attachments.unavailable.${reason}`, {}, options);
  }
}
