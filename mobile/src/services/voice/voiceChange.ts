import type { PriceListItem } from '@mastrino/core';
import type { ValidationCode } from '../../forms/fields';
import type { JobFormValues } from '../../forms/jobForm';
import type { Formatters } from '../../i18n/formatters';
import type { LabourEntryContent, MaterialLineContent } from '../jobs/jobContent';

export const VOICE_FIELD_NAMES = [
  'labourEntries',
  'rate',
  'materialLines',
  'discount',
  'notes',
] as const;

/** The fields of the job form that dictation can change. */
export type VoiceFieldValues = Pick<JobFormValues, (typeof VOICE_FIELD_NAMES)[number]>;

export interface VoiceContext {
  values: VoiceFieldValues;
  priceList: readonly PriceListItem[];
  defaultMarkupPct: number;
  formatters: Formatters;
}

export type VoiceErrorCode =
  ValidationCode | 'tooManyLabourEntries' | 'tooManyMaterialLines' | 'notesTooLong';

export interface ChangeState {
  id: string;
  sourceText: string;
  isChecked: boolean;
  /** A price or the type of a discount is missing. */
  isUnanswered?: boolean;
  errorCode?: VoiceErrorCode;
}

export interface LabourChange extends ChangeState {
  kind: 'labour';
  entry: LabourEntryContent;
}

export interface RateChange extends ChangeState {
  kind: 'rate';
  rateCents: number;
}

export interface MaterialChange extends ChangeState {
  kind: 'material';
  /** Its unit cost is 0 while the change is unanswered. */
  line: MaterialLineContent;
  /** Present when neither the text nor the price list settles the price. */
  priceQuestion?: { text: string; errorCode?: ValidationCode; candidates: PriceListItem[] };
}

export interface DiscountChange extends ChangeState {
  kind: 'discount';
  /** Absent while the change is unanswered. */
  type?: 'percent' | 'fixed';
  /** The value when it is read as a percentage, and as cents. */
  valueByType: { percent: number; fixed: number };
  isTypeSpoken: boolean;
}

/** `notes` holds the words that were not understood, `skipped` those of unapplied changes. */
export interface NotesChange extends ChangeState {
  kind: 'notes' | 'skipped';
}

export type VoiceChange = LabourChange | RateChange | MaterialChange | DiscountChange | NotesChange;

export function isApplicable(change: ChangeState): boolean {
  return !change.isUnanswered && change.errorCode === undefined;
}

export function isApplied(change: ChangeState): boolean {
  return change.isChecked && isApplicable(change);
}
