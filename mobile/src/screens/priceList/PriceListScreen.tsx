import { calculateMaterialAmount, type PriceListItem } from '@mastrino/core';
import Package from 'lucide-react-native/icons/package';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { useFormatters } from '../../hooks/useFormatters';
import { useTable } from '../../hooks/useTables';
import { describePricePerUnit, describeUnitPricing } from '../../i18n/describeLines';
import { searchPriceList } from '../../services/priceList';
import { listPriceListItemsByName } from '../../stores/selectors';
import { buildAlphabeticalSections } from '../../utils/sections';
import { PriceListItemSheet } from './PriceListItemSheet';

export function PriceListScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const priceList = useTable('priceListItem');
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ item?: PriceListItem; initialName?: string }>();
  const sections = useMemo(
    () =>
      query.trim() === ''
        ? buildAlphabeticalSections(listPriceListItemsByName(priceList))
        : [{ id: 'results', items: searchPriceList(priceList, query) }],
    [priceList, query],
  );

  return (
    <Screen title={t('priceList.title')}>
      <SearchableList
        searchLabel={t('priceList.search')}
        query={query}
        onChangeQuery={setQuery}
        sections={sections}
        emptyState={
          <EmptyState
            icon={Tags}
            title={t('priceList.emptyTitle')}
            message={t('priceList.emptyMessage')}
          />
        }
        renderItem={(item) => (
          <ListRow
            leading={<Avatar icon={Package} />}
            title={item.name}
            subtitle={describeUnitPricing(item, formatters)}
            trailing={describePricePerUnit(
              calculateMaterialAmount({ ...item, qty: '1' }),
              item.unit,
              formatters,
            )}
            onPress={() => setSheet({ item })}
          />
        )}
      />
      <FloatingButton
        label={t('priceList.new')}
        onPress={() => setSheet({ initialName: query.trim() })}
      />
      {sheet && <PriceListItemSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
