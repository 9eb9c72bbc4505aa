import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { SearchField } from './SearchField';
import { SectionedList, type SectionedListProps } from './SectionedList';

interface SearchableListProps<Item> extends SectionedListProps<Item> {
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

/** A search field above its results. `emptyState` shows only while there is no query. */
export function SearchableList<Item extends { id: string }>({
  searchLabel,
  query,
  onChangeQuery,
  autoFocus,
  emptyState,
  ...listProps
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const trimmedQuery = query.trim();
  return (
    <>
      <SearchField
        label={searchLabel}
        query={query}
        onChangeQuery={onChangeQuery}
        autoFocus={autoFocus}
      />
      <SectionedList
        // A new list starts at its top, and renders one screen of rows before the rest.
        key={trimmedQuery}
        hasStickyHeaders
        emptyState={
          trimmedQuery === '' ? (
            emptyState
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('common.noResults', { query: trimmedQuery })}
              message={t('common.noResultsHint')}
            />
          )
        }
        {...listProps}
      />
    </>
  );
}
