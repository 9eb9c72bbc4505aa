import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { SPACING } from '../../theme';
import { ExportProgressDialog } from './ExportProgressDialog';
import { FORMAT_ICONS } from './formatIcons';
import { useClientExportAction } from './useClientExportAction';

/** One tap exports the package of all the client's jobs. The other button selects a range. */
export function ClientExportButtons({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { activeExport, startExport } = useClientExportAction(clientId);
  return (
    <View style={styles.row}>
      <ActionButton
        variant="tonal"
        icon={FORMAT_ICONS.zip}
        label={t('clients.export')}
        onPress={() => startExport('zip')}
        style={styles.button}
      />
      <ActionButton
        variant="text"
        label={t('exports.chooseMonths')}
        onPress={() => router.navigate(`/clients/${clientId}/export`)}
        style={styles.button}
      />
      <ExportProgressDialog activeExport={activeExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  button: { flexGrow: 1 },
});
