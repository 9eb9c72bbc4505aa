import { sumJobTotals } from '@mastrino/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ClientHeading } from '../../components/ClientHeading';
import { TotalsFigures } from '../../components/TotalsFigures';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { useClientName } from '../../hooks/useTables';
import type { SummaryDetails } from '../../services/summaries/summaryDetails';
import { RADIUS, SPACING, TONES, useColors } from '../../theme';
import { describeCoverage } from './describeCoverage';

export function SummaryCard({ details: { summary, snapshot } }: { details: SummaryDetails }) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const clientName = useClientName(summary.clientId);
  const totals = sumJobTotals(snapshot.jobs);
  const isArchived = summary.status === 'archived';
  const { background, foreground } = TONES[isArchived ? 'primary' : 'neutral'];

  return (
    <Card>
      <ClientHeading
        name={clientName ?? t('common.client')}
        subtitle={describeCoverage(snapshot, t, formatters)}
      >
        <View style={[styles.status, { backgroundColor: colors[background] }]}>
          <Typography variant="labelMedium" color={foreground} isCompact testID="summary-status">
            {t(`summaries.status.${summary.status}`)}
          </Typography>
        </View>
      </ClientHeading>
      {isArchived && totals.total !== summary.grandTotalCents ? (
        // Only the total is frozen, and the current breakdown no longer adds up to it.
        <View>
          <Typography color="onSurfaceVariant">{t('summaries.sentTotal')}</Typography>
          <Typography variant="displaySmall" isCompact testID="summary-total">
            {formatters.formatMoney(summary.grandTotalCents)}
          </Typography>
        </View>
      ) : (
        <TotalsFigures totals={totals} testID="summary-total" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.sm, paddingVertical: 6, borderRadius: RADIUS.pill },
});
