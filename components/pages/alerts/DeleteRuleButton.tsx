import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet, showToast } from "@/components/common";

import { useDeleteAlertRuleMutation } from "./services/api";

type DeleteRuleButtonProps = {
  ruleId: string;
};

export function DeleteRuleButton({ ruleId }: DeleteRuleButtonProps) {
  const { t } = useTranslation();
  const [deleteAlertRule] = useDeleteAlertRuleMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRule() {
    await deleteAlertRule(ruleId).unwrap();
    showToast(t("alerts.deletion.done"));
  }

  return (
    <>
      <Button variant="dangerOutline" label={t("alerts.deletion.action")} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t("alerts.deletion.title")}
        message={t("alerts.deletion.message")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteRule}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
