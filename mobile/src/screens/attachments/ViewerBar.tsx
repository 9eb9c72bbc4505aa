import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  text: { textAlign: 'center' },
});
