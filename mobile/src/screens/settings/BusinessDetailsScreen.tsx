import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { billingFormSchema, createBillingFormValues } from '../../forms/billingForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { BillingFields } from '../clients/BillingFields';
import { useSettingsForm } from './useSettingsForm';

export function BusinessDetailsScreen() {
  const { t } = useTranslation();
  const { form, submit } = useSettingsForm(billingFormSchema, createBillingFormValues, leaveScreen);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function leaveScreen() {
    allowLeaving();
    router.back();
  }

  return (
    <FormScreen
      title={t('settings.business')}
      footer={
        <ActionButton
          icon={Check}
          label={t('common.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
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
    </FormScreen>
  );
}
