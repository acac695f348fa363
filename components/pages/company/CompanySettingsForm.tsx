import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SelectField, showToast, TextField, TimeZoneField } from "@/components/common";
import { FormScreen } from "@/components/layout";
import { createIntegerSchema } from "@/services/formSchemas";
import { useCompany } from "@/services/session";
import { listWeekdayOptions } from "@/utils/weekdays";

import { useUpdateCompanyMutation } from "./services/api";

const settingsSchema = z.object({
  name: z.string().trim().min(1).max(120),
  timeZone: z.string(),
  weekStartDay: z.literal([1, 2, 3, 4, 5, 6, 7]),
  lateGraceMin: createIntegerSchema({ min: 0, max: 120 }),
});

export function CompanySettingsForm() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { name, timeZone, weekStartDay, lateGraceMin, calendarLockedAt } = useCompany();
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: { name, timeZone, weekStartDay, lateGraceMin: String(lateGraceMin) },
  });
  const isCalendarLocked = calendarLockedAt !== null;

  function closeForm() {
    showToast(t("common.saved"));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("company.settings.title")}
      submitLabel={t("common.save")}
      onSubmit={(fields) => updateCompany(fields).unwrap()}
      onSuccess={closeForm}
    >
      <TextField control={form.control} name="name" label={t("company.settings.name")} autoCapitalize="words" />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label={t("company.settings.timeZone")}
        hint={t(isCalendarLocked ? "company.settings.calendarLocked" : "company.settings.timeZoneHint")}
        disabled={isCalendarLocked}
      />
      <SelectField
        control={form.control}
        name="weekStartDay"
        label={t("company.settings.weekStartDay")}
        hint={t(isCalendarLocked ? "company.settings.calendarLocked" : "company.settings.weekStartDayHint")}
        disabled={isCalendarLocked}
        options={listWeekdayOptions(i18n.language)}
      />
      <TextField
        control={form.control}
        name="lateGraceMin"
        label={t("company.settings.lateGraceMin")}
        hint={t("company.settings.lateGraceMinHint")}
        inputMode="numeric"
        suffix="min"
      />
    </FormScreen>
  );
}
