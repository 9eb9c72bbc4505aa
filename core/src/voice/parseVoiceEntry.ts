// The steps of the parser. Each has a bounded lookahead, so its time is linear in the text's length.
// 1. tokenizer.ts splits the text and looks up each word in vocabulary/. Add a word or a unit there.
// 2. numbers/ reads digits and number words.
// 3. rules/ reads phrases from left to right. Add a phrasing there.
// 4. review/ rejects phrases that their context makes doubtful. Stop a false match there.
// 5. segments.ts turns the remaining words into notes.
import { Cursor } from './Cursor';
import type { Phrase } from './phrase';
import {
  rejectConflictingValues,
  rejectRestatedHours,
  rejectUnusedMarkups,
} from './review/conflicts';
import { selectBillablePhrases } from './review/context';
import { rejectCorrectedPhrases } from './review/corrections';
import { rejectIncompletePhrases } from './review/unparsedNumbers';
import { scanPhrases } from './rules/scanPhrases';
import { buildSegments } from './segments';
import type { VoiceEntry, VoiceMaterialLine } from './types';

/** Each step removes phrases that, in their context, could give a wrong amount. */
const REVIEW_STEPS = [
  rejectCorrectedPhrases,
  rejectIncompletePhrases,
  selectBillablePhrases,
  rejectRestatedHours,
  rejectConflictingValues,
  rejectUnusedMarkups,
];

function collectMaterialLines(phrases: Phrase[]): VoiceMaterialLine[] {
  const generalMarkup = phrases.find((phrase) => phrase.kind === 'markup');
  return phrases
    .filter((phrase) => phrase.kind === 'material')
    .map(({ value }) => (generalMarkup ? { markupPct: generalMarkup.value, ...value } : value));
}

function collectSourceTexts(cursor: Cursor, phrases: Phrase[]): VoiceEntry['sourceTexts'] {
  const listTexts = (kind: Phrase['kind']) =>
    phrases.filter((phrase) => phrase.kind === kind).map((phrase) => cursor.getText(phrase));
  const [generalMarkup] = listTexts('markup');
  return {
    labour: listTexts('labour'),
    rate: listTexts('rate'),
    material: listTexts('material').map((text) =>
      generalMarkup ? `${text}, ${generalMarkup}` : text,
    ),
    discount: listTexts('discount'),
  };
}

/**
 * Reads hours, rates, materials and a discount from dictated Italian or English. It never guesses a
 * number: whatever has no single, exact reading is returned in `unrecognizedText`.
 */
export function parseVoiceEntry(text: string): VoiceEntry {
  const cursor = new Cursor(text.trim());
  const phrases = REVIEW_STEPS.reduce(
    (remaining, step) => step(cursor, remaining),
    scanPhrases(cursor),
  );
  const segments = buildSegments(cursor, phrases);
  const rate = phrases.find((phrase) => phrase.kind === 'rate');
  const discount = phrases.find((phrase) => phrase.kind === 'discount');
  return {
    labourEntries: phrases.filter((phrase) => phrase.kind === 'labour').map(({ value }) => value),
    ...(rate && { rateCents: rate.value }),
    ...(discount && { discount: discount.value }),
    materialLines: collectMaterialLines(phrases),
    unrecognizedText: segments
      .filter((segment) => segment.kind === 'note')
      .map((segment) => segment.text)
      .join('\n'),
    sourceTexts: collectSourceTexts(cursor, phrases),
    segments,
  };
}
