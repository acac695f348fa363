import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, Text } from "@/components/common";
import { getRejectionMessage } from "@/components/pages/sync";
import { useCompany } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { toCalendarDate } from "@/utils/calendar";
import { formatDistance, formatFaceScore } from "@/utils/format";
import { joinLabels } from "@/utils/labels";

import { ReviewCard } from "./ReviewCard";
import type { RejectedItem, RejectionDecision } from "../services/api";

type RejectionCardProps = {
  item: RejectedItem;
  onDecide: (decision: RejectionDecision) => void;
};

export function RejectionCard({ item, onDecide }: RejectionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const { formatTime, formatWeekdayDate } = useDateFormatter();
  const { workerId, workerName, occurredAt, distanceM, faceScore } = item;
  const typeLabels: Record<string, string> = t("sync.itemTypes", { returnObjects: true });

  const evidence = joinLabels(
    item.userId !== workerId && t("timesheets.rejection.sentBy", { name: item.userName }),
    distanceM !== null && t("timesheets.rejection.distance", { distance: formatDistance(distanceM) }),
    faceScore !== null && `${t("hours.punch.faceScore")}\u00A0${formatFaceScore(faceScore)}`,
  );

  return (
    <ReviewCard
      workerName={workerName}
      subtitle={joinLabels(formatWeekdayDate(occurredAt), item.projectName)}
      onPress={() =>
        navigation.navigate("PersonTimesheet", {
          userId: workerId,
          userName: workerName,
          date: toCalendarDate(occurredAt, timeZone),
        })
      }
      actions={
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            label={t("timesheets.rejection.dismiss.action")}
            onPress={() => onDecide("dismiss")}
          />
          {item.canApply && (
            <Button size="compact" label={t("timesheets.rejection.apply.action")} onPress={() => onDecide("apply")} />
          )}
        </ButtonRow>
      }
    >
      <Text variant="bodyMedium">
        {joinLabels(typeLabels[item.type] ?? t("timesheets.rejection.unknownType"), formatTime(occurredAt))}
      </Text>
      <Text color="danger">{getRejectionMessage(item.code)}</Text>
      {evidence !== "" && (
        <Text variant="caption" color="textSecondary">
          {evidence}
        </Text>
      )}
    </ReviewCard>
  );
}
