// Building blocks of form schemas: each turns a field's text into its stored value.
import { LIMITS, sanitizeText, type ParseResult } from '@mastrino/core';
import { z } from 'zod';
import type { validationMessages } from '../i18n/messages/validation';

export type ValidationCode = keyof typeof validationMessages.en;

type Parser<Value> = (text: string) => ParseResult<Value>;

export function reportIssue(
  context: z.RefinementCtx,
  code: ValidationCode,
  fieldName?: string,
): never {
  context.addIssue({ code: 'custom', message: code, path: fieldName ? [fieldName] : [] });
  return z.NEVER;
}

/** Makes `parseText` accept an empty field as `emptyValue`. */
export function allowEmptyText<Value, Empty>(
  parseText: Parser<Value>,
  emptyValue: Empty,
): Parser<Value | Empty> {
  return (text) => (text.trim() === '' ? { ok: true, value: emptyValue } : parseText(text));
}

/** The value of text that may be half typed, for a live preview. */
export function getParsedValue<Value>(result: ParseResult<Value>): Value | undefined {
  return result.ok ? result.value : undefined;
}

export function createParsedField<Value>(parseText: Parser<Value>) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    return result.ok ? result.value : reportIssue(context, result.errorCode);
  });
}

export function createTextField(maxLength: number, tooLongCode: ValidationCode) {
  return z
    .string()
    .transform((text, context) =>
      text.trim().length > maxLength ? reportIssue(context, tooLongCode) : sanitizeText(text),
    );
}

export function createOptionalTextField(maxLength: number, tooLongCode: ValidationCode) {
  return createTextField(maxLength, tooLongCode).transform((text) => text || undefined);
}

export const shortTextField = createTextField(LIMITS.nameLength, 'nameTooLong');
export const optionalShortTextField = createOptionalTextField(LIMITS.nameLength, 'nameTooLong');
export const optionalLongTextField = createOptionalTextField(
  LIMITS.longTextLength,
  'longTextTooLong',
);
export const nameField = shortTextField.transform(
  (name, context) => name || reportIssue(context, 'nameRequired'),
);
