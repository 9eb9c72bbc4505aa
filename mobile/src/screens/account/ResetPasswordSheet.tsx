import { RESET_CODE_LIFETIME_MINUTES } from '@mastrino/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toasts';
import { Typography } from '../../components/Typography';
import { emailFormSchema, newPasswordFormSchema } from '../../forms/accountForms';
import { useSessionManager } from '../../hooks/useSessionManager';
import { selectLanguage } from '../../i18n/languages';
import { EmailField, PasswordField } from './CredentialFields';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';

export function ResetPasswordSheet({
  initialEmail,
  onClose,
}: {
  initialEmail: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setProgress] = useState({ email: initialEmail, isCodeSent: false });
  return (
    // Starting again sends a new code, which invalidates the one in the user's inbox.
    <Sheet title={t('account.resetTitle')} hasUnsavedChanges={isCodeSent} onClose={onClose}>
      {isCodeSent ? (
        <NewPasswordStep
          email={email}
          onRestart={() => setProgress({ email, isCodeSent: false })}
          onDone={onClose}
        />
      ) : (
        <RequestCodeStep
          email={email}
          onSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
        />
      )}
    </Sheet>
  );
}

function RequestCodeStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t, i18n } = useTranslation();
  const sessionManager = useSessionManager();
  const { form, submission } = useAccountForm(emailFormSchema, { email }, async (values) => {
    await sessionManager.requestResetCode({ ...values, language: selectLanguage([i18n.language]) });
    onSent(values.email);
  });
  return (
    <>
      <Typography color="onSurfaceVariant">{t('account.resetIntro')}</Typography>
      <EmailField control={form.control} name="email" onSubmitEditing={submission.submitForm} />
      <SubmitButton label={t('account.sendCode')} submission={submission} />
    </>
  );
}

function NewPasswordStep({
  email,
  onRestart,
  onDone,
}: {
  email: string;
  onRestart: () => void;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { form, submission } = useAccountForm(
    newPasswordFormSchema,
    { code: '', password: '' },
    async (values) => {
      await sessionManager.resetPassword({ ...values, email });
      showToast(t('account.passwordChanged'));
      onDone();
    },
  );
  return (
    <>
      <Typography color="onSurfaceVariant">
        {t('account.codeSent', { email, minutes: RESET_CODE_LIFETIME_MINUTES })}
      </Typography>
      <FormTextField
        control={form.control}
        name="code"
        label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        isNew
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('account.changePassword')} submission={submission} />
      <ActionButton variant="text" label={t('account.requestAnotherCode')} onPress={onRestart} />
    </>
  );
}
