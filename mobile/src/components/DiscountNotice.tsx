import type { JobTotals } from '@mastrino/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseDiscountValue, type DiscountValues } from '../forms/jobForm';
import { useFormatters } from '../hooks/useFormatters';
import { useValidationMessage } from '../hooks/useValidationMessage';
import { describeDiscountPct } from '../i18n/describeLines';
import { SPACING, type Tone } from '../theme';
import { Notice } from './Notice';

/** Says in words what the discount does. It always has a text, so typing never moves the layout. */
export function DiscountNotice({
  discount,
  totals,
}: {
  discount: DiscountValues;
  totals: JobTotals;
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatMoney, formatPercent } = formatters;
  const getValidationMessage = useValidationMessage();
  const { type } = discount;
  if (type === 'none') return null;

  const describeDiscount = (): { message: string; tone?: Tone } => {
    const result = parseDiscountValue(discount);
    if (!result.ok) return { message: getValidationMessage(result.errorCode) ?? '', tone: 'error' };
    if (result.value === 0) return { message: t(`jobEditor.discount.prompt.${type}`) };
    if (totals.subtotal === 0) return { message: t('jobEditor.discount.noSubtotal') };

    const figures = {
      subtotal: formatMoney(totals.subtotal),
      amount: formatMoney(totals.discount),
      percent:
        type === 'percent' ? formatPercent(result.value) : describeDiscountPct(totals, formatters),
    };
    return totals.isDiscountCapped
      ? { message: t(`jobEditor.discount.capped.${type}`, figures), tone: 'warning' }
      : { message: t(`jobEditor.discount.applied.${type}`, figures) };
  };

  return (
    <View style={styles.container}>
      <Notice {...describeDiscount()} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.sm } });
