export interface VoiceLabourEntry {
  minutes: number;
  /** A rate that was spoken for these hours alone. */
  rateCents?: number;
}

export interface VoiceMaterialLine {
  name: string;
  /** A symbol such as "m", a package word such as "rotoli", or "" when none was spoken. */
  unit: string;
  /** A decimal string with a point and at most three decimals. */
  qty: string;
  unitCostCents?: number;
  markupPct?: number;
}

export interface VoiceDiscount {
  type: 'percent' | 'fixed' | 'unspecified';
  /** Cents when `type` is fixed, otherwise the number as spoken, with at most two decimals. */
  value: number;
}

export interface VoiceSegment {
  kind: 'labour' | 'rate' | 'material' | 'markup' | 'discount' | 'filler' | 'note';
  text: string;
}

/** Values are reported as spoken, also when they exceed `LIMITS`. */
export interface VoiceEntry {
  labourEntries: VoiceLabourEntry[];
  rateCents?: number;
  discount?: VoiceDiscount;
  materialLines: VoiceMaterialLine[];
  /** The note segments, one per line. */
  unrecognizedText: string;
  /** The words behind each value, for keeping those of a value that is not applied. */
  sourceTexts: Record<'labour' | 'rate' | 'material' | 'discount', string[]>;
  /** Every word of the text, in order, grouped by how it was read. */
  segments: VoiceSegment[];
}
