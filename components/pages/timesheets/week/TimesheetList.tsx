import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Text } from "@/components/common";
import { PaginatedList } from "@/components/layout";

import { TimesheetRow } from "./TimesheetRow";
import type { Timesheet } from "../services/api";

type TimesheetListProps = {
  query: ComponentProps<typeof PaginatedList<Timesheet>>["query"];
};

export function TimesheetList({ query }: TimesheetListProps) {
  const { t } = useTranslation();
  const hasOpenEntry = query.currentData?.pages.some(({ results }) =>
    results.some(({ openEntryCount }) => openEntryCount > 0),
  );

  return (
    <PaginatedList
      query={query}
      header={
        hasOpenEntry && (
          <Text variant="caption" color="textSecondary">
            {t("timesheets.week.openNote")}
          </Text>
        )
      }
      getKey={({ userId }) => userId}
      renderItem={(timesheet) => <TimesheetRow timesheet={timesheet} />}
      emptyState={
        <EmptyState
          icon="magnifying-glass"
          title={t("people.empty.noMatchesTitle")}
          message={t("timesheets.week.noMatches")}
        />
      }
    />
  );
}
