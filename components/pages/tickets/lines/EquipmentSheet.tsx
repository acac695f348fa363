import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ButtonRow, TextField } from "@/components/common";

import { formatPriceInput, hoursSchema, priceSchema } from "../numberSchemas";
import type { EquipmentLine } from "../ticket";
import { type LineEditorProps, LineSheet } from "./LineSheet";
import { RecentItems } from "./RecentItems";

const equipmentSchema = z.object({
  item: z.string().trim().min(1).max(200),
  hours: hoursSchema,
  rateCents: priceSchema,
});

function getItemValues(line: EquipmentLine | undefined) {
  return { item: line?.item ?? "", rateCents: formatPriceInput(line?.rateCents) };
}

export function EquipmentSheet({ line, options, onSave, ...sheetProps }: LineEditorProps<EquipmentLine>) {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.lines" });
  const form = useForm({
    resolver: zodResolver(equipmentSchema),
    defaultValues: { ...getItemValues(line), hours: String(line?.hours ?? "") },
  });
  const { control } = form;
  const itemText = useWatch({ control, name: "item" });

  return (
    <LineSheet
      {...sheetProps}
      kind="equipment"
      form={form}
      onSubmit={(fields) => onSave({ kind: "equipment", ...fields })}
    >
      <RecentItems
        lines={line ? [] : options?.recentEquipment}
        itemText={itemText}
        onSelect={(recent) =>
          form.reset({ ...form.getValues(), ...getItemValues(recent) }, { keepDefaultValues: true })
        }
      />
      <TextField control={control} name="item" label={t("item")} />
      <ButtonRow>
        <TextField control={control} name="hours" label={t("hours")} suffix="h" inputMode="decimal" />
        <TextField control={control} name="rateCents" label={t("hourlyRate")} icon="dollar-sign" inputMode="decimal" />
      </ButtonRow>
    </LineSheet>
  );
}
