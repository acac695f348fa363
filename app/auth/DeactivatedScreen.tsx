import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { PendingItemsNotice, SignOutButton } from "@/components/pages/auth";

export function DeactivatedScreen() {
  const { t } = useTranslation();

  return (
    <ScreenContainer
      title={t("common.appName")}
      banner={<PendingItemsNotice message={t("auth.deactivated.pending")} />}
      footer={<SignOutButton />}
      isFooterTransparent
    >
      <EmptyState
        icon="user-lock"
        tone="neutral"
        title={t("auth.deactivated.title")}
        message={t("auth.deactivated.message")}
      />
    </ScreenContainer>
  );
}
