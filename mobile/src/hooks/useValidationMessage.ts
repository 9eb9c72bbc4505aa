import {
  LIMITS,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '@mastrino/core';
import { useTranslation } from 'react-i18next';
import type { ValidationCode } from '../forms/fields';

const LIMIT_VALUES = {
  ...LIMITS,
  amount: LIMITS.amountCents / 100,
  rate: LIMITS.rateCents / 100,
  minPasswordLength: MIN_PASSWORD_LENGTH,
  maxPasswordLength: MAX_PASSWORD_LENGTH,
  resetCodeLength: RESET_CODE_LENGTH,
};

/** Form schemas report a `ValidationCode` as their message. The returned function translates it. */
export function useValidationMessage() {
  const { t } = useTranslation();
  return (code: string | undefined) =>
    code === undefined ? undefined : t(`validation.${code as ValidationCode}`, LIMIT_VALUES);
}
