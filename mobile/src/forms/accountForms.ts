import {
  currentPasswordSchema,
  newPasswordSchema,
  parseEmail,
  resetCodeSchema,
} from '@mastrino/core';
import { z } from 'zod';
import { createParsedField, reportIssue, type ValidationCode } from './fields';

/** Applies a rule that the server shares, with the app's own message. */
function createCheckedField(schema: z.ZodType<string>, code: ValidationCode) {
  return z
    .string()
    .transform((text, context) => schema.safeParse(text).data ?? reportIssue(context, code));
}

export const emailFormSchema = z.object({ email: createParsedField(parseEmail) });

export const passwordFormSchema = z.object({
  password: createCheckedField(currentPasswordSchema, 'passwordRequired'),
});

const newPasswordField = createCheckedField(newPasswordSchema, 'passwordLength');

export const signInFormSchema = emailFormSchema.extend(passwordFormSchema.shape);

export const createAccountFormSchema = emailFormSchema.extend({ password: newPasswordField });

export const newPasswordFormSchema = z.object({
  code: createCheckedField(resetCodeSchema, 'resetCodeFormat'),
  password: newPasswordField,
});
