import { useTranslation } from 'react-i18next';
import { DiscountNotice } from '../../components/DiscountNotice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getParsedValue } from '../../forms/fields';
import { parseDiscountValue } from '../../forms/jobForm';
import { useFormatters } from '../../hooks/useFormatters';
import { isApplied, type DiscountChange } from '../../services/voice/voiceChange';
import { ChangeRow, type ChangeProps } from './ChangeRow';

const DISCOUNT_TYPES = ['percent', 'fixed'] as const;

export function DiscountChangeRow(props: ChangeProps<DiscountChange>) {
  const { t } = useTranslation();
  const { formatDecimal, formatDeduction, formatMoney, formatPercent } = useFormatters();
  const { id, type, valueByType, isTypeSpoken, isChecked } = props.change;
  const { originalValues, preview, setChoice } = props.voiceEntry;
  const labelByType = {
    percent: formatPercent(valueByType.percent),
    fixed: formatMoney(valueByType.fixed),
  };

  function getWarning(): string | undefined {
    if (!type) return t('voice.discountQuestion');
    const oldValue = getParsedValue(parseDiscountValue(originalValues.discount));
    if (!oldValue) return undefined;
    const value =
      originalValues.discount.type === 'percent' ? formatPercent(oldValue) : formatMoney(oldValue);
    return value === labelByType[type] ? undefined : t('voice.replaces', { value });
  }

  return (
    <ChangeRow
      {...props}
      title={`${t('common.discount')} ${type ? labelByType[type] : formatDecimal(valueByType.percent)}`}
      warning={isChecked ? getWarning() : undefined}
      amount={formatDeduction(preview.totals.discount)}
    >
      {!isTypeSpoken && (
        <SegmentedControl
          value={type}
          onChange={(newType) =>
            setChoice(id, { discountAnswer: { type: newType, value: valueByType.percent } })
          }
          options={DISCOUNT_TYPES.map((value) => ({ value, label: labelByType[value] }))}
        />
      )}
      {isApplied(props.change) && (
        <DiscountNotice discount={preview.values.discount} totals={preview.totals} />
      )}
    </ChangeRow>
  );
}
