import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { SPACING } from '../theme';
import type { MonthRange } from '../utils/monthRanges';
import { MonthSheet } from './MonthSheet';
import { SelectField } from './SelectField';

const BOUNDS = ['fromMonth', 'toMonth'] as const;

interface MonthRangeFieldsProps {
  range: MonthRange;
  onChange: (range: MonthRange) => void;
}

/** Moving one bound past the other moves both, so the range is always valid. */
export function MonthRangeFields({ range, onChange }: MonthRangeFieldsProps) {
  const { t } = useTranslation();
  const { formatShortMonthAndYear } = useFormatters();
  const [editedBound, setEditedBound] = useState<keyof MonthRange>();

  function changeBound(bound: keyof MonthRange, month: string) {
    const { fromMonth, toMonth }: MonthRange = { ...range, [bound]: month };
    onChange(fromMonth <= toMonth ? { fromMonth, toMonth } : { fromMonth: month, toMonth: month });
  }

  return (
    <View style={styles.row}>
      {BOUNDS.map((bound) => (
        <View key={bound} style={styles.field}>
          <SelectField
            label={t(`exports.${bound}`)}
            value={formatShortMonthAndYear(range[bound])}
            onPress={() => setEditedBound(bound)}
          />
        </View>
      ))}
      {editedBound && (
        <MonthSheet
          title={t(`exports.${editedBound}`)}
          selectedMonth={range[editedBound]}
          onSelect={(month) => changeBound(editedBound, month)}
          onClose={() => setEditedBound(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
