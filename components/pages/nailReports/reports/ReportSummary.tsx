import { useTranslation } from "react-i18next";

import { Card, DetailRow, ListCard, Notice, SectionHeading, Text } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";

import { describeOutcome } from "./describeOutcome";
import type { LocalReport } from "../services/localChanges";

type ReportSummaryProps = {
  report: LocalReport;
};

function StatusNotice({ report }: ReportSummaryProps) {
  const { t } = useTranslation();

  if (report.status === "draft") {
    return <Notice tone="neutral" icon="pen" message={t("nailReports.details.draft", { name: report.authorName })} />;
  }
  if (report.syncState === "pending") {
    return (
      <Notice
        tone="warning"
        icon="cloud-arrow-up"
        title={t("nailReports.details.locked")}
        message={t("nailReports.details.pending")}
      />
    );
  }
  return <Notice icon="lock" message={t("nailReports.details.locked")} />;
}

export function ReportSummary({ report }: ReportSummaryProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const { location, authorName, updatedAt, notes, items } = report;

  return (
    <>
      <StatusNotice report={report} />
      <ListCard>
        <DetailRow label={t("nailReports.fields.location")} value={location || t("nailReports.noLocation")} />
        <DetailRow label={t("nailReports.details.author")} value={authorName} />
        <DetailRow label={t("nailReports.details.date")} value={`${formatDate(updatedAt)}, ${formatTime(updatedAt)}`} />
        {report.status === "submitted" && (
          <DetailRow label={t("nailReports.fields.result")} value={describeOutcome(report).text} />
        )}
      </ListCard>
      {notes !== "" && (
        <Card>
          <Text color="textSecondary">{t("nailReports.fields.notes")}</Text>
          <Text>{notes}</Text>
        </Card>
      )}
      <SectionHeading title={t("nailReports.list.itemCount", { count: items.length })} />
    </>
  );
}
