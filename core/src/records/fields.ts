import { z } from 'zod';
import { LIMITS } from './limits';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
export const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export const VAT_NUMBER_PATTERN = /^\d{11}$/;
export const TAX_CODE_PATTERN = /^(?:[A-Z0-9]{16}|\d{11})$/;
export const RECIPIENT_CODE_PATTERN = /^[A-Z0-9]{7}$/;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains NUL or an unpaired surrogate');
}

export function hasAtMostTwoDecimals(value: number): boolean {
  return Math.round(value * 100) / 100 === value;
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Milliseconds since the epoch, up to the largest value that `Date` accepts. */
export const timestampSchema = z.int().min(0).max(8.64e15);
export const monthSchema = z.string().regex(/^\d{4}-(?:0[1-9]|1[0-2])$/);
export const emailSchema = z.string().max(LIMITS.emailLength).pipe(z.email());
export const nameSchema = createTextSchema(LIMITS.nameLength).regex(/\S/, 'Must not be blank');
export const longTextSchema = createTextSchema(LIMITS.longTextLength);
/** Orders a job's entries, lines or attachments identically on every device. */
export const sortIndexSchema = z.int().min(0);
export const sumCentsSchema = z.int().min(0);
export const amountCentsSchema = z.int().min(0).max(LIMITS.amountCents);
export const rateCentsSchema = z.int().min(0).max(LIMITS.rateCents);

export const markupPctSchema = z
  .number()
  .min(0)
  .max(LIMITS.markupPct)
  .refine(hasAtMostTwoDecimals, 'Has more than 2 decimals');

export const quantitySchema = z
  .string()
  .regex(/^\d{1,6}(?:\.\d{1,3})?$/, { abort: true })
  .refine(
    (qty) => Number(qty) > 0 && Number(qty) <= LIMITS.quantity,
    `Must be above 0 and at most ${LIMITS.quantity}`,
  );
