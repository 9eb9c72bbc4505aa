import { MIN_PASSWORD_LENGTH } from '@mastrino/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../components/FormTextField';
import { IconAction } from '../../components/IconAction';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
>;

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: CredentialFieldProps<Values, Output> & { isNew?: boolean; label?: string }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      suffix={
        <IconAction
          icon={isRevealed ? EyeOff : Eye}
          color="onSurfaceVariant"
          label={t(isRevealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
