import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";

export function TechnicalErrorState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="warning"
      title={t("face.technicalError.title")}
      message={t("face.technicalError.message")}
    />
  );
}
