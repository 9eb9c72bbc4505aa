import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { BillingFields } from './BillingFields';
import { useClientForm } from './useClientForm';

export function ClientFormScreen() {
  const { t } = useTranslation();
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const { form, nameHint, submit } = useClientForm({ clientId, onSaved: leaveScreen });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function leaveScreen() {
    allowLeaving();
    router.back();
  }

  return (
    <FormScreen
      title={t(clientId ? 'clients.edit' : 'clients.new')}
      footer={
        <ActionButton
          icon={Check}
          label={t('common.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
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
    </FormScreen>
  );
}
