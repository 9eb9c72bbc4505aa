import { zodResolver } from '@hookform/resolvers/zod';
import { parseQuantity, type PriceListItem } from '@mastrino/core';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getParsedValue } from '../../forms/fields';
import { createMaterialLineFormSchema } from '../../forms/materialLineForm';
import { createPriceListItemFormValues } from '../../forms/priceListItemForm';
import { setFieldValue } from '../../forms/setFieldValue';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings, useTable } from '../../hooks/useTables';
import type { MaterialLineContent } from '../../services/jobs/jobContent';
import { findPriceListItem, savePriceListItem, searchPriceList } from '../../services/priceList';
import type { LineSheetProps } from './useLineList';

const SUGGESTION_COUNT = 10;

export function useMaterialLineForm({ line, onConfirm }: LineSheetProps<MaterialLineContent>) {
  const formatters = useFormatters();
  const { database } = useAccount();
  const { createId } = useAdapters();
  const { defaultMarkupPct } = useSettings();
  const priceList = useTable('priceListItem');
  const [newItemId] = useState(createId);
  const schema = useMemo(() => createMaterialLineFormSchema(formatters.decimalMark), [formatters]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...createPriceListItemFormValues(line ?? { markupPct: defaultMarkupPct }, formatters),
      qty: formatters.formatDecimal(line?.qty ?? 1),
      shouldSaveToPriceList: false,
    },
  });
  const values = form.watch();
  const { name, unit } = values;
  const suggestions = useMemo(
    () => searchPriceList(priceList, name).slice(0, SUGGESTION_COUNT),
    [priceList, name],
  );
  const matchingItem = useMemo(
    () => findPriceListItem(priceList, { name, unit }),
    [priceList, name, unit],
  );

  function prefillFromItem(item: PriceListItem) {
    form.reset(
      { ...form.getValues(), ...createPriceListItemFormValues(item, formatters) },
      { keepDefaultValues: true },
    );
  }

  function stepQuantity(step: number) {
    const qty =
      Number(getParsedValue(parseQuantity(values.qty, formatters.decimalMark)) ?? 0) + step;
    if (qty > 0) setFieldValue(form, 'qty', formatters.formatDecimal(Number(qty.toFixed(3))));
  }

  const submission = useAsyncAction(() =>
    form.handleSubmit(async ({ shouldSaveToPriceList, qty, ...material }) => {
      let priceListItemId = matchingItem?.id;
      if (shouldSaveToPriceList) {
        priceListItemId ??= newItemId;
        await savePriceListItem(database, priceListItemId, { edited: material });
      }
      onConfirm({ ...material, qty, priceListItemId });
    })(),
  );

  return {
    form,
    suggestions,
    matchingItem,
    // The amount does not depend on the name, so it shows before one is typed.
    pricedLine: schema.safeParse({ ...values, name: '-' }).data,
    shouldSaveToPriceList: values.shouldSaveToPriceList,
    prefillFromItem,
    stepQuantity,
    submitLine: submission.run,
  };
}
