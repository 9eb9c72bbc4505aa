import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toasts';
import { passwordFormSchema } from '../../forms/accountForms';
import { useAccount } from '../../hooks/useAccount';
import { useSessionManager } from '../../hooks/useSessionManager';
import { PasswordField } from './CredentialFields';
import { SubmitButton } from './SubmitButton';
import { useAccountForm } from './useAccountForm';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const account = useAccount();
  const { form, submission } = useAccountForm(
    passwordFormSchema,
    { password: '' },
    async ({ password }) => {
      await sessionManager.deleteAccount(account, password);
      showToast(t('account.deleted'));
    },
  );
  return (
    <Sheet title={t('account.delete')} onClose={onClose}>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('account.deleteWarning', { email: account.session.email })}
      />
      <PasswordField control={form.control} name="password" />
      <SubmitButton label={t('account.deleteConfirm')} submission={submission} isDestructive />
    </Sheet>
  );
}
