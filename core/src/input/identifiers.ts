import {
  emailSchema,
  RECIPIENT_CODE_PATTERN,
  TAX_CODE_PATTERN,
  VAT_NUMBER_PATTERN,
} from '../records/fields';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';

function normalizeIdentifier(text: string): string {
  return text.toUpperCase().replace(/[\s./_–-]/g, '');
}

export function parseVatNumber(text: string): ParseResult<string> {
  const vatNumber = normalizeIdentifier(text).replace(/^IT/, '');
  return VAT_NUMBER_PATTERN.test(vatNumber)
    ? acceptValue(vatNumber)
    : rejectInput('vatNumberFormat');
}

export function parseTaxCode(text: string): ParseResult<string> {
  const taxCode = normalizeIdentifier(text);
  return TAX_CODE_PATTERN.test(taxCode) ? acceptValue(taxCode) : rejectInput('taxCodeFormat');
}

export function parseRecipientCode(text: string): ParseResult<string> {
  const recipientCode = normalizeIdentifier(text);
  return RECIPIENT_CODE_PATTERN.test(recipientCode)
    ? acceptValue(recipientCode)
    : rejectInput('recipientCodeFormat');
}

export function parseEmail(text: string): ParseResult<string> {
  const result = emailSchema.safeParse(text.trim().toLowerCase());
  return result.success ? acceptValue(result.data) : rejectInput('emailFormat');
}
