import {
  LIMITS,
  normalizeSearchText,
  parseVoiceEntry,
  sanitizeText,
  type VoiceEntry,
  type VoiceLabourEntry,
  type VoiceMaterialLine,
} from '@mastrino/core';

/** The user's decisions about one change in the preview. */
export interface VoiceChoice {
  isUnchecked?: boolean;
  unitCostText?: string;
  priceListItemId?: string;
  /** Holds only while the spoken number is `value`. */
  discountAnswer?: { type: 'percent' | 'fixed'; value: number };
}

type ParsedLine = { sourceText: string } & (
  { kind: 'labour'; value: VoiceLabourEntry } | { kind: 'material'; value: VoiceMaterialLine }
);

export type SpokenLine = ParsedLine & { id: string };

export interface VoiceDraft {
  text: string;
  isTooLong: boolean;
  entry: VoiceEntry;
  lines: SpokenLine[];
  /** Lines with a choice that have left the text. Half a phrase can hide the line before it. */
  absentLines: SpokenLine[];
  /** By the id of a line, or by the kind of any other change. */
  choices: Record<string, VoiceChoice>;
}

export function createVoiceDraft(): VoiceDraft {
  const entry = parseVoiceEntry('');
  return { text: '', isTooLong: false, entry, lines: [], absentLines: [], choices: {} };
}

function listParsedLines({ labourEntries, materialLines, sourceTexts }: VoiceEntry): ParsedLine[] {
  return [
    ...labourEntries.map((value, index): ParsedLine => ({
      kind: 'labour',
      value,
      sourceText: sourceTexts.labour[index] ?? '',
    })),
    ...materialLines.map((value, index): ParsedLine => ({
      kind: 'material',
      value,
      sourceText: sourceTexts.material[index] ?? '',
    })),
  ];
}

function hasSameText(left: ParsedLine, right: ParsedLine): boolean {
  return left.sourceText === right.sourceText;
}

/** Recognition rewrites what it heard: "tre prese" becomes "3 Prese". */
function hasSameSubject(left: ParsedLine, right: ParsedLine): boolean {
  const getSubject = ({ kind, value }: ParsedLine) =>
    kind === 'labour' ? value.minutes : normalizeSearchText(value.name);
  return getSubject(left) === getSubject(right);
}

/** "2 ore" grows into "2 ore e mezza". */
function hasSameStart(left: ParsedLine, right: ParsedLine): boolean {
  return (
    left.sourceText.startsWith(right.sourceText) || right.sourceText.startsWith(left.sourceText)
  );
}

/** Pairs each of `lines` with at most one of `knownLines`, by the strictest rule first. */
function matchLines(lines: ParsedLine[], knownLines: SpokenLine[]): Map<ParsedLine, SpokenLine> {
  const matches = new Map<ParsedLine, SpokenLine>();
  let candidates = knownLines;
  for (const isMatch of [hasSameText, hasSameSubject, hasSameStart]) {
    for (const line of lines.filter((parsedLine) => !matches.has(parsedLine))) {
      const match = candidates.find((known) => known.kind === line.kind && isMatch(known, line));
      if (!match) continue;
      matches.set(line, match);
      candidates = candidates.filter((known) => known !== match);
    }
  }
  return matches;
}

/** Parses `text`. A line keeps its id, and with it the user's choices, while the text changes. */
export function updateDraftText(
  draft: VoiceDraft,
  text: string,
  createId: () => string,
): VoiceDraft {
  if (text === '') return createVoiceDraft();
  const isTooLong = text.length > LIMITS.longTextLength;
  const entry = parseVoiceEntry(isTooLong ? '' : sanitizeText(text));
  const parsedLines = listParsedLines(entry);
  const knownLines = [...draft.lines, ...draft.absentLines];
  const matches = matchLines(parsedLines, knownLines);
  const lines = parsedLines.map((line) => ({ ...line, id: matches.get(line)?.id ?? createId() }));
  const absentLines = knownLines.filter(
    ({ id }) => id in draft.choices && !lines.some((line) => line.id === id),
  );
  return { text, isTooLong, entry, lines, absentLines, choices: draft.choices };
}

export function updateDraftChoice(
  draft: VoiceDraft,
  changeId: string,
  choice: VoiceChoice,
): VoiceDraft {
  const { choices } = draft;
  return { ...draft, choices: { ...choices, [changeId]: { ...choices[changeId], ...choice } } };
}
