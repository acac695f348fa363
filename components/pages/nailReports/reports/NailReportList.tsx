import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, FilterChips, ListCard, ListRow } from "@/components/common";
import { PaginatedList } from "@/components/layout";

import { ReportCard } from "./ReportCard";
import { useNailIssues, useNailReports } from "../services/queries";

const STATUS_FILTERS = ["all", "draft", "submitted"] as const;

type NailReportListProps = {
  /** Undefined lists every project. */
  projectId?: string;
};

export function NailReportList({ projectId }: NailReportListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [statusFilter, setStatusFilter] = useState<(typeof STATUS_FILTERS)[number]>("all");
  const query = useNailReports({ projectId, status: statusFilter === "all" ? undefined : statusFilter });
  const { rowCount: openIssueCount, hasNextPage: hasMoreIssues } = useNailIssues({ projectId });

  const openIssuesRow = openIssueCount > 0 && (
    <ListCard>
      <ListRow
        icon="triangle-exclamation"
        tone="danger"
        title={t(hasMoreIssues ? "nailReports.issues.moreThanCount" : "nailReports.issues.openCount", {
          count: openIssueCount,
        })}
        onPress={() => navigation.navigate("NailIssues", { projectId })}
      />
    </ListCard>
  );

  return (
    <>
      <FilterChips
        options={STATUS_FILTERS.map((value) => ({
          value,
          label: t(value === "all" ? "reports.allStatuses" : `nailReports.statuses.${value}`),
        }))}
        value={statusFilter}
        onChange={setStatusFilter}
      />
      <PaginatedList
        query={query}
        variant="cards"
        header={openIssuesRow}
        getKey={(report) => report.id}
        renderItem={(report) => <ReportCard report={report} showsProject={projectId === undefined} />}
        emptyState={
          <EmptyState
            icon="hammer"
            title={t(`nailReports.list.emptyTitles.${statusFilter}`)}
            message={t("nailReports.list.emptyMessage")}
          />
        }
      />
    </>
  );
}
