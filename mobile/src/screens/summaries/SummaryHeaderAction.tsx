import type { Summary } from '@mastrino/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useSummaryActions } from './useSummaryActions';

export function SummaryHeaderAction({ summary: { id, status } }: { summary: Summary }) {
  const { t } = useTranslation();
  const { changeJobs, deleteSummary, reopenSummary } = useSummaryActions();
  return status === 'archived' ? (
    <ActionButton
      variant="text"
      icon={RotateCcw}
      label={t('common.reopen')}
      onPress={() => reopenSummary(id)}
    />
  ) : (
    <OverflowMenu
      title={t('summaries.menuTitle')}
      items={[
        { icon: ListChecks, label: t('summaries.changeJobs'), onPress: () => changeJobs(id) },
        {
          icon: Trash,
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteSummary(id),
        },
      ]}
    />
  );
}
