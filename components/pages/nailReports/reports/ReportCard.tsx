import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type IconName, StatusChip, Text, type Tone } from "@/components/common";
import { RecordCard } from "@/components/pages/fieldRecords";
import { useCurrentUser } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { joinLabels } from "@/utils/labels";

import { describeOutcome } from "./describeOutcome";
import type { LocalReport } from "../services/localChanges";

const STATUS_APPEARANCES = {
  draft: { tone: "neutral" },
  submitted: { tone: "primary", icon: "lock" },
} satisfies Record<string, { tone: Tone; icon?: IconName }>;

type ReportCardProps = {
  report: LocalReport;
  showsProject: boolean;
};

export function ReportCard({ report, showsProject }: ReportCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatShortDate } = useDateFormatter();
  const { id: reportId, number, status, syncState } = report;
  const location = report.location || t("nailReports.noLocation");
  const assemblies = new Set(report.items.map(({ assembly }) => t(`nailReports.assemblies.${assembly}`)));
  const outcome = describeOutcome(report);
  const isEditable = report.status === "draft" && report.authorId === user.id;

  return (
    <RecordCard
      title={number === null ? location : t("nailReports.list.numberedTitle", { number })}
      chip={<StatusChip label={t(`nailReports.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />}
      description={number === null ? joinLabels(...assemblies) : location}
      projectName={showsProject ? report.projectName : undefined}
      caption={joinLabels(formatShortDate(report.updatedAt), report.authorName)}
      isUnsaved={syncState === "unqueued"}
      isPending={syncState === "pending"}
      isRejected={syncState === "rejected"}
      onPress={() => navigation.navigate(isEditable ? "NailReportEditor" : "NailReport", { reportId })}
    >
      <Text variant="captionMedium" color={outcome.tone}>
        {outcome.text}
      </Text>
    </RecordCard>
  );
}
