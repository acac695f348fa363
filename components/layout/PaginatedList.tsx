import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/common";
import { theme } from "@/constants/theme";

import { GroupedList, type GroupedListProps } from "./GroupedList";
import { QueryContent, type QueryState } from "./QueryContent";
import { ScreenScrollView } from "./ScreenScrollView";

type PaginatedListProps<Item> = Omit<GroupedListProps<Item>, "items" | "footer" | "onRefresh" | "onEndReached"> & {
  /** The result of an RTK Query infinite query hook. */
  query: QueryState<{ pages: { results: Item[] }[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
};

export function PaginatedList<Item>({ query, ...listProps }: PaginatedListProps<Item>) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const content = (
    <QueryContent query={query}>
      {({ pages }) => (
        <GroupedList
          {...listProps}
          items={pages.flatMap((page) => page.results)}
          footer={query.isFetchingNextPage && <Skeleton rowCount={1} />}
          onRefresh={query.refetch}
          onEndReached={loadNextPage}
        />
      )}
    </QueryContent>
  );
  if (query.currentData !== undefined) {
    return content;
  }
  // On a small screen, Retry has to scroll clear of a floating button.
  return (
    <View style={styles.fullWidth}>
      <ScreenScrollView>{content}</ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { flex: 1, marginHorizontal: -theme.spacing.lg },
});
