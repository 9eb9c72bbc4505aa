import type { ParseKeys } from 'i18next';

/** A failure that has its own message for the user. `describeError` translates it. */
export class UserError extends Error {
  override readonly name = 'UserError';

  constructor(
    readonly messageKey: ParseKeys,
    readonly messageValues: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(messageKey, options);
  }
}
