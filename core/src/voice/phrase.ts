import type { VoiceDiscount, VoiceLabourEntry, VoiceMaterialLine } from './types';

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** What a rule read. */
export type PhraseContent =
  /**
   * `description` holds the words between the hours and their rate, which go to the notes.
   * `isSum` marks hours that were spoken as a total.
   */
  | { kind: 'labour'; value: VoiceLabourEntry; description?: Span; isSum: boolean }
  | { kind: 'rate'; value: number }
  /** A tentative material has only an article and a name: "un interruttore", but also "un guaio". */
  | { kind: 'material'; value: VoiceMaterialLine; isTentative?: boolean }
  | { kind: 'markup'; value: number; appliesToAll: boolean }
  | { kind: 'discount'; value: VoiceDiscount }
  | { kind: 'note' };

export type Phrase = PhraseContent & Span;

/** Sends the consumed tokens to the notes, so that no other rule reads a part of them. */
export const NOTE: PhraseContent = { kind: 'note' };

export function convertToNote({ start, end }: Span): Phrase {
  return { kind: 'note', start, end };
}

export function isUnpricedMaterial(phrase: Phrase): boolean {
  return phrase.kind === 'material' && phrase.value.unitCostCents === undefined;
}
