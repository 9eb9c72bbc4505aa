import { sumJobTotals, type Job } from '@mastrino/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { MonthSelector } from '../../components/MonthSelector';
import { TotalsFigures } from '../../components/TotalsFigures';
import { selectHomeMonth } from '../../stores/homeMonthStore';
import { CardPager } from './CardPager';
import { RecentMonthsChart } from './RecentMonthsChart';

export function MonthCard({ month, jobs }: { month: string; jobs: readonly Job[] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <MonthSelector month={month} onChange={selectHomeMonth} />
      <CardPager
        firstPage={
          <TotalsFigures
            totals={sumJobTotals(jobs)}
            caption={`${t('home.workValue')} · ${t('common.jobCount', { count: jobs.length })}`}
            testID="month-total"
          />
        }
        renderSecondPage={(width) => <RecentMonthsChart selectedMonth={month} width={width} />}
        pageLabels={[t('home.showFigures'), t('home.showChart')]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, gap: 0, overflow: 'hidden' } });
