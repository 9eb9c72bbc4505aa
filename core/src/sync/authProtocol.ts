import { z } from 'zod';
import { emailSchema } from '../records/fields';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

/** Accepts any letter case and surrounding spaces. */
const accountEmailSchema = z.string().trim().toLowerCase().pipe(emailSchema);

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** A password to verify. One that is too short is wrong, not malformed. */
export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** Accepts spaces and hyphens between the digits. */
export const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`));

/** `POST /auth/account` → 201 `SessionResponse` */
export const createAccountRequestSchema = z.object({
  email: accountEmailSchema,
  password: newPasswordSchema,
});

/** `POST /auth/session` → `SessionResponse` */
export const signInRequestSchema = z.object({
  email: accountEmailSchema,
  password: currentPasswordSchema,
});

/** `POST /auth/reset-code` → 204, whether or not the account exists */
export const resetCodeRequestSchema = z.object({
  email: accountEmailSchema,
  /** The language of the e-mail. */
  language: z.enum(['en', 'it']).default('en'),
});

/** `PUT /auth/password` → `SessionResponse` */
export const resetPasswordRequestSchema = createAccountRequestSchema.extend({
  code: resetCodeSchema,
});

/** `DELETE /auth/account` → 204 */
export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

export type Credentials = z.infer<typeof signInRequestSchema>;
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export interface SessionResponse {
  token: string;
  userId: string;
  trialStartedAt: number;
}
