import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { StatusChip } from "@/components/common";
import { RecordCard } from "@/components/pages/fieldRecords";
import { useDateFormatter } from "@/services/useDateFormatter";

import { formatItemTitle, formatSpacing } from "../labels";
import type { LocalIssue } from "../services/localChanges";

type IssueCardProps = {
  issue: LocalIssue;
};

export function IssueCard({ issue: { id, item, location, openedAt, projectName, syncState } }: IssueCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter();
  const status = item.resolution === null ? "open" : "resolved";
  const measurement = t("nailReports.issues.measurement", {
    observed: formatSpacing(item.observedSpacingIn),
    specified: formatSpacing(item.specSpacingIn),
  });

  return (
    <RecordCard
      title={location}
      chip={
        <StatusChip
          label={t(`nailReports.issues.statuses.${status}`)}
          tone={status === "open" ? "danger" : "success"}
        />
      }
      description={`${formatItemTitle(item)}\n${item.note || measurement}`}
      projectName={projectName}
      caption={formatShortDate(openedAt)}
      isPending={syncState === "pending"}
      onPress={() => navigation.navigate("NailIssue", { issueId: id })}
    />
  );
}
