import { getCalendars } from "expo-localization";
import { t } from "i18next";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "./FieldFrame";
import { SelectField } from "./SelectField";

const US_TIME_ZONES = {
  "America/New_York": "eastern",
  "America/Chicago": "central",
  "America/Denver": "mountain",
  "America/Phoenix": "arizona",
  "America/Los_Angeles": "pacific",
  "America/Anchorage": "alaska",
  "Pacific/Honolulu": "hawaii",
  "America/Puerto_Rico": "atlantic",
} as const;

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "";
}

/** Returns the hint of a time that is entered in `timeZone`, unless that is the device's zone. */
export function getTimeZoneHint(timeZone: string): string | undefined {
  return timeZone === getDeviceTimeZone() ? undefined : t("forms.timeZoneHint", { city: getCityName(timeZone) });
}

/** Holds an IANA zone name. Offers the US zones, the device's zone and the current value. */
export function TimeZoneField<Values extends FieldValues, Output>(fieldProps: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const currentZone: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const otherZones = [...new Set([currentZone, getDeviceTimeZone()])].filter(
    (zone) => zone && !(zone in US_TIME_ZONES),
  );
  const options = [
    ...otherZones.map((zone) => ({ value: zone, label: getCityName(zone) })),
    ...Object.entries(US_TIME_ZONES).map(([zone, key]) => ({
      value: zone,
      label: t(`common.timeZones.${key}`),
      description: getCityName(zone),
    })),
  ];

  return <SelectField {...fieldProps} options={options} />;
}

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
