import { listWeekDates } from "@/utils/calendar";

const ANY_MONDAY = "2024-01-01";

/** Returns the weekday names with their ISO numbers: 1 is Monday and 7 is Sunday. */
export function listWeekdayOptions(language: string): { value: number; label: string }[] {
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: "long", timeZone: "UTC" });
  return listWeekDates(ANY_MONDAY).map((date, index) => ({
    value: index + 1,
    label: weekdayFormat.format(new Date(date)),
  }));
}
