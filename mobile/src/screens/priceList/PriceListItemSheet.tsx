import { calculateMaterialAmount } from '@mastrino/core';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormTextField } from '../../components/FormTextField';
import { IconAction } from '../../components/IconAction';
import { CostAndMarkupFields, UnitField, UnitSuggestions } from '../../components/MaterialFields';
import { Sheet } from '../../components/Sheet';
import { TotalWithAction } from '../../components/TotalWithAction';
import { useFormatters } from '../../hooks/useFormatters';
import { usePriceListItemForm, type PriceListItemFormOptions } from './usePriceListItemForm';

export function PriceListItemSheet(props: PriceListItemFormOptions) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { item, onClose } = props;
  const { form, pricing, submission, deleteItem } = usePriceListItemForm(props);
  return (
    <Sheet
      title={t(item ? 'priceList.edit' : 'priceList.new')}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      actions={
        item && (
          <IconAction
            icon={Trash}
            color="error"
            label={t('common.delete')}
            onPress={() => deleteItem(item)}
          />
        )
      }
    >
      <FormProvider {...form}>
        <FormTextField control={form.control} name="name" label={t('priceList.material')} />
        <UnitField />
        <UnitSuggestions />
        <CostAndMarkupFields />
      </FormProvider>
      <TotalWithAction
        hasDivider
        caption={t('priceList.sellingPrice')}
        amount={formatMoney(pricing ? calculateMaterialAmount({ ...pricing, qty: '1' }) : 0)}
      >
        <ActionButton
          icon={Check}
          label={t('common.save')}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      </TotalWithAction>
    </Sheet>
  );
}
