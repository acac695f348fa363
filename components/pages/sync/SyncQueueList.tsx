import { useTranslation } from "react-i18next";

import { EmptyState, Notice } from "@/components/common";
import { GroupedList } from "@/components/layout";
import { isConnectionError } from "@/services/api/errors";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { getErrorMessage } from "@/services/i18n";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { flushSyncQueue, type QueueRecord, selectListedRecords, selectSyncError } from "@/services/sync";

import { QueueRecordRow } from "./QueueRecordRow";

export function SyncQueueList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectListedRecords);
  const error = useAppSelector(selectSyncError);
  const { data: projects } = useGetProjectsQuery();
  const rejectedRecords = records.filter(({ syncState }) => syncState === "rejected");
  const pendingRecords = records.filter(({ syncState }) => syncState === "pending");

  function getProjectName({ item }: QueueRecord) {
    return "projectId" in item ? projects?.find(({ id }) => id === item.projectId)?.name : undefined;
  }

  return (
    <GroupedList
      items={[...rejectedRecords, ...pendingRecords]}
      getKey={({ item }) => item.id}
      getSectionTitle={({ syncState }) =>
        t(syncState === "rejected" ? "sync.sections.rejected" : "sync.sections.pending")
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
