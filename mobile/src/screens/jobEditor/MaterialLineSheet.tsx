import { calculateMaterialAmount } from '@mastrino/core';
import Check from 'lucide-react-native/icons/check';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/FieldRow';
import { FormNumberField, FormTextField } from '../../components/FormTextField';
import { CostAndMarkupFields, UnitField, UnitSuggestions } from '../../components/MaterialFields';
import { Pill, PillRow } from '../../components/Pill';
import { SwitchRow } from '../../components/SwitchRow';
import { Typography } from '../../components/Typography';
import { setFieldValue } from '../../forms/setFieldValue';
import { useFormatters } from '../../hooks/useFormatters';
import { describeMaterialPricing, describePricePerUnit } from '../../i18n/describeLines';
import type { MaterialLineContent } from '../../services/jobs/jobContent';
import { LineSheetFrame } from './LineSheetFrame';
import { Stepper } from './Stepper';
import type { LineSheetProps } from './useLineList';
import { useMaterialLineForm } from './useMaterialLineForm';

export function MaterialLineSheet(props: LineSheetProps<MaterialLineContent>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { form, suggestions, matchingItem, pricedLine, ...sheet } = useMaterialLineForm(props);

  return (
    <LineSheetFrame
      title={t(props.line ? 'jobEditor.editMaterial' : 'jobEditor.addMaterial')}
      isNew={!props.line}
      hasUnsavedChanges={form.formState.isDirty}
      preview={
        pricedLine && {
          caption: describeMaterialPricing(pricedLine, formatters),
          amountCents: calculateMaterialAmount(pricedLine),
        }
      }
      onSubmit={sheet.submitLine}
      onRemove={props.onRemove}
      onClose={props.onClose}
    >
      <FormProvider {...form}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('priceList.material')}
          placeholder={t('jobEditor.materialPlaceholder')}
        />
        <PillRow>
          {suggestions.map((item) => (
            <Pill
              key={item.id}
              label={item.name}
              detail={describePricePerUnit(item.unitCostCents, item.unit, formatters)}
              icon={item === matchingItem ? Check : undefined}
              isSelected={item === matchingItem}
              onPress={() => sheet.prefillFromItem(item)}
            />
          ))}
          {suggestions.length === 0 && (
            <Typography color="onSurfaceVariant">{t('jobEditor.notInPriceList')}</Typography>
          )}
        </PillRow>
        <FieldRow control={form.control} names={['qty', 'unit']}>
          <Stepper onStep={sheet.stepQuantity}>
            <FormNumberField control={form.control} name="qty" label={t('jobEditor.quantity')} />
          </Stepper>
          <UnitField />
        </FieldRow>
        <UnitSuggestions />
        <CostAndMarkupFields />
        <SwitchRow
          label={t(matchingItem ? 'jobEditor.updatePriceList' : 'jobEditor.saveToPriceList')}
          value={sheet.shouldSaveToPriceList}
          onChange={(value) => setFieldValue(form, 'shouldSaveToPriceList', value)}
        />
      </FormProvider>
    </LineSheetFrame>
  );
}
