import { Stack, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconAction } from '../../components/IconAction';
import { Screen } from '../../components/Screen';
import type { AttachmentContent } from '../../services/jobs/jobContent';
import { SPACING } from '../../theme';
import type { EditorSectionProps } from '../jobEditor/sectionProps';
import { NotFoundScreen } from '../root/NotFoundScreen';
import { MeasuredArea } from './MeasuredArea';
import { MediaRoute } from './MediaRoute';
import { INITIAL_DOWNLOAD_STATE } from './useDownload';
import { useViewer } from './useViewer';
import { ViewerActions } from './ViewerActions';
import { ViewerBar } from './ViewerBar';
import { ViewerPage } from './ViewerPage';

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function ViewerScreen() {
  return <MediaRoute>{(editor) => <RequestedAttachment {...editor} />}</MediaRoute>;
}

function RequestedAttachment(editor: EditorSectionProps) {
  const { attachmentId } = useLocalSearchParams();
  const [attachment] = useState(() =>
    editor.form.getValues('attachments').find(({ id }) => id === attachmentId),
  );
  return attachment ? <Viewer {...editor} initialAttachment={attachment} /> : <NotFoundScreen />;
}

function Viewer({
  form,
  isReadOnly,
  initialAttachment,
}: EditorSectionProps & { initialAttachment: AttachmentContent }) {
  const { t } = useTranslation();
  const viewer = useViewer(form, initialAttachment);
  const { items, index, download } = viewer;
  const galleryRef = useRef<GalleryRefType>(null);

  // The last attachment was deleted, and the screen is closing.
  if (items.length === 0) return <Screen title={t('attachments.title')}>{null}</Screen>;
  return (
    <Screen
      title={t('attachments.position', { position: index + 1, total: items.length })}
      actions={
        !isReadOnly && (
          <IconAction icon={Trash} label={t('common.delete')} onPress={viewer.deleteAttachment} />
        )
      }
    >
      {/* On iOS 26 a swipe to the previous attachment would otherwise close the screen. */}
      <Stack.Screen options={SCREEN_OPTIONS} />
      <MeasuredArea>
        {(area) => (
          <>
            <Gallery
              // The gallery does not adjust its position and zoom when an item is removed.
              key={items.length}
              ref={galleryRef}
              data={items}
              keyExtractor={({ id }) => id}
              initialIndex={index}
              onIndexChange={viewer.selectIndex}
              windowSize={3}
              maxScale={4}
              gap={SPACING.lg}
              tapOnEdgeToItem={false}
              renderItem={(item, itemIndex) => (
                <ViewerPage
                  attachment={item}
                  download={itemIndex === index ? download.state : INITIAL_DOWNLOAD_STATE}
                  area={area}
                />
              )}
            />
            <View style={styles.actions}>
              <ViewerActions viewer={viewer} />
            </View>
          </>
        )}
      </MeasuredArea>
      <ViewerBar
        viewer={viewer}
        onNavigate={(newIndex) => galleryRef.current?.setIndex(newIndex)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', bottom: SPACING.xl, alignSelf: 'center', gap: SPACING.sm },
});
