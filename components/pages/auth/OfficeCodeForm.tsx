import { useTranslation } from "react-i18next";

import { CodeForm } from "./CodeForm";

export function OfficeCodeForm() {
  const { t } = useTranslation();

  return (
    <CodeForm
      title={t("auth.officeCode.title")}
      instructions={t("auth.officeCode.instructions")}
      label={t("auth.officeCode.label")}
      hint={t("auth.officeCode.hint")}
      pattern={/^[a-z\d]{10}$/i}
      patternError={t("auth.officeCode.incomplete")}
      inputProps={{ autoCapitalize: "characters", autoComplete: "off" }}
    />
  );
}
