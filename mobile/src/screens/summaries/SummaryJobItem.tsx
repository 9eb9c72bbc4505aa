import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AmountRow } from '../../components/AmountRow';
import { JobRow } from '../../components/JobRow';
import { useFormatters } from '../../hooks/useFormatters';
import { describeQuantity } from '../../i18n/describeLines';
import { buildDocumentJob } from '../../services/documents/documentContent';
import { describeDiscount } from '../../services/documents/documentLocale';
import type { JobDetails } from '../../services/jobs/jobDetails';
import type { BillingConflict } from '../../services/summaries/billingConflicts';
import { SPACING } from '../../theme';
import { BillingConflictLabel } from './BillingConflictLabel';

/** The width of the day avatar and its gap, which aligns the lines with the job's title. */
const LINE_INDENT = 52;

interface SummaryJobItemProps {
  job: JobDetails;
  conflict: BillingConflict | undefined;
  hasDivider: boolean;
}

export function SummaryJobItem({ job, conflict, hasDivider }: SummaryJobItemProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatMoney, formatDeduction, formatDuration } = formatters;
  const content = buildDocumentJob(job);
  return (
    <>
      <JobRow job={job} />
      <View style={styles.lines}>
        {conflict && <BillingConflictLabel {...conflict} />}
        {content.labourLines.map((line, index) => (
          <AmountRow
            key={index}
            label={`${t('common.labour')} · ${formatDuration(line.minutes)}`}
            amount={formatMoney(line.amountCents)}
          />
        ))}
        {content.materialLines.map((line, index) => (
          <AmountRow
            key={index}
            label={`${line.name} · ${describeQuantity(line, formatters)}`}
            amount={formatMoney(line.amountCents)}
          />
        ))}
        {content.totals.discount > 0 && (
          <AmountRow
            color="tertiary"
            label={describeDiscount(content, { t, formatters })}
            amount={formatDeduction(content.totals.discount)}
          />
        )}
      </View>
      {hasDivider && <Divider bold />}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingLeft: LINE_INDENT, paddingBottom: SPACING.md },
});
