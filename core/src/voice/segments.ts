import type { Cursor } from './Cursor';
import type { Phrase, Span } from './phrase';
import { consistsOf, getGapBefore } from './review/spans';
import { isClauseEnd } from './tokenizer';
import type { VoiceSegment } from './types';

type RecognizedSpan = Span & Pick<VoiceSegment, 'kind'>;

/** The spans of `phrase` without the description in its middle. */
function getRecognizedSpans(phrase: Phrase): RecognizedSpan[] {
  const description = phrase.kind === 'labour' ? phrase.description : undefined;
  if (!description || description.start === description.end) return [phrase];
  return [
    { kind: phrase.kind, start: phrase.start, end: description.start },
    { kind: phrase.kind, start: description.end, end: phrase.end },
  ];
}

/** The segment of `gap`, without the punctuation that separates it from the phrases around it. */
function buildGapSegment(cursor: Cursor, gap: Span): VoiceSegment {
  const { tokens } = cursor;
  let { start, end } = gap;
  while (gap.start > 0 && start < end && isClauseEnd(tokens[start])) start++;
  while (gap.end < tokens.length && start < end && isClauseEnd(tokens[end - 1])) end--;

  const isWholeText = gap.start === 0 && gap.end === tokens.length;
  const isFiller = !isWholeText && consistsOf(cursor, gap, ['filler']);
  return { kind: isFiller ? 'filler' : 'note', text: cursor.getText({ start, end }) };
}

/** Divides the whole text into `phrases` and what stands between them. */
export function buildSegments(cursor: Cursor, phrases: Phrase[]): VoiceSegment[] {
  const spans = phrases.flatMap(getRecognizedSpans);
  const segments = spans.flatMap((span, index) => [
    buildGapSegment(cursor, getGapBefore(cursor, spans, index)),
    { kind: span.kind, text: cursor.getText(span) },
  ]);
  segments.push(buildGapSegment(cursor, getGapBefore(cursor, spans, spans.length)));
  return segments.filter(({ text }) => text.trim() !== '');
}
