import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, getInitials } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { useClientName } from '../../hooks/useTables';
import type { WorkOverview } from '../../services/summaries/summaryOverviews';
import { describeCoverage } from './describeCoverage';

/** Opens the summary or, for work that is in none, starts one. */
export function WorkOverviewRow({ overview }: { overview: WorkOverview }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clientId, summary, isChangedSinceSent } = overview;
  const clientName = useClientName(clientId) ?? t('common.client');
  const sentAt = summary?.lastSharedAt;

  return (
    <ListRow
      leading={<Avatar text={getInitials(clientName)} tone={summary ? 'primary' : 'neutral'} />}
      title={clientName}
      trailing={formatters.formatMoney(overview.totalCents)}
      onPress={() =>
        router.navigate(
          summary
            ? `/summaries/${summary.id}`
            : { pathname: '/summaries/new', params: { clientId } },
        )
      }
      subtitle={
        <>
          <Typography color="onSurfaceVariant">
            {describeCoverage(overview, t, formatters)}
          </Typography>
          {isChangedSinceSent && (
            <Typography color="tertiary" weight="medium">
              {t('summaries.changedSinceSent')}
            </Typography>
          )}
          {!isChangedSinceSent && sentAt !== undefined && (
            <Typography variant="bodySmall" color="onSurfaceVariant">
              {t('summaries.sentOn', { date: formatters.formatShortDate(sentAt) })}
            </Typography>
          )}
        </>
      }
    />
  );
}
