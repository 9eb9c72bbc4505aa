import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { COMPACT_FONT_SCALE, SPACING, useColors } from '../theme';
import { ActionButton } from './ActionButton';
import { Typography } from './Typography';

const MAX_HEIGHT_RATIO = 0.8;

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** When false, Android's Back and a tap outside do not count as an answer. */
  isDismissable?: boolean;
}

interface ConfirmationState {
  request?: Confirmation & { resolve: (isConfirmed: boolean) => void };
}

const useConfirmationStore = create<ConfirmationState>(() => ({}));

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: undefined });
}

/** Asks a yes-or-no question. Dismissing the dialog, or replacing it with another, answers no. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleRequest(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...confirmation, resolve } }),
  );
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}

export function confirmDeletion(title: string, message: string): Promise<boolean> {
  return requestConfirmation({
    title,
    message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
}

export function useHasOpenDialog(): boolean {
  return useConfirmationStore((state) => state.request !== undefined);
}

/** Rendered once, at the root. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const colors = useColors();
  // Not a percentage: on iOS, Paper applies it to an inner view whose parent is as high as the content.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const request = useConfirmationStore((state) => state.request);
  // A question must not outlive the account that it was asked in.
  useEffect(() => () => settleRequest(false), []);
  if (!request) return null;
  return (
    <Portal>
      <Dialog
        visible
        dismissable={request.isDismissable}
        onDismiss={() => settleRequest(false)}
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
            onPress={() => settleRequest(false)}
          />
          <ActionButton
            label={request.confirmLabel}
            isDestructive={request.isDestructive}
            onPress={() => settleRequest(true)}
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
