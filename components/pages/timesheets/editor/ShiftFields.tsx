import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField, getTimeZoneHint, SwitchField, ZonedTimeField } from "@/components/common";
import { useCompany } from "@/services/session";
import { useToday } from "@/services/useNow";

import { type EntryFormValues, type EntryInput, getClockOutDate } from "./entrySchema";

type ShiftFieldsProps = {
  control: Control<EntryFormValues, unknown, EntryInput>;
  isOpen: boolean;
};

export function ShiftFields({ control, isOpen }: ShiftFieldsProps) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const [date, inAt, outAt, endsNextDay] = useWatch({ control, name: ["date", "inAt", "outAt", "endsNextDay"] });
  const canEndNextDay = endsNextDay || (outAt !== "" && outAt <= inAt);

  return (
    <>
      <DateField control={control} name="date" label={t("hours.report.date")} maxDate={useToday()} />
      <ZonedTimeField
        control={control}
        name="inAt"
        label={t("hours.fields.clock_in")}
        hint={getTimeZoneHint(timeZone)}
        date={date}
        timeZone={timeZone}
      />
      <ZonedTimeField
        control={control}
        name="outAt"
        label={t("hours.fields.clock_out")}
        hint={isOpen && outAt === "" ? t("timesheets.editor.openHint") : undefined}
        date={getClockOutDate({ date, inAt, outAt, endsNextDay })}
        timeZone={timeZone}
      />
      {canEndNextDay && <SwitchField control={control} name="endsNextDay" label={t("timesheets.editor.endsNextDay")} />}
    </>
  );
}
