import {
  calculateJobTotals,
  parseDiscountPct,
  parseMoney,
  parseRate,
  type DiscountType,
  type JobTotals,
  type ParseResult,
} from '@mastrino/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Formatters } from '../i18n/formatters';
import type {
  AttachmentContent,
  JobContent,
  LabourEntryContent,
  MaterialLineContent,
} from '../services/jobs/jobContent';
import {
  allowEmptyText,
  createParsedField,
  getParsedValue,
  optionalLongTextField,
  reportIssue,
  shortTextField,
} from './fields';

/** Each type keeps its own text, so switching `type` never reads 10 % as 10.00. */
export interface DiscountValues {
  type: DiscountType;
  percent: string;
  fixed: string;
}

/** Nothing, or only the decimal mark with which ",50" begins. */
const BLANK_NUMBER = /^[.,]?$/;

export function parseDiscountValue({ type, ...texts }: DiscountValues): ParseResult<number> {
  if (type === 'none' || BLANK_NUMBER.test(texts[type].trim())) return { ok: true, value: 0 };
  return type === 'percent' ? parseDiscountPct(texts.percent) : parseMoney(texts.fixed);
}

const discountField = z.custom<DiscountValues>().transform((discount, context) => {
  const result = parseDiscountValue(discount);
  return result.ok
    ? { discountType: discount.type, discountValue: result.value }
    : reportIssue(context, result.errorCode, discount.type);
});

function usesJobRate(labourEntries: readonly LabourEntryContent[]): boolean {
  return labourEntries.some((entry) => entry.rateCents === undefined);
}

export const jobFormSchema = z
  .object({
    clientId: z
      .string()
      .transform((clientId, context) => clientId || reportIssue(context, 'clientRequired')),
    date: z.string(),
    title: shortTextField,
    rate: createParsedField(allowEmptyText(parseRate, undefined)),
    discount: discountField,
    description: optionalLongTextField,
    notes: optionalLongTextField,
    // Lines and attachments are validated when they are added.
    labourEntries: z.custom<LabourEntryContent[]>(),
    materialLines: z.custom<MaterialLineContent[]>(),
    attachments: z.custom<AttachmentContent[]>(),
  })
  .transform(({ rate, discount, ...fields }, context): JobContent => {
    if (rate === undefined && usesJobRate(fields.labourEntries))
      return reportIssue(context, 'rateRequired', 'rate');
    return { ...fields, ...discount, rateCents: rate ?? 0 };
  });

export type JobFormValues = z.input<typeof jobFormSchema>;
export type JobForm = UseFormReturn<JobFormValues, unknown, JobContent>;

export function createJobFormValues(
  { rateCents, discountType, discountValue, ...content }: JobContent,
  formatters: Formatters,
): JobFormValues {
  const hasRate = rateCents > 0 || usesJobRate(content.labourEntries);
  return {
    ...content,
    description: content.description ?? '',
    notes: content.notes ?? '',
    rate: hasRate ? formatters.formatMoneyInput(rateCents) : '',
    discount: {
      type: discountType,
      percent: discountType === 'percent' ? formatters.formatDecimal(discountValue) : '',
      fixed: discountType === 'fixed' ? formatters.formatMoneyInput(discountValue) : '',
    },
  };
}

/** The totals of the form as it is typed. A number that doesn't parse counts as zero. */
export function calculateFormTotals({
  rate,
  discount,
  labourEntries,
  materialLines,
}: Pick<JobFormValues, 'rate' | 'discount' | 'labourEntries' | 'materialLines'>): JobTotals {
  return calculateJobTotals({
    rateCents: getParsedValue(parseRate(rate)) ?? 0,
    discountType: discount.type,
    discountValue: getParsedValue(parseDiscountValue(discount)) ?? 0,
    labourEntries,
    materialLines,
  });
}
