import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useTables } from '../../hooks/useTables';
import { describeDate } from '../../i18n/describeDate';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { getSyncCheckpoint } from '../../stores/selectors';
import { SPACING } from '../../theme';
import { getLocalDate } from '../../utils/calendar';
import { getSyncAppearance, getSyncDetail, getSyncHeadline } from './syncStatusAppearance';

export function SyncStatusCard({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { email } = useAccount().session;
  const lastSuccessAt = useTables(
    (tables) => getSyncCheckpoint(tables.syncCheckpoint).lastSuccessAt,
  );
  const lastSuccessText =
    lastSuccessAt === undefined
      ? t('cloud.never')
      : `${describeDate(getLocalDate(lastSuccessAt), t, formatters)}, ${formatters.formatTime(lastSuccessAt)}`;

  return (
    <Card>
      <View aria-live="polite" style={styles.status}>
        <Avatar {...getSyncAppearance(status)} size={88} />
        <Typography role="heading" variant="headlineSmall" style={styles.centered}>
          {getSyncHeadline(status, t)}
        </Typography>
        <Typography color="onSurfaceVariant" style={styles.centered}>
          {getSyncDetail(status, t)}
        </Typography>
      </View>
      <Divider bold />
      <DetailRow label={t('cloud.lastSynced')} value={lastSuccessText} />
      <DetailRow label={t('cloud.account')} value={email} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  centered: { textAlign: 'center' },
});
