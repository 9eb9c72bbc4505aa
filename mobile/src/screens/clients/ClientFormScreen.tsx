import { useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillingFields } from '../../components/BillingFields';
import { FormTextField } from '../../components/FormTextField';
import { SaveFormScreen } from '../../components/SaveFormScreen';
import { useClientForm } from './useClientForm';

export function ClientFormScreen() {
  const { t } = useTranslation();
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const { form, nameHint, submission } = useClientForm({ clientId });

  return (
    <SaveFormScreen
      title={t(clientId ? 'clients.edit' : 'clients.new')}
      hasUnsavedChanges={form.formState.isDirty}
      submission={submission}
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('clients.name')}
          hint={nameHint}
          autoCapitalize="words"
          autoFocus={!clientId}
        />
        <BillingFields />
        <FormTextField
          control={form.control}
          name="notes"
          label={t('common.notes')}
          hint={t('common.privateHint')}
          multiline
        />
      </FormProvider>
    </SaveFormScreen>
  );
}
