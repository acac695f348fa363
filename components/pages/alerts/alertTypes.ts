import type { Appearance } from "@/components/common";

import type { AlertType } from "./services/api";

export const ALERT_APPEARANCES: Record<AlertType, Appearance> = {
  late_clock_in: { icon: "clock", tone: "warning" },
  approaching_overtime: { icon: "hourglass-half", tone: "warning" },
  outside_fence_attempt: { icon: "location-dot", tone: "danger" },
  face_mismatch: { icon: "user-xmark", tone: "danger" },
  missed_clock_out: { icon: "moon", tone: "primary" },
};

/** In display order. */
export const ALERT_TYPES = Object.keys(ALERT_APPEARANCES) as AlertType[];

export const THRESHOLDS = {
  late_clock_in: { defaultMinutes: 0, maxMinutes: 240 },
  approaching_overtime: { defaultMinutes: 120, maxMinutes: 2400 },
};

export function hasThreshold(type: AlertType): type is keyof typeof THRESHOLDS {
  return type in THRESHOLDS;
}
