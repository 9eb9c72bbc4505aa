import {
  hasValidTaxCodeCheckDigit,
  hasValidVatCheckDigit,
  parseTaxCode,
  parseVatNumber,
} from '@mastrino/core';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BillingFormValues } from '../forms/billingForm';
import { FormTextField } from './FormTextField';
import { SectionHeader } from './SectionHeader';

const IDENTIFIER_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

/** The fields, after the name, that a client and the user's own business share. */
export function BillingFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<BillingFormValues>();
  const vatNumber = parseVatNumber(useWatch({ control, name: 'vatNumber' }));
  const taxCode = parseTaxCode(useWatch({ control, name: 'taxCode' }));
  const hasInvalidVatCheckDigit = vatNumber.ok && !hasValidVatCheckDigit(vatNumber.value);
  const hasInvalidTaxCodeCheckDigit = taxCode.ok && !hasValidTaxCodeCheckDigit(taxCode.value);

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('clients.address')}
        autoCapitalize="words"
        multiline
      />
      <FormTextField control={control} name="phone" label={t('clients.phone')} inputMode="tel" />
      <SectionHeader title={t('clients.billingDetails')} />
      <FormTextField
        control={control}
        name="vatNumber"
        label={t('clients.vatNumber')}
        hint={hasInvalidVatCheckDigit ? t('clients.checkDigitHint') : undefined}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="taxCode"
        label={t('clients.taxCode')}
        hint={hasInvalidTaxCodeCheckDigit ? t('clients.checkDigitHint') : undefined}
        {...IDENTIFIER_PROPS}
      />
      <FormTextField
        control={control}
        name="recipientCode"
        label={t('clients.recipientCode')}
        {...IDENTIFIER_PROPS}
      />
      <FormTextField
        control={control}
        name="certifiedEmail"
        label={t('clients.certifiedEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
