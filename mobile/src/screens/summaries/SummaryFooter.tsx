import { sumJobTotals } from '@mastrino/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomBar } from '../../components/BottomBar';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { ExportFormat } from '../../services/exports/exportFormats';
import type { SummaryDetails } from '../../services/summaries/summaryDetails';
import { SPACING } from '../../theme';
import { FORMAT_ICONS } from '../exports/formatIcons';
import { useSummaryActions } from './useSummaryActions';

interface SummaryFooterProps {
  details: SummaryDetails;
  onShare: (format: ExportFormat) => void;
}

export function SummaryFooter({ details, onShare }: SummaryFooterProps) {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatters();
  const { reopenSummary } = useSummaryActions();
  const { summary, snapshot } = details;

  if (details.isChangedSinceSent) {
    const { total } = sumJobTotals(snapshot.jobs);
    return (
      <BottomBar>
        <Typography color="onSurfaceVariant" style={styles.caption}>
          {total === summary.grandTotalCents
            ? t('summaries.changedContent')
            : t('summaries.changedTotal', { total: formatMoney(total) })}
        </Typography>
        <ActionButton
          icon={RotateCcw}
          label={t('common.reopen')}
          onPress={() => reopenSummary(summary.id)}
        />
      </BottomBar>
    );
  }
  if (snapshot.jobs.length === 0) return null;

  const getShareProps = (format: ExportFormat) => ({
    icon: FORMAT_ICONS[format],
    label: t(`summaries.share.${format}`),
    onPress: () => onShare(format),
  });
  return (
    <BottomBar>
      <ActionButton {...getShareProps('pdf')} />
      <View style={styles.row}>
        <ActionButton variant="tonal" style={styles.button} {...getShareProps('excel')} />
        <ActionButton variant="tonal" style={styles.button} {...getShareProps('zip')} />
      </View>
      <Typography variant="bodySmall" color="onSurfaceVariant" isCompact style={styles.caption}>
        {summary.status === 'open'
          ? t('summaries.archivesWhenSent')
          : t('summaries.sentOn', {
              date: formatShortDate(summary.lastSharedAt ?? summary.updatedAt),
            })}
      </Typography>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
  caption: { textAlign: 'center' },
});
