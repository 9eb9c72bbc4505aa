import { zodResolver } from '@hookform/resolvers/zod';
import type { PriceListItem } from '@mastrino/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createPriceListItemFormValues,
  priceListItemFormSchema,
} from '../../forms/priceListItemForm';
import { useAccount } from '../../hooks/useAccount';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useTables';
import { deletePriceListItem, savePriceListItem } from '../../services/priceList';
import { confirmDeletion } from '../../stores/confirmationStore';

const pricingSchema = priceListItemFormSchema.pick({ unitCostCents: true, markupPct: true });

export interface PriceListItemFormOptions {
  /** The item as it was when the sheet opened; absent for a new item. */
  item?: PriceListItem;
  initialName?: string;
  onClose: () => void;
}

export function usePriceListItemForm({ item, initialName, onClose }: PriceListItemFormOptions) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { database } = useAccount();
  const { createId } = useAdapters();
  const { defaultMarkupPct } = useSettings();
  const [itemId] = useState(() => item?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(priceListItemFormSchema),
    defaultValues: createPriceListItemFormValues(
      item ?? { name: initialName, markupPct: defaultMarkupPct },
      formatters,
    ),
  });

  const submission = useAsyncAction(() =>
    form.handleSubmit(async (fields) => {
      await savePriceListItem(database, itemId, {
        baseline: item,
        edited: { ...item, ...fields },
      });
      onClose();
    })(),
  );

  const deletion = useAsyncAction(async ({ id, name }: PriceListItem) => {
    if (!(await confirmDeletion(t('common.deleteNamed', { name }), t('priceList.deleteMessage'))))
      return;
    await deletePriceListItem(database, id);
    onClose();
  });

  return {
    form,
    pricing: pricingSchema.safeParse(form.watch()).data,
    submission,
    deleteItem: deletion.run,
  };
}
