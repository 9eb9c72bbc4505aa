import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../hooks/useGoBack';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { ActionButton } from './ActionButton';
import { FormScreen } from './FormScreen';
import type { ScreenProps } from './Screen';

interface SaveFormScreenProps extends ScreenProps {
  hasUnsavedChanges: boolean;
  submission: { isRunning: boolean; run: (onSaved: () => void) => void };
}

/** A `FormScreen` that closes after Save, and asks before it is left with unsaved changes. */
export function SaveFormScreen({
  hasUnsavedChanges,
  submission,
  ...screenProps
}: SaveFormScreenProps) {
  const { t } = useTranslation();
  const allowLeaving = useUnsavedChangesGuard(hasUnsavedChanges);
  const goBack = useGoBack();

  function leaveScreen() {
    allowLeaving();
    goBack();
  }

  return (
    <FormScreen
      {...screenProps}
      footer={
        <ActionButton
          icon={Check}
          label={t('common.save')}
          isLoading={submission.isRunning}
          onPress={() => submission.run(leaveScreen)}
        />
      }
    />
  );
}
