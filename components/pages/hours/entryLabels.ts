import { t } from "i18next";

import type { IconName, Tone } from "@/components/common";
import { type DateFormatter, formatDuration } from "@/utils/format";
import type { BreakTimes } from "@/utils/workedTime";

import { isProvisionalEntry, type LocalEntry } from "./localEntries";

export const BREAK_ICONS: Record<BreakTimes["type"], IconName> = { meal: "utensils", rest: "mug-hot" };

const STATUS_TONES = {
  voided: "neutral",
  rejected: "danger",
  pending: "warning",
  autoClosed: "warning",
  inReview: "warning",
  open: "success",
  closed: "neutral",
  edited: "primary",
  approved: "success",
} as const satisfies Record<string, Tone>;

type DisplayStatus = keyof typeof STATUS_TONES;

/** Returns the one status that matters most to the reader. */
export function getDisplayStatus(entry: LocalEntry): DisplayStatus {
  if (entry.voidedAt !== null) return "voided";
  if (entry.hasRejectedPunch) return "rejected";
  if (entry.syncState === "pending") return "pending";
  if (isProvisionalEntry(entry)) return "autoClosed";
  return entry.needsReview && entry.status === "closed" ? "inReview" : entry.status;
}

export function getStatusChipProps(status: DisplayStatus): { label: string; tone: Tone } {
  return { label: t(`hours.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** ["2 h 30 m overtime", "1 h 00 m double time"], without the pay classes that have no minutes. */
export function listOvertimeLabels({
  overtimeMinutes,
  doubleTimeMinutes,
}: Record<"overtimeMinutes" | "doubleTimeMinutes", number>): string[] {
  return [
    overtimeMinutes > 0 && t("hours.overtime", { duration: formatDuration(overtimeMinutes) }),
    doubleTimeMinutes > 0 && t("hours.doubleTime", { duration: formatDuration(doubleTimeMinutes) }),
  ].filter((label) => label !== false);
}

/** "7:00 AM – 3:30 PM", or "7:00 AM – now" while `end` is null. */
export function formatTimeRange(start: string, end: string | null, { formatTime }: DateFormatter): string {
  return `${formatTime(start)} – ${end === null ? t("hours.now") : formatTime(end)}`;
}
