import { screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";

import { Text } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import { renderScreen } from "@/dev/testing/renderScreen";
import { pressButton } from "@/dev/testing/userActions";

type Query = ComponentProps<typeof PaginatedList<string>>["query"];

async function renderList(state: Partial<Query>) {
  const query = {
    isFetching: false,
    hasNextPage: false,
    isFetchingNextPage: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...state,
  };
  await renderScreen(
    <PaginatedList
      query={query}
      getKey={(name) => name}
      getSectionTitle={(name) => name.charAt(0)}
      renderItem={(name) => <Text>{name}</Text>}
      emptyState={<Text>Nobody yet</Text>}
    />,
  );
  return query;
}

test("shows a skeleton while the first page loads", async () => {
  await renderList({ isFetching: true });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("shows the empty state for an empty first page", async () => {
  await renderList({ currentData: { pages: [{ results: [] }] } });

  expect(screen.getByText("Nobody yet")).toBeOnTheScreen();
});

test("offers Retry instead of the empty state after a failure", async () => {
  const query = await renderList({ error: { status: 500, code: "server_error", detail: "" } });

  await pressButton("Retry");

  expect(query.refetch).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Nobody yet")).not.toBeOnTheScreen();
});

test.each([403, 404])("hides cached rows when the server answers %i", async (status) => {
  await renderList({ currentData: { pages: [{ results: ["Ana"] }] }, error: { status, code: "", detail: "" } });

  expect(screen.getByText("Access denied")).toBeOnTheScreen();
  expect(screen.queryByText("Ana")).not.toBeOnTheScreen();
});

test("a section that spans two pages has one heading", async () => {
  await renderList({ currentData: { pages: [{ results: ["Abe"] }, { results: ["Ana", "Ben"] }] } });

  expect(screen.getAllByRole("heading").flatMap((heading) => heading.children)).toEqual(["A", "B"]);
});

test("requests the next page at the end of the list", async () => {
  const query = await renderList({ currentData: { pages: [{ results: ["Ana"] }] }, hasNextPage: true });

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
