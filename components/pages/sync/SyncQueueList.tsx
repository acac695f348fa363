import { useTranslation } from "react-i18next";

import { EmptyState, Notice } from "@/components/common";
import { GroupedList } from "@/components/layout";
import { isConnectionError } from "@/services/api/errors";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { getErrorMessage } from "@/services/i18n";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import {
  flushSyncQueue,
  getOverallSyncState,
  type QueueRecord,
  selectPendingRecords,
  selectRejectedRecords,
  selectSyncError,
} from "@/services/sync";

import { QueueRecordRow } from "./QueueRecordRow";

export function SyncQueueList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pendingRecords = useAppSelector(selectPendingRecords);
  const rejectedRecords = useAppSelector(selectRejectedRecords);
  const error = useAppSelector(selectSyncError);
  const { data: projects } = useGetProjectsQuery();

  function getProjectName({ item }: QueueRecord) {
    return "projectId" in item ? projects?.find(({ id }) => id === item.projectId)?.name : undefined;
  }

  return (
    <GroupedList
      items={[...rejectedRecords, ...pendingRecords]}
      getKey={({ item }) => item.id}
      getSectionTitle={(record) =>
        t(getOverallSyncState(record) === "rejected" ? "sync.sections.rejected" : "sync.sections.pending")
      }
      renderItem={(record) => <QueueRecordRow record={record} projectName={getProjectName(record)} />}
      header={
        error !== null &&
        pendingRecords.length > 0 && (
          <Notice
            tone="warning"
            title={isConnectionError(error) ? t("common.noConnection") : getErrorMessage(error)}
            message={t("sync.retryHint")}
          />
        )
      }
      emptyState={
        <EmptyState icon="check" tone="success" title={t("sync.empty.title")} message={t("sync.empty.message")} />
      }
      onRefresh={() => dispatch(flushSyncQueue())}
    />
  );
}
