import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../hooks/useAccount';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { SPACING, useColors } from '../theme';
import type { ListSection } from '../utils/sections';
import { SectionHeader } from './SectionHeader';

const FLOATING_BUTTON_CLEARANCE = 88;

type Row<Item> = { key: string } & (
  { type: 'header'; title: string; amount?: string } | { type: 'item'; item: Item }
);

export interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
  hasStickyHeaders?: boolean;
  /** Enables pull-to-refresh, which starts a sync. */
  syncsOnPull?: boolean;
  /** The list scrolls to its top when this changes, as for a new search or filter. */
  scrollResetKey?: string;
}

function flattenSections<Item extends { id: string }>(
  sections: readonly ListSection<Item>[],
): Row<Item>[] {
  return sections.flatMap(({ id, title, amount, items }) => {
    const itemRows = items.map((item): Row<Item> => ({
      type: 'item',
      key: `${id}/${item.id}`,
      item,
    }));
    if (title === undefined || items.length === 0) return itemRows;
    return [{ type: 'header', key: id, title, amount }, ...itemRows];
  });
}

/** The virtualized list behind every list screen. Rows are recycled, so they must hold no state. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  emptyState,
  hasStickyHeaders,
  syncsOnPull,
  scrollResetKey,
}: SectionedListProps<Item>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { sync } = useAccount();
  const refresh = useAsyncAction(() => sync.syncNow());
  const rows = useMemo(() => flattenSections(sections), [sections]);
  const stickyHeaderIndices = useMemo(
    () =>
      hasStickyHeaders
        ? rows.flatMap((row, index) => (row.type === 'header' ? index : []))
        : undefined,
    [rows, hasStickyHeaders],
  );
  const listRef = useRef<FlashListRef<Row<Item>>>(null);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [scrollResetKey],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.type === 'header' ? (
            <SectionHeader title={row.title} amount={row.amount} isSticky={hasStickyHeaders} />
          ) : (
            renderItem(row.item)
          )}
        </View>
      )}
      stickyHeaderIndices={stickyHeaderIndices}
      // Anchoring to a visible row would scroll past the first results of a search or a filter.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      refreshControl={
        syncsOnPull ? (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        ) : undefined
      }
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
});
