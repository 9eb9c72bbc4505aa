import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomBar } from '../../components/BottomBar';
import { IconAction } from '../../components/IconAction';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { ViewerController } from './useViewer';

interface ViewerBarProps {
  viewer: ViewerController;
  onNavigate: (index: number) => void;
}

export function ViewerBar({ viewer, onNavigate }: ViewerBarProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { attachment, index, items, file } = viewer;
  return (
    <BottomBar>
      <View style={styles.row}>
        <IconAction
          icon={ChevronLeft}
          label={t('attachments.previous')}
          isDisabled={index === 0}
          onPress={() => onNavigate(index - 1)}
        />
        <View aria-live="polite" style={styles.caption}>
          <Typography variant="bodyLarge" weight="medium" numberOfLines={1} style={styles.text}>
            {attachment.fileName}
          </Typography>
          <Typography
            color={file.status === 'uploadFailed' ? 'error' : 'onSurfaceVariant'}
            isCompact
            style={styles.text}
          >
            {formatFileSize(attachment.sizeBytes)} · {t(`attachments.status.${file.status}`)}
          </Typography>
        </View>
        <IconAction
          icon={ChevronRight}
          label={t('attachments.next')}
          isDisabled={index === items.length - 1}
          onPress={() => onNavigate(index + 1)}
        />
      </View>
    </BottomBar>
  );
}

/** What the user can do about the attachment on screen. */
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  text: { textAlign: 'center' },
});
