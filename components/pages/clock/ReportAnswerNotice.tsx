import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, ModalSheet, Notice, Text } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";

import { useUnreadAnswer } from "./useUnreadAnswer";

/** Shows the answer to a "Report a problem" message until the worker has read it. */
export function ReportAnswerNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useDateFormatter();
  const { request, markAnswerRead } = useUnreadAnswer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (request === undefined) {
    return null;
  }

  function closeSheet() {
    setIsSheetVisible(false);
    markAnswerRead();
  }

  const { date, entryId, message, resolvedByName, resolutionReason } = request;
  const labels = { title: t("clock.reportAnswer.title"), message: formatLongDate(date) };
  return (
    <>
      <Notice icon="comment-dots" {...labels} onPress={() => setIsSheetVisible(true)} />
      <ModalSheet isVisible={isSheetVisible} {...labels} onClose={closeSheet}>
        <MessageCard label={t("clock.reportAnswer.report")} message={message} />
        <MessageCard label={t("clock.reportAnswer.answer", { name: resolvedByName })} message={resolutionReason} />
        <Button label={t("common.done")} onPress={closeSheet} />
        {entryId !== null && (
          <Button
            variant="secondary"
            label={t("clock.reportAnswer.openEntry")}
            onPress={() => {
              closeSheet();
              navigation.navigate("TimeEntry", { entryId });
            }}
          />
        )}
      </ModalSheet>
    </>
  );
}

type MessageCardProps = { label: string; message: string };

function MessageCard({ label, message }: MessageCardProps) {
  return (
    <Card>
      <Text variant="captionMedium" color="textSecondary">
        {label}
      </Text>
      <Text>{message}</Text>
    </Card>
  );
}
