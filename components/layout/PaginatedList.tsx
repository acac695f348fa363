import { Skeleton } from "@/components/common";

import { GroupedList, type GroupedListProps } from "./GroupedList";
import { QueryContent, type QueryState } from "./QueryContent";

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

  return (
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
}
