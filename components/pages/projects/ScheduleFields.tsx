import { useTranslation } from "react-i18next";

import { MultiSelectField, SectionHeading, TimeField, TimeZoneField } from "@/components/common";
import { listWeekdayOptions } from "@/utils/weekdays";

import { NoWorkDatesField } from "./NoWorkDatesField";
import type { ProjectFieldsProps } from "./projectSchema";

export function ScheduleFields({ control }: ProjectFieldsProps) {
  const { t, i18n } = useTranslation();

  return (
    <>
      <SectionHeading title={t("projects.schedule.title")} />
      <TimeField control={control} name="shiftStart" label={t("projects.schedule.shiftStart")} />
      <TimeZoneField control={control} name="timeZone" label={t("projects.schedule.timeZone")} />
      <MultiSelectField
        control={control}
        name="workdays"
        label={t("projects.schedule.workdays")}
        placeholder={t("projects.schedule.noWorkdays")}
        options={listWeekdayOptions(i18n.language)}
      />
      <NoWorkDatesField control={control} />
    </>
  );
}
