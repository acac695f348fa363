import { type FieldPath, type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { CalendarDate } from "@/utils/calendar";
import { formatTimeOfDay } from "@/utils/format";
import { listMatchingInstants } from "@/utils/wallClock";

import type { FieldProps } from "./FieldFrame";
import { SelectField } from "./SelectField";
import { TimeField } from "./TimeField";

type ZonedTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  date: CalendarDate;
  timeZone: string;
};

/** A time on `date`. When daylight saving repeats it, a second field, `${name}Occurrence`, asks which one is meant. */
export function ZonedTimeField<Values extends FieldValues, Output>({
  date,
  timeZone,
  ...fieldProps
}: ZonedTimeFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { control, name } = fieldProps;
  const time: string | undefined = useWatch({ control, name });

  return (
    <>
      <TimeField {...fieldProps} />
      {time && listMatchingInstants(date, time, timeZone).length > 1 ? (
        <SelectField
          control={control}
          name={`${name}Occurrence` as FieldPath<Values>}
          label={t("forms.repeatedTime.label", { time: formatTimeOfDay(time) })}
          options={[
            { value: 0, label: t("forms.repeatedTime.first") },
            { value: 1, label: t("forms.repeatedTime.second") },
          ]}
        />
      ) : null}
    </>
  );
}
