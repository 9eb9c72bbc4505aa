import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../i18n';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** When false, Android's Back and a tap outside leave the dialog open. */
  isDismissable?: boolean;
}

interface ConfirmationState {
  request?: Confirmation & { resolve: (isConfirmed: boolean) => void };
}

export const useConfirmationStore = create<ConfirmationState>(() => ({}));

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: undefined });
}

/** Opens the dialog. Resolves with false if it is dismissed or replaced by another request. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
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
