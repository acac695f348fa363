import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet, showToast } from "@/components/common";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { signOut } from "@/services/session";
import { selectPendingCount } from "@/services/sync";

import { useDeleteAccountMutation } from "./services/api";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPendingItems = useAppSelector(selectPendingCount) > 0;
  const [deleteAccount] = useDeleteAccountMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function deleteAccountAndSignOut() {
    await deleteAccount().unwrap();
    await dispatch(signOut());
    showToast(t("more.deleteAccount.deleted"));
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={t("more.deleteAccount.action")}
        disabled={hasPendingItems}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("more.deleteAccount.confirmTitle")}
        message={t("more.deleteAccount.confirmMessage")}
        confirmLabel={t("more.deleteAccount.confirm")}
        isDestructive
        onConfirm={deleteAccountAndSignOut}
      />
    </>
  );
}
