import { calculateRoundDown } from '@mastrino/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscountNotice } from '../../components/DiscountNotice';
import { FieldRow } from '../../components/FieldRow';
import { FormNumberField } from '../../components/FormTextField';
import { Pill, PillRow } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getParsedValue } from '../../forms/fields';
import { parseDiscountValue, type JobForm } from '../../forms/jobForm';
import { setFieldValue } from '../../forms/setFieldValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormTotals } from './useFormTotals';

const PERCENT_PRESETS = [5, 10, 15];

export function DiscountSection({ form }: { form: JobForm }) {
  const { t } = useTranslation();
  const { currencySymbol, formatPercent, formatShortMoney, formatMoneyInput } = useFormatters();
  const discount = useWatch({ control: form.control, name: 'discount' });
  const totals = useFormTotals(form);
  const roundDown = calculateRoundDown(totals);
  const isPercent = discount.type === 'percent';
  const selectedPercent = isPercent && getParsedValue(parseDiscountValue(discount));

  function applyPreset(type: 'percent' | 'fixed', text: string) {
    setFieldValue(form, `discount.${type}`, text);
    setFieldValue(form, 'discount.type', type);
  }

  return (
    <View>
      <SectionHeader title={t('common.discount')} />
      <FieldRow control={form.control} names={[]}>
        <SegmentedControl
          value={discount.type}
          onChange={(type) => setFieldValue(form, 'discount.type', type)}
          style={styles.typeControl}
          options={[
            {
              value: 'none',
              label: t('jobEditor.discount.none'),
              accessibilityLabel: t('jobEditor.discount.noneLabel'),
            },
            {
              value: 'percent',
              label: '%',
              accessibilityLabel: t('jobEditor.discount.percentLabel'),
            },
            {
              value: 'fixed',
              label: currencySymbol,
              accessibilityLabel: t('jobEditor.discount.fixedLabel'),
            },
          ]}
        />

        {discount.type !== 'none' && (
          <FormNumberField
            key={discount.type}
            control={form.control}
            name={`discount.${discount.type}`}
            label={t(isPercent ? 'jobEditor.discount.percent' : 'jobEditor.amount')}
            suffix={isPercent ? '%' : currencySymbol}
            autoFocus={discount[discount.type] === ''}
          />
        )}
      </FieldRow>
      <DiscountNotice discount={discount} totals={totals} />
      <PillRow>
        {PERCENT_PRESETS.map((preset) => (
          <Pill
            key={preset}
            label={formatPercent(preset)}
            isSelected={preset === selectedPercent}
            tone={preset === selectedPercent ? 'warning' : undefined}
            onPress={() => applyPreset('percent', String(preset))}
          />
        ))}
        {roundDown && (
          <Pill
            label={t('jobEditor.discount.roundTo', { total: formatShortMoney(roundDown.total) })}
            onPress={() => applyPreset('fixed', formatMoneyInput(roundDown.discount))}
          />
        )}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  typeControl: { flex: 1.5 },
});
