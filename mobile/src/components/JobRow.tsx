import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { useClientName, useTables } from '../hooks/useTables';
import { getJobTitle } from '../i18n/getJobTitle';
import type { LocalJob } from '../stores/recordStore';
import { groupAttachmentsByJob } from '../stores/selectors';
import { SPACING, useColors } from '../theme';
import { DayAvatar } from './DayAvatar';
import { ListRow } from './ListRow';
import { Typography } from './Typography';

interface JobRowProps {
  job: LocalJob;
  /** For lists that are not grouped by client. */
  showsClient?: boolean;
}

/** A job in a list whose heading gives the month. Opens the job when pressed. */
export const JobRow = memo(function JobRow({ job, showsClient }: JobRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMoney, formatWeekday, formatDuration } = useFormatters();
  const clientName = useClientName(job.clientId);
  const attachmentCount = useTables(
    (tables) => groupAttachmentsByJob(tables.attachment).get(job.id)?.length,
  );
  const details = [
    showsClient ? clientName : formatWeekday(job.date),
    job.labourMinutes > 0 && formatDuration(job.labourMinutes),
  ];

  return (
    <ListRow
      leading={<DayAvatar date={job.date} />}
      title={getJobTitle(job, t)}
      trailing={formatMoney(job.totals.total)}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
      subtitle={
        <View style={styles.subtitle}>
          <Typography color="onSurfaceVariant" numberOfLines={2} style={styles.details}>
            {details.filter(Boolean).join(' · ')}
            {job.status !== 'open' && (
              <>
                {' · '}
                <Typography
                  weight="medium"
                  color={job.status === 'completed' ? 'primary' : 'onSurfaceVariant'}
                >
                  {t(`common.jobStatus.${job.status}`)}
                </Typography>
              </>
            )}
          </Typography>
          {attachmentCount !== undefined && (
            <View
              aria-label={t('common.attachmentCount', { count: attachmentCount })}
              style={styles.attachments}
            >
              <Paperclip size={14} color={colors.onSurfaceVariant} />
              <Typography color="onSurfaceVariant">{attachmentCount}</Typography>
            </View>
          )}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  details: { flexShrink: 1 },
  attachments: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
