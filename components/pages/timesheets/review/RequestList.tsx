import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReasonSheet, showToast } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import type { CorrectionRequest } from "@/components/pages/hours";

import { RequestCard } from "./RequestCard";
import { useGetUnresolvedRequestsInfiniteQuery, useResolveRequestMutation } from "../services/api";

type RequestListProps = {
  emptyState: ReactNode;
};

export function RequestList({ emptyState }: RequestListProps) {
  const { t } = useTranslation();
  const query = useGetUnresolvedRequestsInfiniteQuery();
  const [resolveRequest] = useResolveRequestMutation();
  const [selectedRequest, setSelectedRequest] = useState<CorrectionRequest>();

  return (
    <>
      <PaginatedList
        query={query}
        variant="cards"
        getKey={({ id }) => id}
        renderItem={(request) => <RequestCard request={request} onAnswer={() => setSelectedRequest(request)} />}
        emptyState={emptyState}
      />
      {selectedRequest && (
        <ReasonSheet
          isVisible
          title={t("timesheets.request.title", { name: selectedRequest.userName })}
          message={t("timesheets.request.message")}
          label={t("timesheets.request.label")}
          confirmLabel={t("timesheets.request.confirm")}
          onConfirm={async (reason) => {
            await resolveRequest({ id: selectedRequest.id, reason }).unwrap();
            showToast(t("timesheets.request.done"));
          }}
          onClose={() => setSelectedRequest(undefined)}
        />
      )}
    </>
  );
}
