import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Pill } from '../../components/Pill';
import type { JobForm } from '../../forms/jobForm';
import { voiceTargetStore } from '../../stores/voiceTargetStore';
import { useProGuard } from '../pro/useProGuard';

export function VoiceEntryButton({ form }: { form: JobForm }) {
  const { t } = useTranslation();
  const requirePro = useProGuard();
  useEffect(() => () => voiceTargetStore.setState({ form: undefined }), []);

  function openVoiceEntry() {
    Keyboard.dismiss();
    requirePro(() => {
      voiceTargetStore.setState({ form });
      router.navigate('/voice');
    });
  }

  return <Pill icon={Mic} tone="neutral" label={t('voice.button')} onPress={openVoiceEntry} />;
}
