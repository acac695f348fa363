import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, FilterChips } from "@/components/common";

import { FlaggedEntryList } from "./FlaggedEntryList";
import { RejectionList } from "./RejectionList";
import { RequestList } from "./RequestList";
import type { ReviewCount } from "../services/api";

const CATEGORIES = [
  { name: "flagged", countName: "flaggedEntryCount", List: FlaggedEntryList },
  { name: "rejected", countName: "rejectedItemCount", List: RejectionList },
  { name: "requests", countName: "correctionRequestCount", List: RequestList },
] as const;

type ReviewListsProps = {
  counts: ReviewCount;
  onOpenWeek: () => void;
};

/** Offers only the categories that have items, so deciding the last item of one opens the next. */
export function ReviewLists({ counts, onOpenWeek }: ReviewListsProps) {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState<string>();
  const categories = CATEGORIES.filter(({ countName }) => counts[countName] > 0);
  const category = categories.find(({ name }) => name === selectedName) ?? categories[0];

  const emptyState = (
    <EmptyState
      icon="check"
      tone="success"
      title={t("timesheets.review.emptyTitle")}
      message={t("timesheets.review.emptyMessage")}
      action={{ label: t("timesheets.review.openWeek"), onPress: onOpenWeek }}
    />
  );

  if (category === undefined) {
    return emptyState;
  }
  return (
    <>
      <FilterChips
        options={categories.map(({ name, countName }) => ({
          value: name,
          label: `${t(`timesheets.review.categories.${name}`)} (${counts[countName]})`,
        }))}
        value={category.name}
        onChange={setSelectedName}
      />
      <category.List emptyState={emptyState} />
    </>
  );
}
