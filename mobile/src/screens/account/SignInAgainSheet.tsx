import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { passwordFormSchema } from '../../forms/accountForms';
import { useAccount } from '../../hooks/useAccount';
import { useSessionManager } from '../../hooks/useSessionManager';
import { PasswordField } from './CredentialFields';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';

/** Renews an expired session without closing the account. */
export function SignInAgainSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { email } = useAccount().session;
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { form, submission } = useAccountForm(
    passwordFormSchema,
    { password: '' },
    async ({ password }) => {
      await sessionManager.signIn({ email, password });
      onClose();
    },
  );

  if (isResetOpen) return <ResetPasswordSheet initialEmail={email} onClose={onClose} />;
  return (
    <Sheet title={t('account.signInAgain')} onClose={onClose}>
      <Typography color="onSurfaceVariant">{t('account.signInAgainIntro', { email })}</Typography>
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('account.signIn')} submission={submission} />
      <ActionButton
        variant="text"
        label={t('account.forgotPassword')}
        onPress={() => setIsResetOpen(true)}
      />
    </Sheet>
  );
}
