import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { type IconName, StatusChip, Text, type Tone } from "@/components/common";
import { useCurrentUser } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";

import { joinLabels } from "../labels";
import { RecordCard } from "../RecordCard";
import { listReportIssues, type LocalReport } from "../services/localChanges";

const STATUS_STYLES = {
  draft: { tone: "neutral" },
  submitted: { tone: "primary", icon: "lock" },
  pending: { tone: "warning", icon: "cloud-arrow-up" },
  rejected: { tone: "danger" },
} satisfies Record<string, { tone: Tone; icon?: IconName }>;

function getDisplayStatus({ status, syncState }: LocalReport): keyof typeof STATUS_STYLES {
  return syncState === "rejected" || (syncState === "pending" && status === "submitted") ? syncState : status;
}

function describeOutcome(report: LocalReport, t: TFunction): { text: string; tone: Tone } {
  if (report.status === "draft") {
    return { text: t("nailReports.list.itemCount", { count: report.items.length }), tone: "neutral" };
  }
  const issues = listReportIssues(report);
  const openCount = issues.filter(({ item }) => item.resolution === null).length;
  if (openCount > 0) {
    return { text: t("nailReports.list.uncorrectedCount", { count: openCount }), tone: "danger" };
  }
  if (issues.length > 0) {
    return { text: t("nailReports.list.correctedCount", { count: issues.length }), tone: "success" };
  }
  return { text: t("nailReports.list.passedCount", { count: report.items.length }), tone: "success" };
}

type ReportCardProps = {
  report: LocalReport;
  showsProject: boolean;
};

export function ReportCard({ report, showsProject }: ReportCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatShortDate } = useDateFormatter();
  const { id: reportId, number } = report;
  const status = getDisplayStatus(report);
  const outcome = describeOutcome(report, t);
  const isEditable = report.status === "draft" && report.authorId === user.id;

  return (
    <RecordCard
      title={number === null ? t("nailReports.list.title") : t("nailReports.list.numberedTitle", { number })}
      chip={<StatusChip label={t(`nailReports.statuses.${status}`)} {...STATUS_STYLES[status]} />}
      description={report.location || t("nailReports.noLocation")}
      caption={joinLabels(formatShortDate(report.updatedAt), showsProject ? report.projectName : report.authorName)}
      onPress={() => navigation.navigate(isEditable ? "NailReportEditor" : "NailReport", { reportId })}
    >
      <Text variant="captionMedium" color={outcome.tone}>
        {outcome.text}
      </Text>
    </RecordCard>
  );
}
