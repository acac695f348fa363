import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet, DetailRow, ListCard, ModalSheet, Notice, showToast } from "@/components/common";
import { sumBy } from "@/utils/sum";

import { type Timesheet, useApproveEntriesMutation } from "../services/api";

/** The limit of `POST /time-entries/approve`. */
const MAX_BATCH_SIZE = 5000;

type ApprovalSheetProps = {
  timesheets: Timesheet[];
  isFilteredByProject: boolean;
  onClose: () => void;
};

/** Open while it is mounted. */
export function ApprovalSheet({ timesheets, isFilteredByProject, onClose }: ApprovalSheetProps) {
  const { t } = useTranslation();
  const [approveEntries] = useApproveEntriesMutation();
  const entryIds = timesheets.flatMap(({ approvableEntryIds }) => approvableEntryIds);
  const people = timesheets.filter(({ approvableEntryIds }) => approvableEntryIds.length > 0);
  const flaggedCount = sumBy(timesheets, ({ flaggedEntryCount }) => flaggedEntryCount);
  const openCount = sumBy(timesheets, ({ openEntryCount }) => openEntryCount);

  async function approveInBatches() {
    let approvedCount = 0;
    for (let start = 0; start < entryIds.length; start += MAX_BATCH_SIZE) {
      const { approvedIds } = await approveEntries(entryIds.slice(start, start + MAX_BATCH_SIZE)).unwrap();
      approvedCount += approvedIds.length;
    }
    if (approvedCount === entryIds.length) {
      showToast(t("timesheets.approval.done", { count: approvedCount }));
    } else {
      showToast(t("timesheets.approval.partlyDone", { approvedCount, totalCount: entryIds.length }), "error");
    }
  }

  const skippedCounts = (
    <ListCard>
      {flaggedCount > 0 && <DetailRow label={t("timesheets.approval.skippedFlagged")} value={String(flaggedCount)} />}
      {openCount > 0 && <DetailRow label={t("timesheets.approval.skippedOpen")} value={String(openCount)} />}
    </ListCard>
  );

  if (entryIds.length === 0) {
    return (
      <ModalSheet
        isVisible
        title={t("timesheets.approval.emptyTitle")}
        message={t("timesheets.approval.emptyMessage")}
        onClose={onClose}
      >
        {skippedCounts}
        <Button variant="secondary" label={t("common.close")} onPress={onClose} />
      </ModalSheet>
    );
  }
  return (
    <ConfirmationSheet
      isVisible
      title={t("timesheets.approval.title", { count: entryIds.length })}
      message={t("timesheets.approval.message", { count: people.length, name: people[0]?.userName })}
      confirmLabel={t("timesheets.approval.action")}
      onConfirm={approveInBatches}
      onClose={onClose}
    >
      {isFilteredByProject && <Notice message={t("timesheets.approval.otherProjects")} />}
      {skippedCounts}
    </ConfirmationSheet>
  );
}
