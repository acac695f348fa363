import { useTranslation } from "react-i18next";

import { Button } from "@/components/common";
import { showErrorToast } from "@/components/layout";

import { ApprovalSheet } from "./ApprovalSheet";
import { type TimesheetFilter, useFetchAllTimesheetsMutation } from "../services/api";

type ApproveWeekButtonProps = {
  filter: TimesheetFilter;
};

/** Covers everyone whom `filter` matches, not only the pages that the list has loaded. */
export function ApproveWeekButton({ filter }: ApproveWeekButtonProps) {
  const { t } = useTranslation();
  const [fetchAllTimesheets, { data: timesheets, isLoading, reset }] = useFetchAllTimesheetsMutation();

  async function openSheet() {
    const { error } = await fetchAllTimesheets(filter);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <Button icon="check" label={t("timesheets.approval.weekAction")} isLoading={isLoading} onPress={openSheet} />
      {timesheets && (
        <ApprovalSheet timesheets={timesheets} isFilteredByProject={filter.projectId !== undefined} onClose={reset} />
      )}
    </>
  );
}
