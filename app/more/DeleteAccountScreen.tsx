import { useTranslation } from "react-i18next";

import { ScreenContainer } from "@/components/layout";
import { PendingItemsNotice } from "@/components/pages/auth";
import { DeleteAccountButton, DeletionSummary } from "@/components/pages/more";

export function DeleteAccountScreen() {
  const { t } = useTranslation();

  return (
    <ScreenContainer
      title={t("more.deleteAccount.title")}
      banner={<PendingItemsNotice message={t("more.deleteAccount.pending")} />}
      footer={<DeleteAccountButton />}
    >
      <DeletionSummary />
    </ScreenContainer>
  );
}
