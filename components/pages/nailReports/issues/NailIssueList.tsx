import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, SegmentedControl } from "@/components/common";
import { PaginatedList } from "@/components/layout";

import { IssueCard } from "./IssueCard";
import type { NailIssue } from "../services/api";
import { useNailIssues } from "../services/queries";

const STATUSES = ["open", "resolved"] as const;

type NailIssueListProps = {
  projectId?: string;
};

export function NailIssueList({ projectId }: NailIssueListProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<NailIssue["status"]>("open");
  const query = useNailIssues({ projectId, status });

  return (
    <>
      <SegmentedControl
        options={STATUSES.map((value) => ({ value, label: t(`nailReports.issues.filters.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <PaginatedList
        query={query}
        variant="cards"
        getKey={(issue) => issue.id}
        renderItem={(issue) => <IssueCard issue={issue} />}
        emptyState={
          <EmptyState
            icon="clipboard-check"
            title={t(`nailReports.issues.emptyTitles.${status}`)}
            message={t("nailReports.issues.emptyMessage")}
          />
        }
      />
    </>
  );
}
