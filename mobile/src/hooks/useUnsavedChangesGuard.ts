import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../stores/confirmationStore';
import { useAsyncAction } from './useAsyncAction';

/**
 * Asks before the screen is left by any means while `hasUnsavedChanges`. Call the returned function
 * after saving, to leave without a confirmation.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void | Promise<void>,
) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  const discardConfirmation = useAsyncAction(async (leaveScreen: () => void) => {
    if (!(await confirmDiscard())) return;
    await onDiscard?.();
    leaveScreen();
  });

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) leaveScreen();
    else discardConfirmation.run(leaveScreen);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
