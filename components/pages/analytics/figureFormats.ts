import { minutesInHour } from "date-fns/constants";

const NO_VALUE = "–";

const hoursFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });
const percentFormat = new Intl.NumberFormat("en-US", { style: "percent", maximumFractionDigits: 1 });

/** 120850 → "2,014" */
export function formatWholeHours(minutes: number): string {
  return hoursFormat.format(minutes / minutesInHour);
}

/** 0.0625 → "6.3%" */
export function formatRatio(ratio: number | null): string {
  return ratio === null ? NO_VALUE : percentFormat.format(ratio);
}
