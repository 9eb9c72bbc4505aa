import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { TOUCH_TARGET } from '../theme';
import { addMonths } from '../utils/calendar';
import { MonthSheet } from './MonthSheet';
import { StepNavigator } from './StepNavigator';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** The arrows step one month; the name opens a sheet of all months. */
export function MonthSelector({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StepNavigator
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        onStep={(step) => onChange(addMonths(month, step))}
      >
        <Touchable
          accessibilityHint={t('common.chooseMonth')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.name}
        >
          <Typography variant="titleLarge" color="primary" isCompact>
            {formatMonth(month)}
          </Typography>
        </Touchable>
      </StepNavigator>
      {isSheetOpen && (
        <MonthSheet
          title={t('common.chooseMonth')}
          selectedMonth={month}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
