import { Image } from 'expo-image';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Size } from '../../adapters/attachments/imageCodec';
import { EmptyState } from '../../components/EmptyState';
import { isPdf } from '../../services/attachments/fileTypes';
import type { AttachmentContent } from '../../services/jobs/jobContent';
import { RADIUS } from '../../theme';
import { useAttachmentFile } from './useAttachmentFile';
import type { DownloadState } from './useDownload';

const FAILURE_ICONS = {
  offline: CloudOff,
  notUploaded: Hourglass,
  sessionExpired: LogIn,
  failed: CloudAlert,
};

interface ViewerPageProps {
  attachment: AttachmentContent;
  download: DownloadState;
  area: Size;
}

/** Holds no buttons, because the gallery's gesture layer covers it. */
export function ViewerPage({ attachment, download, area }: ViewerPageProps) {
  const { t } = useTranslation();
  const { uri } = useAttachmentFile(attachment);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (uri && !isPdf(attachment) && !isUnreadable) {
    return (
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={attachment.fileName}
        contentFit="contain"
        cachePolicy="none"
        // Zooming needs every pixel.
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setIsUnreadable(true)}
        style={aspectRatio ? fitContainer(aspectRatio, area) : area}
      />
    );
  }
  return (
    <View style={{ width: area.width }}>
      {!uri && <DownloadStatus {...download} />}
      {uri && isUnreadable && (
        <EmptyState icon={ImageOff} title={t('attachments.unreadableImage')} />
      )}
      {uri && !isUnreadable && (
        <EmptyState
          icon={FileText}
          tone="primary"
          title={attachment.fileName}
          message={t('attachments.pdfHint')}
        />
      )}
    </View>
  );
}

function DownloadStatus({ fraction, failure }: DownloadState) {
  const { t } = useTranslation();
  if (failure) {
    return (
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        tone={failure === 'failed' ? 'error' : 'warning'}
        title={t(`attachments.unavailable.${failure}`)}
        message={t(`attachments.unavailableHint.${failure}`)}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudDownload}
      tone="primary"
      title={t('attachments.downloading', { percent: Math.floor(fraction * 100) })}
    >
      <View style={styles.progress}>
        <ProgressBar animatedValue={fraction} style={styles.progress} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: 200, height: 6, borderRadius: RADIUS.pill },
});
