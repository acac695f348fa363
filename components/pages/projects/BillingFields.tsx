import { useTranslation } from "react-i18next";

import { EmailField, SectionHeading, TextField } from "@/components/common";

import type { ProjectFieldsProps } from "./projectSchema";

const MARKUP_FIELD_NAMES = ["laborMarkupPercent", "materialMarkupPercent", "equipmentMarkupPercent"] as const;

export function BillingFields({ control }: ProjectFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t("projects.billing.title")} />
      <TextField
        control={control}
        name="customerName"
        label={t("projects.billing.customerName")}
        autoCapitalize="words"
      />
      <EmailField control={control} name="customerEmail" label={t("projects.billing.customerEmail")} />
      {MARKUP_FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`projects.billing.${name}`)}
          inputMode="decimal"
          suffix="%"
        />
      ))}
    </>
  );
}
