import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import type { JobForm } from '../../forms/jobForm';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { useParentEditor } from '../jobEditor/editorRoutes';
import { NotFoundScreen } from '../root/NotFoundScreen';
import { ChangeList } from './ChangeList';
import { ExamplePhrases } from './ExamplePhrases';
import { MicrophoneButton } from './MicrophoneButton';
import { useDictation } from './useDictation';
import { useVoiceEntry } from './useVoiceEntry';
import { VoiceFooter } from './VoiceFooter';

export function VoiceScreen() {
  const form = useParentEditor()?.form;
  return form ? <VoiceEntry form={form} /> : <NotFoundScreen />;
}

function VoiceEntry({ form }: { form: JobForm }) {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const voiceEntry = useVoiceEntry(form);
  const { draft, preview } = voiceEntry;
  const dictation = useDictation(draft.text, voiceEntry.setText);

  return (
    <FormScreen title={t('voice.title')} footer={<VoiceFooter voiceEntry={voiceEntry} />}>
      <TextField
        label={t('voice.textLabel')}
        value={draft.text}
        onChangeText={dictation.typeText}
        error={draft.isTooLong ? getValidationMessage('longTextTooLong') : undefined}
        multiline
        numberOfLines={4}
      />
      <MicrophoneButton dictation={dictation} />
      {preview.changes.length === 0 ? <ExamplePhrases /> : <ChangeList voiceEntry={voiceEntry} />}
    </FormScreen>
  );
}
