import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { showErrorToast } from '../../components/Toasts';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { isChangeBlocked, type PendingChange } from '../../services/sync/pendingChanges';
import { describePendingChange } from './describePendingChange';

const ICONS: Record<PendingChange['entity'], LucideIcon> = {
  job: Wrench,
  client: User,
  priceListItem: Tags,
  attachment: Paperclip,
  summary: FileText,
  settings: Settings,
};

export function PendingChangeRow({ change }: { change: PendingChange }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { database, attachments } = useAccount();
  const { title, details } = describePendingChange(change, database.getTables(), t, formatters);
  const { rejectionMessage, hasFailedUpload } = change;
  return (
    <ListRow
      leading={
        <Avatar icon={ICONS[change.entity]} tone={isChangeBlocked(change) ? 'error' : 'primary'} />
      }
      title={title || t(`cloud.entity.${change.entity}`)}
      subtitle={
        <>
          <Typography color="onSurfaceVariant" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </Typography>
          {rejectionMessage !== undefined && (
            <Typography color="error">
              {t('cloud.rejected', { message: rejectionMessage })}
            </Typography>
          )}
          {hasFailedUpload && <Typography color="error">{t('cloud.uploadFailed')}</Typography>}
        </>
      }
      trailing={
        hasFailedUpload && (
          <Pill
            label={t('common.retry')}
            tone="error"
            onPress={() => void attachments.retryUpload(change.recordId).catch(showErrorToast)}
          />
        )
      }
    />
  );
}
