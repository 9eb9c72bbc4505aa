import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { Typography } from '../../components/Typography';
import { createAccountFormSchema, signInFormSchema } from '../../forms/accountForms';
import { useSessionManager } from '../../hooks/useSessionManager';
import { SPACING, useColors } from '../../theme';
import { EmailField, PasswordField } from './CredentialFields';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';
import { Wordmark } from './Wordmark';

/** Keeps the submit button above the keyboard while the password is typed. */
const SUBMIT_BUTTON_CLEARANCE = 120;

export function SignInScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sessionManager = useSessionManager();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { form, submission } = useAccountForm(
    isNewAccount ? createAccountFormSchema : signInFormSchema,
    { email: '', password: '' },
    (credentials) =>
      isNewAccount ? sessionManager.createAccount(credentials) : sessionManager.signIn(credentials),
  );

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.secondaryContainer, paddingTop: insets.top },
      ]}
    >
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Wordmark />
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <Typography role="heading" variant="headlineSmall" color="primary">
            {t(isNewAccount ? 'account.createTitle' : 'account.signInTitle')}
          </Typography>
          {isNewAccount && (
            <Typography color="onSurfaceVariant">{t('account.createIntro')}</Typography>
          )}
          <EmailField
            control={form.control}
            name="email"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            isNew={isNewAccount}
            onSubmitEditing={submission.submitForm}
          />
          <SubmitButton
            label={t(isNewAccount ? 'account.create' : 'account.signIn')}
            submission={submission}
          />
          {isNewAccount && (
            <Typography variant="bodySmall" color="onSurfaceVariant" style={styles.trialTerms}>
              {t('pro.trialTerms')}
            </Typography>
          )}
          <ActionButton
            variant="tonal"
            label={t(isNewAccount ? 'account.switchToSignIn' : 'account.switchToCreate')}
            onPress={() => {
              submission.clearErrors();
              setIsNewAccount(!isNewAccount);
            }}
          />
          {!isNewAccount && (
            <ActionButton
              variant="text"
              label={t('account.forgotPassword')}
              onPress={() => setIsResetOpen(true)}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
      {isResetOpen && (
        <ResetPasswordSheet
          initialEmail={form.getValues('email')}
          onClose={() => setIsResetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  trialTerms: { textAlign: 'center' },
  panel: {
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
  },
});
