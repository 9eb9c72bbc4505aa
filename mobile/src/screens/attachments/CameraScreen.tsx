import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Size } from '../../adapters/attachments/imageCodec';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { JobForm } from '../../forms/jobForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { VIEWFINDER_ASPECT_RATIO } from '../../services/attachments/imageGeometry';
import { SPACING, useColors } from '../../theme';
import { ReviewControls, ShutterControls } from './CameraControls';
import { MeasuredArea } from './MeasuredArea';
import { MediaRoute } from './MediaRoute';
import { ScanFrame } from './ScanFrame';
import { useCapture, type CaptureController } from './useCapture';

/** Takes photos too: while the system's camera app is open, Android may kill this one. */
export function CameraScreen() {
  return <MediaRoute>{({ form }) => <CameraContent form={form} />}</MediaRoute>;
}

function CameraContent({ form }: { form: JobForm }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const kind = useLocalSearchParams().kind === 'photo' ? 'photo' : 'scan';
  const capture = useCapture(form, kind);
  const Controls = capture.picture ? ReviewControls : ShutterControls;
  return (
    <Screen title={t(`attachments.source.${kind}`)}>
      <MeasuredArea>{(area) => <CameraPicture capture={capture} area={area} />}</MeasuredArea>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        {capture.cameraState !== 'failed' && <Controls capture={capture} />}
      </View>
    </Screen>
  );
}

function CameraPicture({ capture, area }: { capture: CaptureController; area: Size }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { attachments } = useAccount();
  const { Viewfinder } = useAdapters().camera;
  const viewfinderSize = fitContainer(VIEWFINDER_ASPECT_RATIO, area);

  if (capture.cameraState === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="error"
        title={t('attachments.camera.unavailable')}
        message={t('attachments.camera.unavailableHint')}
      />
    );
  }
  // The camera keeps running behind the picture, so that a retake starts at once.
  return (
    <>
      <View style={[styles.viewfinder, viewfinderSize]}>
        <Viewfinder {...capture.viewfinderProps} />
        {capture.kind === 'scan' && <ScanFrame viewfinder={viewfinderSize} />}
      </View>
      {capture.picture && (
        <View style={[StyleSheet.absoluteFill, styles.review, { backgroundColor: colors.surface }]}>
          <Image
            source={{ uri: attachments.getFileUri(capture.picture) }}
            accessible
            accessibilityLabel={t('attachments.camera.picture')}
            contentFit="contain"
            cachePolicy="none"
            style={styles.picture}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { alignSelf: 'center', overflow: 'hidden' },
  review: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  picture: { flex: 1 },
  controls: {
    height: 132,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
