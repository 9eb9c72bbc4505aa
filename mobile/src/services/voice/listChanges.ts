// Turns what was spoken into changes. Each value passes the same checks as when it is typed.
import {
  LIMITS,
  parseDiscountPct,
  parseDuration,
  parseMoney,
  parseRate,
  type ParseResult,
} from '@mastrino/core';
import { getParsedValue, type ValidationCode } from '../../forms/fields';
import { createMaterialLineFormSchema } from '../../forms/materialLineForm';
import { createPriceListItemFormValues } from '../../forms/priceListItemForm';
import type { Formatters } from '../../i18n/formatters';
import type { MaterialLineContent } from '../jobs/jobContent';
import { matchPriceList } from './priceListMatch';
import {
  isApplied,
  type ChangeState,
  type DiscountChange,
  type LabourChange,
  type MaterialChange,
  type NotesChange,
  type RateChange,
  type VoiceContext,
  type VoiceErrorCode,
} from './voiceChange';
import type { SpokenLine, VoiceDraft } from './voiceDraft';

const materialLineSchema = createMaterialLineFormSchema('.');

function createChangeState(draft: VoiceDraft, id: string, sourceText = ''): ChangeState {
  return { id, sourceText, isChecked: !draft.choices[id]?.isUnchecked };
}

function getErrorCode(result: ParseResult<unknown>): ValidationCode | undefined {
  return result.ok ? undefined : result.errorCode;
}

function validateMaterialLine(line: MaterialLineContent, formatters: Formatters) {
  const result = materialLineSchema.safeParse({
    ...createPriceListItemFormValues(line, formatters),
    qty: line.qty,
    shouldSaveToPriceList: false,
  });
  return result.error?.issues[0]?.message as ValidationCode | undefined;
}

function flagExcessLines<Change extends ChangeState>(
  changes: Change[],
  maxCount: number,
  errorCode: VoiceErrorCode,
): Change[] {
  const excessChanges = new Set(changes.filter(isApplied).slice(Math.max(maxCount, 0)));
  return changes.map((change) => (excessChanges.has(change) ? { ...change, errorCode } : change));
}

export function listLabourChanges(
  draft: VoiceDraft,
  { values, formatters }: VoiceContext,
): LabourChange[] {
  const changes = draft.lines
    .filter((line) => line.kind === 'labour')
    .map(({ id, sourceText, value }): LabourChange => {
      const rateResult = parseRate(formatters.formatMoneyInput(value.rateCents ?? 0));
      return {
        ...createChangeState(draft, id, sourceText),
        kind: 'labour',
        entry: { id, ...value },
        errorCode: getErrorCode(parseDuration(`${value.minutes} min`)) ?? getErrorCode(rateResult),
      };
    });
  const maxCount = LIMITS.labourEntriesPerJob - values.labourEntries.length;
  return flagExcessLines(changes, maxCount, 'tooManyLabourEntries');
}

export function listRateChanges(draft: VoiceDraft, { formatters }: VoiceContext): RateChange[] {
  const { rateCents, sourceTexts } = draft.entry;
  if (rateCents === undefined) return [];
  const errorCode = getErrorCode(parseRate(formatters.formatMoneyInput(rateCents)));
  return [
    {
      ...createChangeState(draft, 'rate', sourceTexts.rate[0]),
      kind: 'rate',
      rateCents,
      errorCode,
    },
  ];
}

function createMaterialChange(
  draft: VoiceDraft,
  { id, sourceText, value: spoken }: SpokenLine & { kind: 'material' },
  { priceList, defaultMarkupPct, formatters }: VoiceContext,
): MaterialChange {
  const { unitCostText = '', priceListItemId } = draft.choices[id] ?? {};
  const { item: matchedItem, candidates } = matchPriceList(priceList, spoken);
  const item = matchedItem ?? candidates.find((candidate) => candidate.id === priceListItemId);
  const asksPrice = spoken.unitCostCents === undefined && !matchedItem;
  const typedCost = asksPrice && unitCostText.trim() !== '' ? parseMoney(unitCostText) : undefined;
  const unitCostCents = typedCost
    ? getParsedValue(typedCost)
    : (spoken.unitCostCents ?? item?.unitCostCents);
  const line: MaterialLineContent = {
    id,
    name: item?.name ?? spoken.name,
    unit: item?.unit ?? spoken.unit,
    qty: spoken.qty,
    unitCostCents: unitCostCents ?? 0,
    markupPct: spoken.markupPct ?? item?.markupPct ?? defaultMarkupPct,
    ...(item && { priceListItemId: item.id }),
  };
  return {
    ...createChangeState(draft, id, sourceText),
    kind: 'material',
    line,
    isUnanswered: unitCostCents === undefined,
    errorCode: validateMaterialLine(line, formatters),
    priceQuestion: asksPrice
      ? { text: unitCostText, errorCode: typedCost && getErrorCode(typedCost), candidates }
      : undefined,
  };
}

export function listMaterialChanges(draft: VoiceDraft, context: VoiceContext): MaterialChange[] {
  const changes = draft.lines
    .filter((line) => line.kind === 'material')
    .map((line) => createMaterialChange(draft, line, context));
  const maxCount = LIMITS.materialLinesPerJob - context.values.materialLines.length;
  return flagExcessLines(changes, maxCount, 'tooManyMaterialLines');
}

export function listDiscountChanges(
  draft: VoiceDraft,
  { formatters }: VoiceContext,
): DiscountChange[] {
  const { discount, sourceTexts } = draft.entry;
  if (!discount) return [];
  const isTypeSpoken = discount.type !== 'unspecified';
  const answer = draft.choices.discount?.discountAnswer;
  const answeredType = answer?.value === discount.value ? answer.type : undefined;
  const type = discount.type === 'unspecified' ? answeredType : discount.type;
  const valueByType = {
    percent: discount.value,
    fixed: discount.type === 'fixed' ? discount.value : Math.round(discount.value * 100),
  };
  const result =
    type === 'percent'
      ? parseDiscountPct(String(valueByType.percent))
      : parseMoney(formatters.formatMoneyInput(valueByType.fixed));
  return [
    {
      ...createChangeState(draft, 'discount', sourceTexts.discount[0]),
      kind: 'discount',
      type,
      valueByType,
      isTypeSpoken,
      isUnanswered: type === undefined,
      errorCode: getErrorCode(result),
    },
  ];
}

export function appendNote(notes: string, note: string): string {
  return notes.trim() === '' ? note : `${notes.trimEnd()}\n${note}`;
}

export function listNotesChanges(
  draft: VoiceDraft,
  kind: NotesChange['kind'],
  text: string,
  existingNotes: string,
): NotesChange[] {
  if (text === '') return [];
  const isTooLong = appendNote(existingNotes, text).length > LIMITS.longTextLength;
  const errorCode = isTooLong ? 'notesTooLong' : undefined;
  return [{ ...createChangeState(draft, kind, text), kind, errorCode }];
}
