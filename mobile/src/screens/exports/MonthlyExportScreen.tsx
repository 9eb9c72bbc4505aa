import { recordSchemas, sumJobTotals } from '@mastrino/core';
import { useLocalSearchParams } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { MonthSelector } from '../../components/MonthSelector';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { TotalsFigures } from '../../components/TotalsFigures';
import { useFormatters } from '../../hooks/useFormatters';
import { getCurrentMonth } from '../../utils/calendar';
import { ExportBar } from './ExportBar';
import { ExportNotices } from './ExportNotices';
import { ExportProgressDialog } from './ExportProgressDialog';
import { useJobCountsText } from './useJobCountsText';
import { useMonthlyExport } from './useMonthlyExport';

const monthParameterSchema = recordSchemas.job.shape.month.catch(getCurrentMonth);

export function MonthlyExportScreen() {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatters();
  const describeJobCounts = useJobCountsText();
  const initialMonth = monthParameterSchema.parse(useLocalSearchParams().month);
  const { month, setMonth, clients, activeExport, startExport } = useMonthlyExport(initialMonth);
  const jobs = clients.flatMap((client) => client.jobs);

  return (
    <Screen title={t('home.monthlyExport')}>
      <SectionedList
        sections={[{ id: month, title: t('exports.clientDirectories'), items: clients }]}
        renderItem={(client) => (
          <ListRow
            leading={<Avatar icon={Folder} tone="neutral" />}
            title={client.name || t('common.client')}
            subtitle={describeJobCounts(client.jobs)}
            trailing={formatMoney(sumJobTotals(client.jobs).total)}
          />
        )}
        header={
          <>
            <MonthSelector month={month} onChange={setMonth} />
            {jobs.length > 0 && (
              <Card>
                <TotalsFigures
                  totals={sumJobTotals(jobs)}
                  caption={`${t('exports.clientCount', { count: clients.length })} · ${describeJobCounts(jobs)}`}
                />
              </Card>
            )}
            <ExportNotices />
          </>
        }
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title={t('exports.emptyMonth', { month: formatMonth(month) })}
            message={t('exports.emptyMonthHint')}
          />
        }
      />
      {jobs.length > 0 && (
        <ExportBar hint={t('exports.monthlyPackageHint')} onExportZip={startExport} />
      )}
      <ExportProgressDialog activeExport={activeExport} />
    </Screen>
  );
}
