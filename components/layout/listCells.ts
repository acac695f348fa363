export type ListCell<Item> =
  | { type: "heading"; key: string; title: string }
  | { type: "item"; key: string; item: Item; isFirstInSection: boolean; isLastInSection: boolean };

/** Inserts a heading before each run of consecutive items with the same section title. */
export function createListCells<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSectionTitle?: (item: Item) => string,
): ListCell<Item>[] {
  const titles = items.map((item) => getSectionTitle?.(item) ?? "");

  return items.flatMap((item, index): ListCell<Item>[] => {
    const key = getKey(item);
    const title = titles[index];
    const isFirstInSection = title !== titles[index - 1];
    const isLastInSection = title !== titles[index + 1];
    const itemCell = { type: "item", key, item, isFirstInSection, isLastInSection } as const;
    return isFirstInSection && title ? [{ type: "heading", key: `heading-${key}`, title }, itemCell] : [itemCell];
  });
}
