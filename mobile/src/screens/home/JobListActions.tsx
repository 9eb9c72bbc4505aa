import { router } from 'expo-router';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { useProGuard } from '../../hooks/useProGuard';
import { SPACING } from '../../theme';

export function JobListActions({ month }: { month: string }) {
  const { t } = useTranslation();
  const runWithPro = useProGuard();
  return (
    <View style={styles.row}>
      <View style={styles.action}>
        <Pill icon={Search} label={t('home.search')} onPress={() => router.navigate('/search')} />
      </View>
      <View style={styles.action}>
        <Pill
          icon={FolderArchive}
          label={t('home.monthlyExport')}
          onPress={() =>
            runWithPro(() => router.navigate({ pathname: '/monthly-export', params: { month } }))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginBottom: -SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
