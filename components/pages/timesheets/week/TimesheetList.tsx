import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { PaginatedList } from "@/components/layout";

import { TimesheetRow } from "./TimesheetRow";
import { type TimesheetFilter, useGetTimesheetsInfiniteQuery } from "../services/api";

type TimesheetListProps = {
  filter: TimesheetFilter;
};

export function TimesheetList({ filter }: TimesheetListProps) {
  const { t } = useTranslation();
  const query = useGetTimesheetsInfiniteQuery(filter);

  return (
    <PaginatedList
      query={query}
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
