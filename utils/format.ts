import { tz } from "@date-fns/tz";
import { differenceInMinutes, format, formatDistanceStrict, parseISO } from "date-fns";
import { minutesInHour } from "date-fns/constants";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";

import type { CalendarDate, Instant } from "@/utils/calendar";
import type { Coordinates } from "@/utils/geofence";

const METERS_PER_KILOMETER = 1000;
const CENTS_PER_DOLLAR = 100;
// The no-break space keeps AM or PM on the same line as the digits.
const TIME_PATTERN = "h:mm\u00a0a";

const DATE_FORMATS = {
  en: { locale: enUS, short: "MMM d", medium: "MMM d, yyyy", weekday: "EEE, MMM d", long: "EEEE, MMMM d" },
  es: { locale: es, short: "d MMM", medium: "d MMM yyyy", weekday: "EEE d MMM", long: "EEEE, d 'de' MMMM" },
};

// US English and US Spanish write numbers, dollars and unit symbols alike, so these take no language.
const dollarFormat = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });
const integerFormat = new Intl.NumberFormat("en-US");
const kilometerFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 1 });

/** 483 → "8 h 03 m" */
export function formatDuration(minutes: number): string {
  const remainder = String(minutes % minutesInHour).padStart(2, "0");
  return `${integerFormat.format(Math.floor(minutes / minutesInHour))} h ${remainder} m`;
}

/** 483 → "8.05" */
export function formatDecimalHours(minutes: number, fractionDigits = 2): string {
  return (minutes / minutesInHour).toFixed(fractionDigits);
}

/** 400.3 → "400 m"; 12340 → "12.3 km" */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < METERS_PER_KILOMETER
    ? `${roundedM}\u00a0m`
    : `${kilometerFormat.format(roundedM / METERS_PER_KILOMETER)}\u00a0km`;
}

/** "32.77742, -96.79700", which is precise to about one meter. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)},\u00a0${lng.toFixed(5)}`;
}

/** 0.931 → "0.93" */
export function formatFaceScore(faceScore: number): string {
  return faceScore.toFixed(2);
}

/** 125000 → "$1,250.00" */
export function formatMoney(cents: number): string {
  return dollarFormat.format(cents / CENTS_PER_DOLLAR);
}

/** Instants are shown in `timeZone`. A `CalendarDate` is shown as the same day in every zone. */
export function createDateFormatter(language: string, timeZone: string) {
  const isSpanish = language === "es";
  const { locale, ...patterns } = isSpanish ? DATE_FORMATS.es : DATE_FORMATS.en;
  const context = { in: tz(timeZone) };

  function createPatternFormatter(pattern: string): (value: Instant | CalendarDate) => string {
    return (value) =>
      format(typeof value === "string" ? parseISO(value, context) : value, pattern, { locale, ...context });
  }
  const formatShortDate = createPatternFormatter(patterns.short);
  const formatDayOfMonth = createPatternFormatter("d");

  return {
    /** "6:58 AM" */
    formatTime: createPatternFormatter(TIME_PATTERN),
    /** "Oct 8, 6:58 AM" */
    formatDateTime: createPatternFormatter(`${patterns.short}, ${TIME_PATTERN}`),
    /** "Oct 8" */
    formatShortDate,
    /** "Oct 8, 2026" */
    formatDate: createPatternFormatter(patterns.medium),
    /** "Thu, Oct 8" */
    formatWeekdayDate: createPatternFormatter(patterns.weekday),
    /** "Thursday, October 8". Capitalized in Spanish too, since it starts a line. */
    formatLongDate: (value: Instant | CalendarDate) =>
      createPatternFormatter(patterns.long)(value).replace(/^./, (initial) => initial.toUpperCase()),
    /** "Thu" */
    formatWeekday: createPatternFormatter("EEE"),
    /** "T" */
    formatWeekdayInitial: createPatternFormatter("EEEEE"),
    /** "8" */
    formatDayOfMonth,

    /** "Oct 5 – 11", or "Sep 28 – Oct 4" across months. */
    formatDateRange(start: CalendarDate, end: CalendarDate): string {
      if (start === end) {
        return formatShortDate(start);
      }
      const formatMonth = createPatternFormatter("yyyy-MM");
      const isSameMonth = formatMonth(start) === formatMonth(end);
      const formatStart = isSameMonth && isSpanish ? formatDayOfMonth : formatShortDate;
      const formatEnd = isSameMonth && !isSpanish ? formatDayOfMonth : formatShortDate;
      return `${formatStart(start)} – ${formatEnd(end)}`;
    },

    /** "5 minutes ago". An `instant` after `now` counts as recent, since the phone's clock can lag the server's. */
    formatRelativeTime(instant: Instant, now: Instant): string {
      if (differenceInMinutes(now, instant) < 1) {
        return locale.formatDistance("lessThanXMinutes", 1, { addSuffix: true, comparison: -1 });
      }
      return formatDistanceStrict(instant, now, { locale, addSuffix: true, roundingMethod: "floor" });
    },
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** Formats a wall-clock time such as `Project.shiftStart`: "07:00" → "7:00 AM". */
export function formatTimeOfDay(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), TIME_PATTERN);
}
