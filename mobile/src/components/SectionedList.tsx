import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, Keyboard, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../hooks/useAccount';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { SPACING, useColors } from '../theme';
import type { ListSection } from '../utils/sections';
import { Pill } from './Pill';
import { SectionHeader } from './SectionHeader';

const FLOATING_BUTTON_CLEARANCE = 88;
const INITIAL_ROW_COUNT = 14;
/** In screen heights: the visible one, and two on either side. */
const WINDOW_SIZE = 5;
/** A list that is at its top stays there, so that a notice added to its header is seen. */
const ROW_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 10 };

type Row<Item> = { key: string } & (
  | ({ type: 'header'; title: string } & Pick<ListSection<Item>, 'amount' | 'action'>)
  | { type: 'item'; item: Item }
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
  /** Holds the visible rows still when rows above them come or go. Not for searches or filters. */
  anchorsVisibleRows?: boolean;
}

function flattenSections<Item extends { id: string }>(
  sections: readonly ListSection<Item>[],
): Row<Item>[] {
  return sections.flatMap(({ id, title, amount, action, items }) => {
    const itemRows = items.map((item): Row<Item> => ({
      type: 'item',
      key: `${id}/${item.id}`,
      item,
    }));
    if (title === undefined || items.length === 0) return itemRows;
    return [{ type: 'header', key: id, title, amount, action }, ...itemRows];
  });
}

/**
 * The virtualized list behind every list screen. Rows unmount off screen, so they must hold no
 * state.
 */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  emptyState,
  hasStickyHeaders,
  syncsOnPull,
  anchorsVisibleRows,
}: SectionedListProps<Item>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { sync } = useAccount();
  const refresh = useAsyncAction(() => sync.syncNow());
  const rows = useMemo(() => flattenSections(sections), [sections]);
  // In `stickyHeaderIndices`, the list's header counts as a row.
  const firstRowIndex = header ? 1 : 0;
  const stickyHeaderIndices = useMemo(
    () =>
      hasStickyHeaders
        ? rows.flatMap((row, index) => (row.type === 'header' ? firstRowIndex + index : []))
        : undefined,
    [rows, hasStickyHeaders, firstRowIndex],
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.key}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      // On Android, clipping subviews crashes a list with sticky headers.
      removeClippedSubviews={false}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.type === 'header' ? (
            <SectionHeader title={row.title} amount={row.amount} isSticky={hasStickyHeaders}>
              {row.action && <Pill tone="primary" {...row.action} />}
            </SectionHeader>
          ) : (
            renderItem(row.item)
          )}
        </View>
      )}
      stickyHeaderIndices={stickyHeaderIndices}
      maintainVisibleContentPosition={anchorsVisibleRows ? ROW_ANCHORING : undefined}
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
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg },
});
