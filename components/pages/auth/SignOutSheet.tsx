import { useTranslation } from "react-i18next";

import { ConfirmationSheet, type SheetVisibilityProps } from "@/components/common";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { signOut, useCurrentUser } from "@/services/session";
import { selectPendingCount } from "@/services/sync";

import { PendingItemsNotice } from "./PendingItemsNotice";

export function SignOutSheet(visibilityProps: SheetVisibilityProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const hasPendingItems = useAppSelector(selectPendingCount) > 0;

  return (
    <ConfirmationSheet
      {...visibilityProps}
      title={t("auth.signOut.title")}
      message={email === null ? t("auth.signOut.needsOfficeCode") : t("auth.signOut.needsEmailCode")}
      confirmLabel={hasPendingItems ? t("auth.signOut.confirmWithPendingItems") : t("auth.signOut.action")}
      isDestructive={hasPendingItems}
      onConfirm={() => dispatch(signOut())}
    >
      <PendingItemsNotice message={t("auth.signOut.pending")} />
    </ConfirmationSheet>
  );
}
