import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";

export function AccessDeniedState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title={t("common.accessDenied.title")}
      message={t("common.accessDenied.message")}
    />
  );
}
