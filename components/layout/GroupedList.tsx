import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Divider, SectionHeading, useFillStyle } from "@/components/common";
import { theme } from "@/constants/theme";

import { createListCells, type ListCell } from "./listCells";
import { BottomPaddingContext } from "./ScreenScrollView";
import { usePullToRefresh } from "./usePullToRefresh";
import { useScrollDivider } from "./useScrollDivider";

const MAX_EMPTY_STATE_HEIGHT = 480;

export type GroupedListProps<Item> = {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  getSectionTitle?: (item: Item) => string;
  /** `rows` share one card per section; with `cards`, `renderItem` returns a card of its own. */
  variant?: "rows" | "cards";
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
};

export function GroupedList<Item>({
  items,
  renderItem,
  getKey,
  getSectionTitle,
  variant = "rows",
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: GroupedListProps<Item>) {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = usePullToRefresh(onRefresh);
  const { dividerStyle, handleScroll } = useScrollDivider();
  const fillStyle = useFillStyle();
  const [listHeight, setListHeight] = useState(Infinity);
  const emptyStateStyle = { minHeight: Math.min(listHeight - paddingBottom, MAX_EMPTY_STATE_HEIGHT) };

  function renderCell(cell: ListCell<Item>) {
    if (cell.type === "heading") {
      return (
        <View style={styles.heading}>
          <SectionHeading title={cell.title} />
        </View>
      );
    }
    if (variant === "cards") {
      return <View style={styles.block}>{renderItem(cell.item)}</View>;
    }
    return (
      <View
        style={[
          styles.row,
          fillStyle,
          cell.isFirstInSection && styles.firstRow,
          cell.isLastInSection && styles.lastRow,
        ]}
      >
        {!cell.isFirstInSection && <Divider />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <View style={[styles.list, dividerStyle]} onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}>
      <FlashList
        data={createListCells(items, getKey, getSectionTitle)}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.type}
        renderItem={({ item }) => renderCell(item)}
        ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
        ListEmptyComponent={<View style={emptyStateStyle}>{emptyState}</View>}
        contentContainerStyle={{ paddingBottom, paddingHorizontal: theme.spacing.lg }}
        // Otherwise a record added at the top is inserted above the viewport, unseen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        onEndReached={onEndReached}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin so that the scroll indicator is at the screen's edge.
  list: { flex: 1, marginHorizontal: -theme.spacing.lg },
  block: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
  heading: { paddingBottom: theme.spacing.sm },
  row: { paddingHorizontal: theme.spacing.lg },
  firstRow: { borderTopLeftRadius: theme.radii.card, borderTopRightRadius: theme.radii.card },
  lastRow: {
    marginBottom: theme.spacing.md,
    borderBottomLeftRadius: theme.radii.card,
    borderBottomRightRadius: theme.radii.card,
  },
});
