import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import type { JobForm } from '../../forms/jobForm';
import { useProGuard } from '../../hooks/useProGuard';
import { useOpenEditorRoute } from '../jobEditor/editorRoutes';

export function VoiceEntryButton({ form }: { form: JobForm }) {
  const { t } = useTranslation();
  const runWithPro = useProGuard();
  const openEditorRoute = useOpenEditorRoute({ form, isReadOnly: false });

  function openVoiceEntry() {
    runWithPro(() => openEditorRoute('/voice'));
  }

  return <Pill icon={Mic} tone="neutral" label={t('voice.button')} onPress={openVoiceEntry} />;
}
