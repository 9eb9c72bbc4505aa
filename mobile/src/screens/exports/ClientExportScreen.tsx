import { sumJobTotals } from '@mastrino/core';
import { useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ClientHeading } from '../../components/ClientHeading';
import { EmptyState } from '../../components/EmptyState';
import { JobRow } from '../../components/JobRow';
import { MonthRangeFields } from '../../components/MonthRangeFields';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TotalsFigures } from '../../components/TotalsFigures';
import { useFormatters } from '../../hooks/useFormatters';
import { DOCUMENT_FORMATS } from '../../services/exports/exportFormats';
import { SPACING } from '../../theme';
import { getYearOfMonth } from '../../utils/calendar';
import { NotFoundScreen } from '../root/NotFoundScreen';
import { ExportBar } from './ExportBar';
import { ExportNotices } from './ExportNotices';
import { ExportProgressDialog } from './ExportProgressDialog';
import { FORMAT_ICONS } from './formatIcons';
import { useClientExport } from './useClientExport';
import { useJobCountsText } from './useJobCountsText';

export function ClientExportScreen() {
  const { t } = useTranslation();
  const { formatShortMonthAndYear } = useFormatters();
  const describeJobCounts = useJobCountsText();
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const clientExport = useClientExport(clientId);
  const { client, jobs, latestMonth, startExport } = clientExport;
  if (!client) return <NotFoundScreen />;

  return (
    <Screen title={t('clients.export')}>
      <SectionedList
        sections={clientExport.sections}
        renderItem={(job) => <JobRow job={job} />}
        header={
          <>
            <Card>
              <ClientHeading name={client.name} subtitle={describeJobCounts(jobs)} />
              <TotalsFigures totals={sumJobTotals(jobs)} testID="export-total" />
            </Card>
            <SegmentedControl
              options={[
                { value: 'month', label: formatShortMonthAndYear(latestMonth) },
                { value: 'year', label: getYearOfMonth(latestMonth) },
                { value: 'all', label: t('exports.allJobs') },
              ]}
              value={clientExport.preset}
              onChange={clientExport.selectPreset}
            />
            <MonthRangeFields range={clientExport.range} onChange={clientExport.selectRange} />
            <ExportNotices />
          </>
        }
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title={t('exports.emptyRange')}
            message={t('exports.emptyRangeHint')}
          />
        }
      />
      {jobs.length > 0 && (
        <ExportBar hint={t('exports.clientPackageHint')} onExportZip={() => startExport('zip')}>
          <View style={styles.actions}>
            {DOCUMENT_FORMATS.map((format) => (
              <ActionButton
                key={format}
                variant="tonal"
                icon={FORMAT_ICONS[format]}
                label={t(`exports.${format}Only`)}
                onPress={() => startExport(format)}
                style={styles.action}
              />
            ))}
          </View>
        </ExportBar>
      )}
      <ExportProgressDialog activeExport={clientExport.activeExport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
