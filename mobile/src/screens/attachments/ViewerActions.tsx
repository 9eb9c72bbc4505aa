import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import type { ViewerController } from './useViewer';

/** The buttons for the state of the displayed attachment. */
export function ViewerActions({ viewer }: { viewer: ViewerController }) {
  const { t } = useTranslation();
  const { file, download, openPdf } = viewer;
  const { failure } = download.state;
  return (
    <>
      {file.status === 'uploadFailed' && (
        <ActionButton
          variant="tonal"
          icon={RotateCw}
          label={t('attachments.retryUpload')}
          onPress={file.retryUpload}
        />
      )}
      {openPdf && (
        <ActionButton icon={ExternalLink} label={t('attachments.openPdf')} onPress={openPdf} />
      )}
      {failure === 'sessionExpired' && (
        <ActionButton
          icon={Cloud}
          label={t('cloud.title')}
          onPress={() => router.navigate('/cloud')}
        />
      )}
      {failure && failure !== 'sessionExpired' && (
        <ActionButton
          icon={RotateCw}
          label={t('common.tryAgain')}
          isLoading={download.isRetrying}
          onPress={download.retryDownload}
        />
      )}
    </>
  );
}
