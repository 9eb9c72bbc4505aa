import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DayAvatar } from '../../components/DayAvatar';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { useClientName } from '../../hooks/useTables';
import { getJobTitle } from '../../i18n/getJobTitle';
import type { LocalJob } from '../../stores/recordStore';

/** Shows fewer details than `JobRow`, to leave room for the menu button. */
export function ArchiveJobRow({ job }: { job: LocalJob }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const clientName = useClientName(job.clientId);
  return (
    <ListRow
      leading={<DayAvatar date={job.date} />}
      title={getJobTitle(job, t)}
      subtitle={
        <>
          <Typography color="onSurfaceVariant" numberOfLines={1}>
            {clientName}
          </Typography>
          {job.status === 'completed' && (
            <Typography color="primary" weight="medium">
              {t('common.jobStatus.completed')}
            </Typography>
          )}
        </>
      }
      trailing={formatMoney(job.totals.total)}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
}
