import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ModalSheet, SheetForm, SwitchField, TextField } from "@/components/common";
import { allowEmptyText } from "@/services/formSchemas";

import { formatPriceInput, priceSchema } from "../numberSchemas";
import { type RateClass, useSaveRateClassMutation } from "../services/api";

const rateClassSchema = z.object({
  name: z.string().trim().min(1).max(60),
  hourlyRateCents: allowEmptyText(priceSchema),
  isActive: z.boolean(),
});

type RateClassSheetProps = {
  /** Has no `id` for a new rate class. */
  rateClass: Partial<RateClass>;
  onClose: () => void;
};

export function RateClassSheet({ rateClass, onClose }: RateClassSheetProps) {
  const { t } = useTranslation();
  const { id, name = "", hourlyRateCents, isActive = true } = rateClass;
  const [saveRateClass] = useSaveRateClassMutation();
  const form = useForm({
    resolver: zodResolver(rateClassSchema),
    defaultValues: { name, hourlyRateCents: formatPriceInput(hourlyRateCents), isActive },
  });

  return (
    <ModalSheet
      isVisible
      title={t(id ? "tickets.rateClasses.edit" : "tickets.rateClasses.add")}
      message={t(id ? "tickets.rateClasses.editMessage" : "tickets.rateClasses.addMessage")}
      onClose={onClose}
    >
      <SheetForm
        form={form}
        confirmLabel={t("common.save")}
        onSubmit={(fields) => saveRateClass({ id, ...fields }).unwrap()}
        onClose={onClose}
      >
        <TextField control={form.control} name="name" label={t("tickets.rateClasses.name")} />
        <TextField
          control={form.control}
          name="hourlyRateCents"
          label={t("tickets.lines.hourlyRate")}
          icon="dollar-sign"
          inputMode="decimal"
        />
        {id !== undefined && (
          <SwitchField control={form.control} name="isActive" label={t("tickets.rateClasses.isActive")} />
        )}
      </SheetForm>
    </ModalSheet>
  );
}
