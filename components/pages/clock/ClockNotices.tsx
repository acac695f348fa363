import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useFaceBlock, useOwnFaceTemplate } from "@/components/pages/face";
import { isProvisionalEntry, type LocalEntry } from "@/components/pages/hours";
import { useAppSelector } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { selectQueueRecords } from "@/services/sync";
import { useDateFormatter } from "@/services/useDateFormatter";
import { AUTO_CLOSE_HOURS } from "@/utils/workedTime";

import { ReportAnswerNotice } from "./ReportAnswerNotice";
import { SignOffNotice } from "./SignOffNotice";
import type { FirstAttempt } from "./useFirstAttempt";

type ClockNoticesProps = {
  lastEntry: LocalEntry | undefined;
  firstAttempt: FirstAttempt | undefined;
};

/** What the worker should know before the next punch. */
export function ClockNotices({ lastEntry, firstAttempt }: ClockNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const needsEnrollment = useOwnFaceTemplate().status === "not_enrolled";
  const blockMinutes = useFaceBlock(useCurrentUser().id);
  const isHelpRequestPending = useAppSelector((state) =>
    selectQueueRecords(state).some(({ item, syncState }) => item.type === "help_request" && syncState === "pending"),
  );

  return (
    <>
      {firstAttempt?.isHelpRequested && (
        <Notice
          icon="user-clock"
          title={t("clock.help.title")}
          message={t(isHelpRequestPending ? "clock.help.pending" : "clock.help.sent", {
            time: formatTime(firstAttempt.attemptedAt),
          })}
        />
      )}
      {blockMinutes > 0 && (
        <Notice tone="danger" icon="lock" message={t("clock.faceBlocked", { count: blockMinutes })} />
      )}
      {needsEnrollment && (
        <Notice
          icon="face-smile"
          title={t("clock.enrollment.title")}
          message={t("clock.enrollment.message")}
          onPress={() => navigation.navigate("FaceEnrollment")}
        />
      )}
      {lastEntry && isProvisionalEntry(lastEntry) && (
        <Notice
          tone="warning"
          title={t("clock.autoClosed.title")}
          message={t("clock.autoClosed.message", { hours: AUTO_CLOSE_HOURS })}
          onPress={() => navigation.navigate("TimeEntry", { entryId: lastEntry.id })}
        />
      )}
      <ReportAnswerNotice />
      {lastEntry && lastEntry.outAt !== null && !isProvisionalEntry(lastEntry) && <SignOffNotice entry={lastEntry} />}
    </>
  );
}
