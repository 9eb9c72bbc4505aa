import { randomUUID } from 'node:crypto';
import { LIMITS } from '@mastrino/core';
import {
  createVoiceDraft,
  updateDraftChoice,
  updateDraftText,
  type VoiceDraft,
} from './voiceDraft';

function setText(draft: VoiceDraft, text: string): VoiceDraft {
  return updateDraftText(draft, text, randomUUID);
}

/** Unchecks the last line of `firstText`, then lists the unchecked lines after `laterTexts`. */
function listUncheckedTexts([firstText = '', ...laterTexts]: string[]): string[] {
  const firstDraft = setText(createVoiceDraft(), firstText);
  const lineId = firstDraft.lines.at(-1)?.id ?? '';
  const { lines, choices } = laterTexts.reduce(
    setText,
    updateDraftChoice(firstDraft, lineId, { isUnchecked: true }),
  );
  return lines.filter(({ id }) => choices[id]?.isUnchecked).map((line) => line.sourceText);
}

it.each([
  ['more is dictated', ['3 prese', '3 prese, 2 placche'], '3 prese'],
  ['a line is inserted before it', ['2 ore', '1 ora, 2 ore'], '2 ore'],
  ['the line before it is deleted', ['1 ora, 2 ore', '2 ore'], '2 ore'],
  ['its phrase grows', ['2 ore', '2 ore e mezza'], '2 ore e mezza'],
  ['its words are rewritten', ['tre prese', '3 Prese'], '3 Prese'],
  ['half a phrase hides it', ['2 ore', '2 ore 3', '2 ore 3 prese'], '2 ore'],
  ['its name is repeated before it', ['3 prese', '5 prese, 3 prese'], '3 prese'],
])('keeps a choice with its line when %s', (_title, texts, expectedText) => {
  expect(listUncheckedTexts(texts)).toEqual([expectedText]);
});

it('gives no choice to a different line at the same position', () => {
  expect(listUncheckedTexts(['3 prese', '2 placche'])).toEqual([]);
});

it('resets the choices when the text is cleared', () => {
  expect(listUncheckedTexts(['2 ore', '', '2 ore'])).toEqual([]);
});

it('keeps a text over the length limit without parsing it', () => {
  const text = '2 ore '.padEnd(LIMITS.longTextLength + 1, 'x');
  expect(setText(createVoiceDraft(), text)).toMatchObject({ text, isTooLong: true, lines: [] });
});

it('removes characters that cannot be stored', () => {
  expect(setText(createVoiceDraft(), 'cia\0o').entry.unrecognizedText).toBe('ciao');
});
