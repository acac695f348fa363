import { useTranslation } from "react-i18next";

import { QueryContent, ScreenContainer } from "@/components/layout";

import { IssueSummary } from "./IssueSummary";
import { ResolutionForm } from "./ResolutionForm";
import { useNailIssue } from "../services/queries";

type NailIssueDetailsProps = {
  issueId: string;
};

export function NailIssueDetails({ issueId }: NailIssueDetailsProps) {
  const { t } = useTranslation();
  const query = useNailIssue(issueId);

  if (query.currentData?.item.resolution === null) {
    return <ResolutionForm key={issueId} issue={query.currentData} />;
  }
  return (
    <ScreenContainer title={t("nailReports.issues.detailsTitle")} subtitle={query.currentData?.projectName}>
      <QueryContent query={query}>{(issue) => <IssueSummary issue={issue} />}</QueryContent>
    </ScreenContainer>
  );
}
