import { useTranslation } from 'react-i18next';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { BillingConflict } from '../../services/summaries/billingConflicts';

export function BillingConflictLabel({ kind, sentAt }: BillingConflict) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();

  function describeConflict(): string {
    if (kind === 'inOpenSummary') return t('summaries.conflict.inOpenSummary');
    return sentAt === undefined
      ? t('summaries.conflict.sent')
      : t('summaries.conflict.sentOn', { date: formatShortDate(sentAt) });
  }

  return (
    <Typography color="tertiary" weight="medium">
      {describeConflict()}
    </Typography>
  );
}
