import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField, DetailRow, ListCard, ModalSheet, SheetForm, showToast, TextField } from "@/components/common";
import { createDecimalSchema } from "@/services/formSchemas";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useToday } from "@/services/useNow";
import { formatMoney } from "@/utils/format";

import { type User, useSetPayRateMutation } from "./services/api";

const payRateSchema = z.object({
  hourlyRateCents: z
    .string()
    .transform((text) => text.replace("$", ""))
    .pipe(createDecimalSchema({ min: 1, max: 1000 }))
    .transform((dollars) => Math.round(dollars * 100)),
  effectiveFrom: z.string(),
});

type PayRateSheetProps = {
  user: User;
  onClose: () => void;
};

export function PayRateSheet({ user, onClose }: PayRateSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const [setPayRate] = useSetPayRateMutation();
  // The first rate also covers all earlier days, so it needs no start date.
  const hasPayRate = Boolean(user.payRates?.length);
  const form = useForm({
    resolver: zodResolver(payRateSchema),
    defaultValues: { hourlyRateCents: "", effectiveFrom: today },
  });

  async function savePayRate(fields: z.output<typeof payRateSchema>) {
    await setPayRate({ userId: user.id, ...fields }).unwrap();
    showToast(t("common.saved"));
  }

  return (
    <ModalSheet isVisible title={t("people.pay.title")} message={t("people.pay.message")} onClose={onClose}>
      <ListCard>
        {user.payRates?.map(({ id, effectiveFrom, hourlyRateCents }, index) => (
          <DetailRow
            key={id}
            label={index === 0 ? t("people.pay.fromStart") : t("people.pay.from", { date: formatDate(effectiveFrom) })}
            value={formatMoney(hourlyRateCents)}
          />
        ))}
      </ListCard>
      <SheetForm form={form} confirmLabel={t("common.save")} onSubmit={savePayRate} onClose={onClose}>
        <TextField control={form.control} name="hourlyRateCents" label={t("people.pay.rate")} inputMode="decimal" />
        {hasPayRate && <DateField control={form.control} name="effectiveFrom" label={t("people.pay.effectiveFrom")} />}
      </SheetForm>
    </ModalSheet>
  );
}
