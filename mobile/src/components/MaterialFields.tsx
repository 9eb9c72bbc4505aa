// The fields that a price list item and a job's material line share. They read the enclosing form.
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PriceListItemFormValues } from '../forms/priceListItemForm';
import { setFieldValue } from '../forms/setFieldValue';
import { useFormatters } from '../hooks/useFormatters';
import { FieldRow } from './FieldRow';
import { FormNumberField, FormTextField } from './FormTextField';
import { Pill, PillRow } from './Pill';

export function UnitField() {
  const { t } = useTranslation();
  const { control } = useFormContext<PriceListItemFormValues>();
  return (
    <FormTextField
      control={control}
      name="unit"
      label={t('priceList.unit')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function UnitSuggestions() {
  const { t } = useTranslation();
  const form = useFormContext<PriceListItemFormValues>();
  const currentUnit = useWatch({ control: form.control, name: 'unit' });
  return (
    <PillRow>
      {[t('priceList.pieces'), 'm', 'm²', 'kg', 'l', t('priceList.pack')].map((unit) => (
        <Pill
          key={unit}
          label={unit}
          isSelected={unit === currentUnit}
          onPress={() => setFieldValue(form, 'unit', unit)}
        />
      ))}
    </PillRow>
  );
}

export function CostAndMarkupFields() {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatters();
  const { control } = useFormContext<PriceListItemFormValues>();
  return (
    <FieldRow control={control} names={['unitCostCents', 'markupPct']}>
      <FormNumberField
        control={control}
        name="unitCostCents"
        label={t('priceList.unitCost')}
        suffix={currencySymbol}
      />
      <FormNumberField
        control={control}
        name="markupPct"
        label={t('priceList.markup')}
        suffix="%"
      />
    </FieldRow>
  );
}
