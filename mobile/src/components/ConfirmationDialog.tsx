import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { settleConfirmation, useConfirmationStore } from '../stores/confirmationStore';
import { COMPACT_FONT_SCALE, SPACING, useColors } from '../theme';
import { ActionButton } from './ActionButton';
import { Typography } from './Typography';

const MAX_HEIGHT_RATIO = 0.8;

/** Rendered once, at the root. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const colors = useColors();
  // Not a percentage: on iOS, Paper applies it to an inner view whose parent is as high as the content.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const request = useConfirmationStore((state) => state.request);
  // Signing out unmounts the dialog, which must cancel a pending request.
  useEffect(() => () => settleConfirmation(false), []);
  if (!request) return null;
  return (
    <Portal>
      <Dialog
        visible
        dismissable={request.isDismissable}
        onDismiss={() => settleConfirmation(false)}
        testID="confirmation"
        style={{ maxHeight, backgroundColor: colors.overlay }}
      >
        <Dialog.Title
          numberOfLines={4}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {request.title}
        </Dialog.Title>
        <ScrollView contentContainerStyle={styles.message}>
          <Typography variant="bodyLarge" color="onSurfaceVariant">
            {request.message}
          </Typography>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <ActionButton
            variant="text"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => settleConfirmation(false)}
          />
          <ActionButton
            label={request.confirmLabel}
            isDestructive={request.isDestructive}
            onPress={() => settleConfirmation(true)}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28 },
  message: { paddingHorizontal: SPACING.xl },
  actions: { flexWrap: 'wrap', rowGap: SPACING.sm, paddingTop: SPACING.xl },
});
