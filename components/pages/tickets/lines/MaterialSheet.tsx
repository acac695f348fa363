import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ButtonRow, TextField } from "@/components/common";

import { formatPriceInput, priceSchema, quantitySchema } from "../numberSchemas";
import type { MaterialLine } from "../ticket";
import { type LineEditorProps, LineSheet } from "./LineSheet";
import { RecentItems } from "./RecentItems";

const materialSchema = z.object({
  item: z.string().trim().min(1).max(200),
  qty: quantitySchema,
  unit: z.string().trim().max(20),
  unitCostCents: priceSchema,
});

function getItemValues(line: MaterialLine | undefined) {
  return { item: line?.item ?? "", unit: line?.unit ?? "", unitCostCents: formatPriceInput(line?.unitCostCents) };
}

export function MaterialSheet({ line, options, onSave, ...sheetProps }: LineEditorProps<MaterialLine>) {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.lines" });
  const form = useForm({
    resolver: zodResolver(materialSchema),
    defaultValues: { ...getItemValues(line), qty: String(line?.qty ?? "") },
  });
  const { control } = form;
  const itemText = useWatch({ control, name: "item" });

  return (
    <LineSheet
      {...sheetProps}
      kind="material"
      form={form}
      onSubmit={(fields) => onSave({ kind: "material", ...fields })}
    >
      <RecentItems
        lines={line ? [] : options?.recentMaterials}
        itemText={itemText}
        onSelect={(recent) =>
          form.reset({ ...form.getValues(), ...getItemValues(recent) }, { keepDefaultValues: true })
        }
      />
      <TextField control={control} name="item" label={t("item")} />
      <ButtonRow>
        <TextField control={control} name="qty" label={t("quantity")} inputMode="decimal" />
        <TextField
          control={control}
          name="unit"
          label={t("unit")}
          placeholder={t("unitExample")}
          autoCapitalize="none"
        />
      </ButtonRow>
      <TextField control={control} name="unitCostCents" label={t("unitCost")} icon="dollar-sign" inputMode="decimal" />
    </LineSheet>
  );
}
