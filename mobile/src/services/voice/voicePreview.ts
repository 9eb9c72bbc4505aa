import type { JobTotals } from '@mastrino/core';
import { calculateFormTotals } from '../../forms/jobForm';
import type { Formatters } from '../../i18n/formatters';
import {
  appendNote,
  listDiscountChanges,
  listLabourChanges,
  listMaterialChanges,
  listNotesChanges,
  listRateChanges,
} from './listChanges';
import {
  isApplied,
  type VoiceChange,
  type VoiceContext,
  type VoiceFieldValues,
} from './voiceChange';
import type { VoiceDraft } from './voiceDraft';

interface VoicePreview {
  changes: VoiceChange[];
  /** The form after Apply. A field that no change touches keeps its identity. */
  values: VoiceFieldValues;
  totals: JobTotals;
}

function applyChange(
  values: VoiceFieldValues,
  change: VoiceChange,
  { formatDecimal, formatMoneyInput }: Formatters,
): VoiceFieldValues {
  switch (change.kind) {
    case 'labour':
      return { ...values, labourEntries: [...values.labourEntries, change.entry] };
    case 'rate':
      return { ...values, rate: formatMoneyInput(change.rateCents) };
    case 'material':
      return { ...values, materialLines: [...values.materialLines, change.line] };
    case 'discount': {
      const { type = 'none', valueByType } = change;
      const text =
        type === 'percent'
          ? { percent: formatDecimal(valueByType.percent) }
          : { fixed: formatMoneyInput(valueByType.fixed) };
      return { ...values, discount: { ...values.discount, ...text, type } };
    }
    case 'notes':
    case 'skipped':
      return { ...values, notes: appendNote(values.notes, change.sourceText) };
  }
}

/** Lists what `draft` would change in the job, and applies the checked changes to a copy of it. */
export function buildVoicePreview(draft: VoiceDraft, context: VoiceContext): VoicePreview {
  const changes: VoiceChange[] = [];
  let { values } = context;

  function addChanges(newChanges: VoiceChange[]) {
    for (const change of newChanges) {
      changes.push(change);
      if (isApplied(change)) values = applyChange(values, change, context.formatters);
    }
  }

  addChanges(listLabourChanges(draft, context));
  addChanges(listRateChanges(draft, context));
  addChanges(listMaterialChanges(draft, context));
  addChanges(listDiscountChanges(draft, context));
  const skippedTexts = changes.flatMap((change) => (isApplied(change) ? [] : change.sourceText));
  addChanges(listNotesChanges(draft, 'notes', draft.entry.unrecognizedText, values.notes));
  addChanges(listNotesChanges(draft, 'skipped', skippedTexts.join('\n'), values.notes));

  return { changes, values, totals: calculateFormTotals(values) };
}
