import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillingFields } from '../../components/BillingFields';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { SaveFormScreen } from '../../components/SaveFormScreen';
import { billingFormSchema, createBillingFormValues } from '../../forms/billingForm';
import { useSettingsForm } from './useSettingsForm';

export function BusinessDetailsScreen() {
  const { t } = useTranslation();
  const { form, submission } = useSettingsForm(billingFormSchema, createBillingFormValues);

  return (
    <SaveFormScreen
      title={t('settings.business')}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
    >
      <Notice message={t('settings.businessNotice')} />
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('settings.businessName')}
          autoCapitalize="words"
        />
        <BillingFields />
      </FormProvider>
    </SaveFormScreen>
  );
}
