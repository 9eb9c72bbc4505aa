import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AmountRow } from '../../components/AmountRow';
import { TotalWithAction } from '../../components/TotalWithAction';
import { getParsedValue } from '../../forms/fields';
import { parseDiscountValue, type JobForm } from '../../forms/jobForm';
import { useFormatters } from '../../hooks/useFormatters';
import { describeDiscountPct } from '../../i18n/describeLines';
import { useFormTotals } from './useFormTotals';

/**
 * The pinned breakdown. Above the keyboard it keeps only the discount and the total, to leave room.
 */
export function TotalsBreakdown({ form, children }: { form: JobForm; children: ReactNode }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatMoney, formatDeduction, formatPercent } = formatters;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const discount = useWatch({ control: form.control, name: 'discount' });
  const totals = useFormTotals(form);

  function getDiscountLabel(): string {
    const value = getParsedValue(parseDiscountValue(discount));
    if (!value || totals.subtotal === 0) return t('common.discount');
    if (totals.isDiscountCapped) return t('jobEditor.discount.cappedLabel');
    return discount.type === 'percent'
      ? `${t('common.discount')} ${formatPercent(value)}`
      : `${t('common.discount')} (${describeDiscountPct(totals, formatters)})`;
  }

  return (
    <>
      <View>
        {!isKeyboardVisible && (
          <>
            <AmountRow isCompact label={t('common.labour')} amount={formatMoney(totals.labour)} />
            <AmountRow
              isCompact
              label={t('common.materials')}
              amount={formatMoney(totals.materials)}
            />
            <AmountRow
              isCompact
              label={t('common.subtotal')}
              amount={formatMoney(totals.subtotal)}
              color="onSurface"
              weight="medium"
            />
          </>
        )}
        <AmountRow
          isCompact
          label={getDiscountLabel()}
          amount={formatDeduction(totals.discount)}
          {...(discount.type !== 'none' && { color: 'tertiary', weight: 'medium' })}
        />
      </View>
      <TotalWithAction
        hasDivider
        caption={t('common.total')}
        amount={formatMoney(totals.total)}
        testID="job-total"
      >
        {children}
      </TotalWithAction>
    </>
  );
}
