import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../theme';
import type { Submission } from './useAccountForm';

interface SubmitButtonProps {
  label: string;
  submission: Submission;
  isDestructive?: boolean;
}

export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {submission.failureMessage !== undefined && (
        <Notice tone="error" message={submission.failureMessage} />
      )}
      <ActionButton
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
        style={styles.button}
        {...buttonProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm } });
