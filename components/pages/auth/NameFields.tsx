import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextField } from "@/components/common";

const namePartSchema = z.string().trim().min(1).max(60);
export const nameSchema = z.object({ firstName: namePartSchema, lastName: namePartSchema });

type Name = z.input<typeof nameSchema>;

type NameFieldsProps<Values extends Name, Output> = {
  control: Control<Values, unknown, Output>;
};

export function NameFields<Values extends Name, Output>({ control }: NameFieldsProps<Values, Output>) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        control={control}
        name={"firstName" as Path<Values>}
        label={t("auth.firstName")}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name={"lastName" as Path<Values>}
        label={t("auth.lastName")}
        autoComplete="family-name"
        autoCapitalize="words"
      />
    </>
  );
}
