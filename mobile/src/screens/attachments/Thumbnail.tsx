import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { isPdf } from '../../services/attachments/fileTypes';
import type { AttachmentContent } from '../../services/jobs/jobContent';
import { COMPACT_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET, useColors } from '../../theme';
import { useAttachmentFile } from './useAttachmentFile';

const BADGE_SIZE = 26;
const ZERO_WIDTH_SPACE = '\u200B';

interface ThumbnailProps {
  attachment: AttachmentContent;
  onPress: () => void;
}

function allowBreakBeforeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, (extension) => ZERO_WIDTH_SPACE + extension);
}

export function Thumbnail({ attachment, onPress }: ThumbnailProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, uri, retryUpload } = useAttachmentFile(attachment);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { fileName } = attachment;
  const Icon = isPdf(attachment) ? FileText : ImageIcon;
  return (
    <View style={[styles.frame, { backgroundColor: colors.secondaryContainer }]}>
      <Touchable
        aria-label={`${fileName}, ${t(`attachments.status.${status}`)}`}
        onPress={onPress}
        style={styles.preview}
      >
        {uri && !isPdf(attachment) && !isUnreadable ? (
          <Image
            source={{ uri }}
            cachePolicy="none"
            // Otherwise iOS decodes each of up to 30 images at its full size of about 20 MB.
            enforceEarlyResizing
            onError={() => setIsUnreadable(true)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <>
            <Icon size={22} color={colors.onSecondaryContainer} />
            <Typography
              variant="labelSmall"
              color="onSecondaryContainer"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.name}
            >
              {allowBreakBeforeExtension(fileName)}
            </Typography>
          </>
        )}
        <View style={styles.badge}>
          {status === 'remote' && <Avatar icon={CloudDownload} size={BADGE_SIZE} />}
          {status === 'uploadPending' && (
            <Avatar icon={CloudUpload} tone="warning" size={BADGE_SIZE} />
          )}
        </View>
      </Touchable>
      {status === 'uploadFailed' && (
        <Touchable
          aria-label={t('attachments.retryUploadNamed', { name: fileName })}
          onPress={() => retryUpload()}
          style={[styles.retry, { backgroundColor: colors.errorContainer }]}
        >
          <Typography variant="labelSmall" color="onErrorContainer" isCompact>
            {t('attachments.failed')}
          </Typography>
          <View style={styles.retryAction}>
            <RotateCw size={14} color={colors.onErrorContainer} />
            <Typography variant="labelMedium" weight="bold" color="onErrorContainer" isCompact>
              {t('common.retry')}
            </Typography>
          </View>
        </Touchable>
      )}
      <View
        style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.outlineVariant }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.field, overflow: 'hidden' },
  // Sets a white page apart from the screen.
  outline: { borderRadius: RADIUS.field, borderWidth: 1, pointerEvents: 'none' },
  preview: { aspectRatio: 1, justifyContent: 'space-between', padding: SPACING.sm },
  name: { lineHeight: 13 },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  retry: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  retryAction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
