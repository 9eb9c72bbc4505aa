import { range } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { RADIUS, SPACING, useColors } from '../theme';
import { addMonths, getCurrentMonth, getYearOfMonth } from '../utils/calendar';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';
import { StepNavigator } from './StepNavigator';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface MonthSheetProps {
  title: string;
  selectedMonth: string | undefined;
  onSelect: (month: string) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
  /** Further choices, below the months. */
  children?: ReactNode;
}

export function MonthSheet({ title, selectedMonth, onSelect, onClose, children }: MonthSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatMonth, formatShortMonth } = useFormatters();
  const [year, setYear] = useState(() =>
    Number(getYearOfMonth(selectedMonth ?? getCurrentMonth())),
  );

  function selectMonth(month: string) {
    onSelect(month);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <StepNavigator
        previousLabel={t('common.previousYear')}
        nextLabel={t('common.nextYear')}
        onStep={(step) => setYear(year + step)}
      >
        <Typography variant="titleLarge" isCompact>
          {year}
        </Typography>
      </StepNavigator>
      <View style={styles.grid}>
        {range(12).map((monthIndex) => {
          const month = addMonths(`${year}-01`, monthIndex);
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month}
              aria-label={formatMonth(month)}
              aria-selected={isSelected}
              onPress={() => selectMonth(month)}
              style={[styles.cell, { backgroundColor: isSelected ? colors.primary : colors.card }]}
            >
              <Typography
                variant="bodyLarge"
                weight="medium"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                isCompact
              >
                {formatShortMonth(month)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
      <ActionButton
        variant="text"
        label={t('common.thisMonth')}
        onPress={() => selectMonth(getCurrentMonth())}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
