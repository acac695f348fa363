import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SelectField, TextField } from "@/components/common";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import { hoursSchema } from "../numberSchemas";
import type { LaborLine } from "../ticket";
import { type LineEditorProps, LineSheet } from "./LineSheet";

const laborSchema = z.object({
  userId: z.string().min(1),
  name: z.string(),
  hours: hoursSchema,
  trade: z.string().trim().max(60),
  rateClass: z.string(),
});

export function LaborSheet({ line, options, onSave, ...sheetProps }: LineEditorProps<LaborLine>) {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.lines" });
  const user = useCurrentUser();
  const isForeman = hasRole(user, "foreman");
  const currentWorker = { userId: user.id, name: user.name, trade: user.trade };
  const { userId, name, trade } = line ?? (isForeman ? { userId: "", name: "", trade: "" } : currentWorker);
  const form = useForm({
    resolver: zodResolver(laborSchema),
    defaultValues: { userId, name, trade, hours: String(line?.hours ?? ""), rateClass: line?.rateClass ?? "" },
  });
  const { control } = form;

  // The line's worker and rate class stay selectable after they have left the project or been hidden.
  const workers = [...(options?.crew ?? []), currentWorker, ...(line ? [line] : [])];
  const workersById = new Map(workers.map((worker) => [worker.userId, worker]));
  const rateClasses = [...new Set(["", ...(options?.rateClasses ?? []), line?.rateClass ?? ""])];

  const fillWorkerFields = useEffectEvent((workerId: string) => {
    form.setValue("name", workersById.get(workerId)?.name ?? "");
    form.setValue("trade", workersById.get(workerId)?.trade ?? "");
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name: fieldName, values }) => fieldName === "userId" && fillWorkerFields(values.userId),
      }),
    [form],
  );

  return (
    <LineSheet {...sheetProps} kind="labor" form={form} onSubmit={(fields) => onSave({ kind: "labor", ...fields })}>
      {isForeman && (
        <SelectField
          control={control}
          name="userId"
          label={t("worker")}
          options={[...workersById].map(([value, worker]) => ({
            value,
            label: worker.name,
            description: worker.trade,
          }))}
        />
      )}
      <TextField control={control} name="hours" label={t("hours")} suffix="h" inputMode="decimal" />
      <TextField control={control} name="trade" label={t("trade")} />
      {isForeman && rateClasses.length > 1 && (
        <SelectField
          control={control}
          name="rateClass"
          label={t("rateClass")}
          options={rateClasses.map((value) => ({ value, label: value || t("defaultRateClass") }))}
        />
      )}
    </LineSheet>
  );
}
