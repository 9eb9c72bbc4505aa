import { sumJobTotals } from '@mastrino/core';
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTables } from '../../hooks/useTables';
import { selectHomeMonth } from '../../stores/homeMonthStore';
import { groupJobsByMonth } from '../../stores/selectors';
import { useColors } from '../../theme';
import { addMonths, getCurrentMonth } from '../../utils/calendar';

const MONTH_COUNT = 6;
const BAR_WIDTH = 28;
const BAR_HEIGHT = 72;

/** The latest months, or those up to `selectedMonth` when it is not among them. */
function listChartMonths(selectedMonth: string): string[] {
  const listMonthsUpTo = (lastMonth: string) =>
    range(1 - MONTH_COUNT, 1).map((offset) => addMonths(lastMonth, offset));
  const latestMonths = listMonthsUpTo(getCurrentMonth());
  return latestMonths.includes(selectedMonth) ? latestMonths : listMonthsUpTo(selectedMonth);
}

/** Each column is one button, so that a month is easy to hit even when its bar is short. */
export function RecentMonthsChart({
  selectedMonth,
  width,
}: {
  selectedMonth: string;
  width: number;
}) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { formatMonth, formatShortMonth, formatMoney, formatShortMoney } = useFormatters();
  const jobsByMonth = useTables((tables) => groupJobsByMonth(tables.job));
  const columns = listChartMonths(selectedMonth).map((month) => ({
    month,
    total: sumJobTotals(jobsByMonth.get(month) ?? []).total,
    isSelected: month === selectedMonth,
  }));
  const barSpacing = width / MONTH_COUNT - BAR_WIDTH;

  return (
    <View style={[styles.chart, isLargeText && styles.tallChart, { paddingLeft: barSpacing / 2 }]}>
      <View aria-hidden>
        <BarChart
          data={columns.map(({ total, isSelected }) => ({
            value: total,
            frontColor: isSelected ? colors.primary : colors.inversePrimary,
          }))}
          maxValue={Math.max(1, ...columns.map(({ total }) => total))}
          width={width}
          height={BAR_HEIGHT}
          barWidth={BAR_WIDTH}
          spacing={barSpacing}
          initialSpacing={0}
          endSpacing={0}
          minHeight={3}
          barBorderRadius={6}
          yAxisExtraHeight={0}
          yAxisLabelWidth={0}
          hideRules
          hideYAxisText
          xAxisThickness={0}
          yAxisThickness={0}
          disableScroll
          disablePress
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {columns.map(({ month, total, isSelected }) => (
          <Touchable
            key={month}
            aria-label={`${formatMonth(month)}: ${formatMoney(total)}`}
            onPress={() => selectHomeMonth(month)}
            style={styles.column}
          >
            <Typography variant="labelSmall" color={isSelected ? 'primary' : 'onSurface'} isCompact>
              {formatShortMoney(Math.round(total / 100) * 100)}
            </Typography>
            <Typography
              variant="bodySmall"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              isCompact
            >
              {formatShortMonth(month)}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: BAR_HEIGHT + 40, overflow: 'hidden' },
  tallChart: { height: BAR_HEIGHT + 50 },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
