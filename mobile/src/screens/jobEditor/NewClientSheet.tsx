import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { useClientForm } from '../clients/useClientForm';

interface NewClientSheetProps {
  initialName: string;
  onCreated: (clientId: string) => void;
  onClose: () => void;
}

export function NewClientSheet({ initialName, onCreated, onClose }: NewClientSheetProps) {
  const { t } = useTranslation();
  const { form, nameHint, submission } = useClientForm({ initialName });

  function handleSaved(clientId: string) {
    onCreated(clientId);
    onClose();
  }

  return (
    <Sheet title={t('clients.new')} onClose={onClose} hasUnsavedChanges={form.formState.isDirty}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('clients.name')}
        hint={nameHint}
        autoCapitalize="words"
        autoFocus={initialName === ''}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('clients.phone')}
        hint={t('clients.billingLater')}
        inputMode="tel"
      />
      <ActionButton
        icon={Check}
        label={t('clients.add')}
        isLoading={submission.isRunning}
        onPress={() => submission.run(handleSaved)}
      />
    </Sheet>
  );
}
