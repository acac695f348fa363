import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReasonSheet, showToast } from "@/components/common";
import { PaginatedList } from "@/components/layout";

import { RejectionCard } from "./RejectionCard";
import {
  type RejectedItem,
  type RejectionDecision,
  useGetUnresolvedRejectionsInfiniteQuery,
  useResolveRejectionMutation,
} from "../services/api";

type RejectionListProps = {
  emptyState: ReactNode;
};

export function RejectionList({ emptyState }: RejectionListProps) {
  const { t } = useTranslation();
  const query = useGetUnresolvedRejectionsInfiniteQuery();
  const [resolveRejection] = useResolveRejectionMutation();
  const [selection, setSelection] = useState<{ item: RejectedItem; decision: RejectionDecision }>();

  return (
    <>
      <PaginatedList<RejectedItem>
        query={query}
        variant="cards"
        getKey={({ id }) => id}
        renderItem={(item) => <RejectionCard item={item} onDecide={(decision) => setSelection({ item, decision })} />}
        emptyState={emptyState}
      />
      {selection && (
        <ReasonSheet
          isVisible
          isDestructive={selection.decision === "dismiss"}
          title={t(`timesheets.rejection.${selection.decision}.title`)}
          message={t(`timesheets.rejection.${selection.decision}.message`, { name: selection.item.userName })}
          confirmLabel={t(`timesheets.rejection.${selection.decision}.action`)}
          onConfirm={async (reason) => {
            await resolveRejection({ id: selection.item.id, decision: selection.decision, reason }).unwrap();
            showToast(t(`timesheets.rejection.${selection.decision}.done`));
          }}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
