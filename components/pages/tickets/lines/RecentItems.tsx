import { useTranslation } from "react-i18next";

import { FieldFrame, FilterChips, filterOptions } from "@/components/common";

type RecentItemsProps<Line> = {
  lines?: Line[];
  /** What the user has typed as the item, which narrows the suggestions. */
  itemText: string;
  onSelect: (line: Line) => void;
};

export function RecentItems<Line extends { item: string }>({ lines = [], itemText, onSelect }: RecentItemsProps<Line>) {
  const { t } = useTranslation();
  const allOptions = lines.map(({ item }, index) => ({ value: index, label: item }));
  const matchingOptions = filterOptions(allOptions, itemText);

  if (lines.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t("tickets.lines.recent")}>
      <FilterChips
        // An empty row would resize the sheet while the user types.
        options={matchingOptions.length > 0 ? matchingOptions : allOptions}
        value={lines.findIndex(({ item }) => item === itemText)}
        onChange={(index) => lines[index] && onSelect(lines[index])}
      />
    </FieldFrame>
  );
}
