import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, ReasonSheet, showToast } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { formatTimeRange } from "@/components/pages/hours";
import type { TimeEntry } from "@/services/api/types";
import { useDateFormatter } from "@/services/useDateFormatter";

import { useApproveEntryMutation, useVoidEntryMutation } from "./services/api";

type EntryActionsProps = {
  entry: TimeEntry;
};

/** The footer of an entry's detail, for a user who may decide on it. */
export function EntryActions({ entry: { id, version, userName, inAt, outAt, status } }: EntryActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const [approveEntry, { isLoading: isApproving }] = useApproveEntryMutation();
  const [voidEntry] = useVoidEntryMutation();
  const [isVoiding, setIsVoiding] = useState(false);

  async function submitApproval() {
    const { error } = await approveEntry({ id, version });
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t("timesheets.approval.done", { count: 1 }));
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerOutline"
          size="compact"
          icon="ban"
          label={t("timesheets.void.action")}
          onPress={() => setIsVoiding(true)}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="pen"
          label={t("common.edit")}
          onPress={() => navigation.navigate("EditEntry", { entryId: id })}
        />
      </ButtonRow>
      {outAt !== null && status !== "approved" && (
        <Button icon="check" label={t("timesheets.approval.action")} isLoading={isApproving} onPress={submitApproval} />
      )}
      <ReasonSheet
        isVisible={isVoiding}
        isDestructive
        title={t("timesheets.void.title")}
        message={t("timesheets.void.message", { name: userName, times: formatTimeRange(inAt, outAt, formatter) })}
        confirmLabel={t("timesheets.void.confirm")}
        onConfirm={(editReason) => voidEntry({ id, version, editReason }).unwrap()}
        onClose={() => setIsVoiding(false)}
      />
    </>
  );
}
