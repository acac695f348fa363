import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { EmptyState, type EmptyStateProps, Notice, SectionHeading } from "@/components/common";
import {
  BottomPaddingContext,
  createListCells,
  ErrorState,
  type ListCell,
  QueryContent,
  usePullToRefresh,
} from "@/components/layout";
import { theme } from "@/constants/theme";
import { useDayHeadingFormatter } from "@/services/useDayHeadingFormatter";

import type { LocalPhoto } from "../localPhotos";
import type { PhotoFilter } from "../services/api";
import { usePhotoList } from "../usePhotos";
import { PhotoGridSkeleton } from "./PhotoGridSkeleton";
import { PhotoTile } from "./PhotoTile";

const MAX_FONT_SCALE_FOR_THREE_COLUMNS = 1.3;

type PhotoGridProps = {
  filter: PhotoFilter;
  emptyState?: EmptyStateProps;
  /** Makes a tap select the photo instead of opening it. */
  selection?: { photoIds: string[]; onToggle: (photoId: string) => void };
};

export function PhotoGrid({ filter, emptyState, selection }: PhotoGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useContext(BottomPaddingContext);
  const columnCount = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_THREE_COLUMNS ? 2 : 3;
  const formatDayHeading = useDayHeadingFormatter();
  const { query, photos } = usePhotoList(filter);
  const refreshControl = usePullToRefresh(query.refetch);
  const cells = useMemo(
    () =>
      createListCells(
        photos,
        ({ id }) => id,
        ({ takenAt }) => formatDayHeading(takenAt),
      ),
    [formatDayHeading, photos],
  );
  const isLoading = query.currentData === undefined && query.error === undefined;
  const hasFailed = query.currentData === undefined && query.error !== undefined;

  function handlePress(photoId: string) {
    if (selection) {
      selection.onToggle(photoId);
    } else {
      navigation.navigate("PhotoViewer", { photoId, photoIds: photos.map(({ id }) => id) });
    }
  }

  function renderCell(cell: ListCell<LocalPhoto>) {
    if (cell.type === "heading") {
      return (
        <View style={styles.heading}>
          <SectionHeading title={cell.title} />
        </View>
      );
    }
    const { id } = cell.item;
    return (
      <PhotoTile photo={cell.item} isSelected={selection?.photoIds.includes(id)} onPress={() => handlePress(id)} />
    );
  }

  function renderEmptyState() {
    if (hasFailed) {
      return (
        <View style={styles.emptyState}>
          <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />
        </View>
      );
    }
    return isLoading ? null : (
      <View style={styles.emptyState}>
        <EmptyState icon="images" title={t("photos.noMatches")} {...emptyState} />
      </View>
    );
  }

  return (
    <QueryContent query={{ ...query, currentData: cells }}>
      {() => (
        <>
          {hasFailed && photos.length > 0 && (
            <Notice tone="neutral" actionIcon="rotate-right" message={t("photos.onlyLocal")} onPress={query.refetch} />
          )}
          <View style={styles.list}>
            <FlashList
              // Another filter starts at the top.
              key={JSON.stringify(filter)}
              data={cells}
              numColumns={columnCount}
              keyExtractor={(cell) => cell.key}
              getItemType={(cell) => cell.type}
              overrideItemLayout={(layout, cell) => {
                layout.span = cell.type === "heading" ? columnCount : 1;
              }}
              renderItem={({ item }) => renderCell(item)}
              ListEmptyComponent={renderEmptyState()}
              ListFooterComponent={
                isLoading || query.isFetchingNextPage ? (
                  <PhotoGridSkeleton rowCount={isLoading ? 4 : 1} columnCount={columnCount} />
                ) : null
              }
              contentContainerStyle={{ paddingBottom, paddingHorizontal: theme.spacing.md }}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            />
          </View>
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin so that the scroll indicator is at the screen's edge.
  list: { flex: 1, marginHorizontal: -theme.spacing.lg },
  heading: { padding: theme.spacing.xs, paddingBottom: 0 },
  emptyState: { paddingTop: "10%", paddingHorizontal: theme.spacing.xs },
});
