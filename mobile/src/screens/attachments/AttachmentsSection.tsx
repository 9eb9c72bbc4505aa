import { LIMITS } from '@mastrino/core';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import type { EditorSectionProps } from '../jobEditor/sectionProps';
import { ActionTile, TileRow } from './ActionTile';
import { describeRejections } from './describeRejections';
import { ImportDialog } from './ImportDialog';
import { Thumbnail } from './Thumbnail';
import { useAttachmentsSection } from './useAttachmentsSection';

const SOURCES = [
  ['photo', Camera],
  ['scan', ScanLine],
  ['library', Images],
  ['file', Paperclip],
] as const;

export function AttachmentsSection(editor: EditorSectionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const section = useAttachmentsSection(editor);
  const { items, isFull, rejections } = section;
  const { isReadOnly } = editor;
  const maxCount = LIMITS.attachmentsPerJob;

  if (isReadOnly && items.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('attachments.title')}>
        <Typography color="onSurfaceVariant">
          {items.length > 0 &&
            t('attachments.position', { position: items.length, total: maxCount })}
        </Typography>
      </SectionHeader>
      <View style={styles.content}>
        {items.length > 0 && (
          <View style={styles.grid}>
            {items.map((item) => (
              <View key={item.id} style={styles.cell}>
                <Thumbnail attachment={item} onPress={() => section.openViewer(item.id)} />
              </View>
            ))}
          </View>
        )}
        {describeRejections(rejections, t, formatters).map((message) => (
          <Notice key={message} tone="error" message={message} />
        ))}
        {section.isCameraDenied && (
          <Notice
            tone="warning"
            icon={CameraOff}
            message={t('attachments.camera.denied')}
            action={{ label: t('attachments.camera.openSettings'), onPress: section.openSettings }}
          />
        )}
        {!isReadOnly && isFull && rejections.length === 0 && (
          <Notice message={t('attachments.limitReached', { maxCount })} />
        )}
        {!isReadOnly && !isFull && (
          <TileRow>
            {SOURCES.map(([source, icon]) => (
              <ActionTile
                key={source}
                icon={icon}
                label={t(`attachments.source.${source}`)}
                accessibilityLabel={t(`attachments.sourceAction.${source}`)}
                onPress={() => section.addFromSource(source)}
              />
            ))}
          </TileRow>
        )}
      </View>
      {section.progressMessage !== undefined && <ImportDialog message={section.progressMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.xs },
  content: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
});
