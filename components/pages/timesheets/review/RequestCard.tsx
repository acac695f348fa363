import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, Notice, Text } from "@/components/common";
import type { CorrectionRequest } from "@/components/pages/hours";
import { useCurrentUser } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";

import { canDecideTime } from "../permissions";
import { ReviewCard } from "./ReviewCard";

type RequestCardProps = {
  request: CorrectionRequest;
  onAnswer: () => void;
};

export function RequestCard({ request: { userId, userName, entryId, date, message }, onAnswer }: RequestCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useDateFormatter();

  const correctionAction = entryId
    ? { label: t("timesheets.editor.editTitle"), onPress: () => navigation.navigate("EditEntry", { entryId }) }
    : { label: t("timesheets.editor.addTitle"), onPress: () => navigation.navigate("AddEntry", { userId, date }) };

  const actions = canDecideTime(useCurrentUser(), userId) ? (
    <ButtonRow>
      <Button variant="secondary" size="compact" {...correctionAction} />
      <Button size="compact" label={t("timesheets.request.action")} onPress={onAnswer} />
    </ButtonRow>
  ) : (
    <Notice tone="neutral" message={t("errors.own_time")} />
  );

  return (
    <ReviewCard
      workerName={userName}
      subtitle={formatWeekdayDate(date)}
      actions={actions}
      onPress={() =>
        entryId
          ? navigation.navigate("TimeEntry", { entryId })
          : navigation.navigate("PersonTimesheet", { userId, userName, date })
      }
    >
      <Text>{message}</Text>
    </ReviewCard>
  );
}
