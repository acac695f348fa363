import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ModalSheet, SheetForm, showToast, SwitchField, TextField } from "@/components/common";
import type { CostCode } from "@/services/api/types";

import { useSaveCostCodeMutation } from "./services/api";

const costCodeSchema = z.object({
  code: z.string().trim().min(1).max(30),
  name: z.string().trim().min(1).max(120),
  isActive: z.boolean(),
});

type CostCodeSheetProps = {
  /** Omitted for a new cost code. */
  costCode?: CostCode;
  onClose: () => void;
};

export function CostCodeSheet({ costCode, onClose }: CostCodeSheetProps) {
  const { t } = useTranslation();
  const [saveCostCode] = useSaveCostCodeMutation();
  const form = useForm({
    resolver: zodResolver(costCodeSchema),
    defaultValues: costCode ?? { code: "", name: "", isActive: true },
  });

  async function submitCostCode(fields: z.output<typeof costCodeSchema>) {
    await saveCostCode({ id: costCode?.id, ...fields }).unwrap();
    showToast(t("common.saved"));
  }

  return (
    <ModalSheet isVisible title={t(costCode ? "company.costCodes.edit" : "company.costCodes.add")} onClose={onClose}>
      <SheetForm form={form} confirmLabel={t("common.save")} onSubmit={submitCostCode} onClose={onClose}>
        <TextField
          control={form.control}
          name="code"
          label={t("company.costCodes.code")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField control={form.control} name="name" label={t("company.costCodes.name")} />
        {costCode && (
          <SwitchField
            control={form.control}
            name="isActive"
            label={t("company.costCodes.isActive")}
            hint={t("company.costCodes.isActiveHint")}
          />
        )}
      </SheetForm>
    </ModalSheet>
  );
}
