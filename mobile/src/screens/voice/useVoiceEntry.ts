import { useCallback, useEffect, useState } from 'react';
import type { JobForm } from '../../forms/jobForm';
import { setFieldValue } from '../../forms/setFieldValue';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useGoBack } from '../../hooks/useGoBack';
import { useSettings, useTable } from '../../hooks/useTables';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { appendNote } from '../../services/voice/listChanges';
import { VOICE_FIELD_NAMES } from '../../services/voice/voiceChange';
import {
  createVoiceDraft,
  updateDraftChoice,
  updateDraftText,
  type VoiceChoice,
} from '../../services/voice/voiceDraft';
import { buildVoicePreview } from '../../services/voice/voicePreview';
import { listPriceListItemsByName } from '../../stores/selectors';

export type VoiceEntryController = ReturnType<typeof useVoiceEntry>;

export function useVoiceEntry(form: JobForm) {
  const { createId } = useAdapters();
  const formatters = useFormatters();
  const { defaultMarkupPct } = useSettings();
  const priceList = listPriceListItemsByName(useTable('priceListItem'));
  // The editor is covered by this screen, so its values cannot change.
  const [originalValues] = useState(() => form.getValues());
  const [draft, setDraft] = useState(createVoiceDraft);
  const trimmedText = draft.text.trim();
  const allowLeaving = useUnsavedChangesGuard(trimmedText !== '', restoreNotes);
  const goBack = useGoBack();
  const preview = buildVoicePreview(draft, {
    values: originalValues,
    priceList,
    defaultMarkupPct,
    formatters,
  });

  // Until the screen is left, the notes hold the text, so that the editor's draft stores it.
  useEffect(() => {
    const { notes } = originalValues;
    setFieldValue(form, 'notes', trimmedText === '' ? notes : appendNote(notes, trimmedText));
  }, [form, originalValues, trimmedText]);

  function restoreNotes() {
    setFieldValue(form, 'notes', originalValues.notes);
  }

  const setText = useCallback(
    (text: string) => setDraft((current) => updateDraftText(current, text, createId)),
    [createId],
  );

  function setChoice(changeId: string, choice: VoiceChoice) {
    setDraft((current) => updateDraftChoice(current, changeId, choice));
  }

  function leaveScreen() {
    allowLeaving();
    goBack();
  }

  function discardChanges() {
    restoreNotes();
    leaveScreen();
  }

  function applyChanges() {
    restoreNotes();
    for (const name of VOICE_FIELD_NAMES) {
      const value = preview.values[name];
      if (value !== originalValues[name]) setFieldValue(form, name, value);
    }
    leaveScreen();
  }

  return { draft, originalValues, preview, setText, setChoice, applyChanges, discardChanges };
}
