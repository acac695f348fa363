import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, type IconName, ListRow, ProgressBar, StatusChip, Text } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { theme, type Tone } from "@/constants/theme";
import { selectCrewMemberName } from "@/services/api/crewQueries";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import {
  getOccurredAt,
  type QueueRecord,
  removeQueueRecords,
  selectUploadProgress,
  type SyncItem,
} from "@/services/sync";
import { useDateFormatter } from "@/services/useDateFormatter";

import { RefusedFileActions } from "./RefusedFileActions";
import { getRejectionMessage } from "./rejectionMessage";

const ITEM_ICONS: Partial<Record<SyncItem["type"], IconName>> = {
  clock_in: "play",
  clock_out: "stop",
  break_start: "mug-hot",
  break_end: "mug-hot",
  switch_job: "right-left",
  crew_clock_in: "users",
  crew_clock_out: "users",
  crew_break_start: "mug-hot",
  crew_break_end: "mug-hot",
  foreman_clock_in: "user-pen",
  foreman_clock_out: "user-pen",
  photo_create: "camera",
  photo_update: "pen",
  photo_discard: "trash",
  ticket_create: "file-signature",
  ticket_update: "file-signature",
  ticket_line_save: "file-signature",
  ticket_line_delete: "file-signature",
  ticket_submit: "file-signature",
  ticket_void: "ban",
  ticket_sign: "file-signature",
  nail_report_save: "hammer",
  nail_report_submit: "hammer",
  nail_report_delete: "trash",
  nail_issue_resolve: "clipboard-check",
};

const STATUS_TONES = {
  pending: "warning",
  inReview: "danger",
  fileRefused: "danger",
  dismissed: "neutral",
} satisfies Record<string, Tone>;

function getRecordStatus({ syncState, dismissalReason, fileErrorCode }: QueueRecord): keyof typeof STATUS_TONES {
  if (fileErrorCode !== undefined) {
    return "fileRefused";
  }
  if (syncState !== "rejected") {
    return "pending";
  }
  return dismissalReason === undefined ? "inReview" : "dismissed";
}

type QueueRecordRowProps = { record: QueueRecord; projectName?: string };

export function QueueRecordRow({ record, projectName }: QueueRecordRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { formatDateTime } = useDateFormatter();
  const { item, code, dismissalReason, fileErrorCode } = record;
  const uploadProgress = useAppSelector((state) => selectUploadProgress(state, item.id));
  const workerName = useAppSelector((state) =>
    "userId" in item ? selectCrewMemberName(state, item.userId) : undefined,
  );
  const occurredAt = getOccurredAt(item);
  const status = getRecordStatus(record);

  function removeRecord() {
    dispatch(removeQueueRecords(user.id, [record])).catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon={ITEM_ICONS[item.type]}
        tone={STATUS_TONES[status]}
        title={t(`sync.itemTypes.${item.type}`)}
        subtitle={[workerName, formatDateTime(occurredAt), projectName].filter(Boolean).join("\n")}
        trailing={<StatusChip label={t(`sync.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      />
      {uploadProgress !== undefined && (
        <View style={styles.details}>
          <ProgressBar progress={uploadProgress} label={t("sync.uploadProgress")} />
        </View>
      )}
      {fileErrorCode !== undefined && (
        <View style={styles.details}>
          <RefusedFileActions record={record} errorCode={fileErrorCode} />
        </View>
      )}
      {code !== undefined && (
        <View style={styles.details}>
          <Text>{getRejectionMessage(code)}</Text>
          <Text variant="caption" color="textSecondary">
            {status === "dismissed" ? t("sync.dismissalReason", { reason: dismissalReason }) : t("sync.reviewHint")}
          </Text>
          {status === "dismissed" && (
            <Button variant="secondary" size="compact" label={t("sync.remove")} onPress={removeRecord} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: theme.spacing.sm, paddingBottom: theme.spacing.lg },
});
