import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/common";
import { QueryContent, ScreenContainer } from "@/components/layout";
import { useCompany } from "@/services/session";
import { useDebouncedSearch } from "@/services/useDebouncedSearch";
import { useToday } from "@/services/useNow";
import { useProject } from "@/services/useProjects";
import { getWeekStart } from "@/utils/calendar";

import { ReviewLists } from "./review/ReviewLists";
import { useGetReviewCountQuery, useGetTimesheetsInfiniteQuery } from "./services/api";
import { ApproveWeekButton } from "./week/ApproveWeekButton";
import { TimesheetList } from "./week/TimesheetList";
import { WeekFilters, type WeekSelection } from "./week/WeekFilters";

type Section = "review" | "week";

export function Timesheets() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentWeekStart = getWeekStart(useToday(), useCompany().weekStartDay);
  const countQuery = useGetReviewCountQuery();
  const reviewCount = countQuery.data?.totalCount;
  const [section, setSection] = useState<Section>("review");
  const [selection, setSelection] = useState<WeekSelection>({ weekStart: currentWeekStart, search: "" });
  const filter = { ...selection, search: useDebouncedSearch(selection.search) };
  const isWeek = section === "week";
  const project = useProject(selection.projectId);
  const weekQuery = useGetTimesheetsInfiniteQuery(filter, { skip: !isWeek });
  const timesheets = weekQuery.currentData?.pages.flatMap(({ results }) => results) ?? [];
  const mayNeedApproval =
    weekQuery.hasNextPage || timesheets.some(({ entryCount, approvedEntryCount }) => approvedEntryCount < entryCount);

  return (
    <ScreenContainer
      title={t("timesheets.title")}
      subtitle={isWeek ? project?.name : undefined}
      headerAction={{
        icon: "plus",
        label: t("timesheets.editor.addTitle"),
        onPress: () => navigation.navigate("AddEntry"),
      }}
      isScrollable={!isWeek && !reviewCount}
      onRefresh={countQuery.refetch}
      footer={isWeek && mayNeedApproval && <ApproveWeekButton filter={filter} />}
    >
      <SegmentedControl<Section>
        options={[
          {
            value: "review",
            label: reviewCount ? `${t("timesheets.review.title")} (${reviewCount})` : t("timesheets.review.title"),
          },
          { value: "week", label: t("timesheets.week.title") },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === "review" ? (
        <QueryContent query={countQuery}>
          {(counts) => <ReviewLists counts={counts} onOpenWeek={() => setSection("week")} />}
        </QueryContent>
      ) : (
        <>
          <WeekFilters selection={selection} onChange={(changes) => setSelection({ ...selection, ...changes })} />
          <TimesheetList query={weekQuery} />
        </>
      )}
    </ScreenContainer>
  );
}
