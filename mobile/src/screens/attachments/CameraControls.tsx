import Check from 'lucide-react-native/icons/check';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useGoBack } from '../../hooks/useGoBack';
import { RADIUS, SPACING, useColors } from '../../theme';
import { ActionTile, TileRow } from './ActionTile';
import type { CaptureController } from './useCapture';

export function ShutterControls({ capture }: { capture: CaptureController }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isTorchOn, isBusy } = capture;
  const isReady = capture.cameraState === 'ready';
  const shutterColor = isReady ? colors.onSurface : colors.outline;
  return (
    <>
      {capture.kind === 'scan' && (
        <Typography color="onSurfaceVariant" isCompact style={styles.hint}>
          {t('attachments.camera.scanHint')}
        </Typography>
      )}
      <View style={styles.row}>
        <View style={styles.side} />
        <Touchable
          aria-label={t('attachments.camera.shutter')}
          disabled={!isReady || isBusy}
          onPress={() => capture.takePicture()}
          style={[styles.shutterRing, { borderColor: shutterColor }]}
        >
          <View style={[styles.shutter, { backgroundColor: shutterColor }]}>
            {isBusy && <ActivityIndicator color={colors.surface} />}
          </View>
        </Touchable>
        <View style={styles.side}>
          <IconAction
            icon={isTorchOn ? Flashlight : FlashlightOff}
            label={t(isTorchOn ? 'attachments.camera.torchOff' : 'attachments.camera.torchOn')}
            isFilled={isTorchOn}
            isDisabled={!isReady}
            onPress={capture.toggleTorch}
          />
        </View>
      </View>
    </>
  );
}

export function ReviewControls({ capture }: { capture: CaptureController }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isBusy } = capture;
  return (
    <TileRow>
      <ActionTile
        icon={Undo2}
        label={t('attachments.camera.retake')}
        isDisabled={isBusy}
        onPress={capture.discardPicture}
      />
      <ActionTile
        icon={RotateCwSquare}
        label={t('attachments.camera.rotate')}
        isDisabled={isBusy}
        onPress={capture.rotatePicture}
      />
      <ActionTile
        icon={Plus}
        label={t(`attachments.camera.next.${capture.kind}`)}
        isDisabled={isBusy || !capture.canAddMore}
        onPress={capture.startNextPicture}
      />
      <ActionTile
        icon={Check}
        label={t('common.done')}
        isPrimary
        isDisabled={isBusy}
        onPress={goBack}
      />
    </TileRow>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  shutterRing: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.pill },
});
