// Builders for tables of sentences and the entries that they should give.
import { parseVoiceEntry } from '../parseVoiceEntry';
import type { VoiceDiscount, VoiceEntry } from '../types';

type EntryFields = Omit<VoiceEntry, 'segments' | 'sourceTexts'>;
type EntryPart = Partial<EntryFields>;

export type SentenceCase = [text: string, ...expectedParts: EntryPart[]];

export function withLabour(minutes: number, rateCents?: number): EntryPart {
  return { labourEntries: [{ minutes, rateCents }] };
}

export function withRate(rateCents: number): EntryPart {
  return { rateCents };
}

export function withDiscount(type: VoiceDiscount['type'], value: number): EntryPart {
  return { discount: { type, value } };
}

/** `quantity` is the number and, after a space, its unit: "10 m". */
export function withMaterial(
  quantity: string,
  name: string,
  unitCostCents?: number,
  markupPct?: number,
): EntryPart {
  const [qty = '', unit = ''] = quantity.split(' ');
  return { materialLines: [{ name, unit, qty, unitCostCents, markupPct }] };
}

export function withNotes(...lines: string[]): EntryPart {
  return { unrecognizedText: lines.join('\n') };
}

export function buildExpectedFields(parts: EntryPart[]): EntryFields {
  return {
    unrecognizedText: '',
    ...parts.reduce((fields, part) => ({ ...fields, ...part }), {}),
    labourEntries: parts.flatMap((part) => part.labourEntries ?? []),
    materialLines: parts.flatMap((part) => part.materialLines ?? []),
  };
}

export function parseFields(text: string): EntryFields {
  const { segments, sourceTexts, ...fields } = parseVoiceEntry(text);
  return fields;
}
