import type { TFunction } from "i18next";

import { formatDecimalHours, formatDistance, formatDuration, formatTimeOfDay } from "@/utils/format";

import type { Alert } from "./services/api";

/** Builds the text from the alert's parameters, so that a cached alert follows a change of language. */
export function describeAlert(alert: Alert, t: TFunction): { title: string; detail: string } {
  const { type, userName, projectName } = alert;
  const { distanceM = 0, limitMinutes = 0, workedMinutes = 0, shiftStart } = alert.parameters;
  const values = {
    name: userName,
    project: projectName ?? "",
    distance: formatDistance(distanceM),
    worked: formatDuration(workedMinutes),
    limitHours: Number(formatDecimalHours(limitMinutes)),
    shiftStart: shiftStart ? formatTimeOfDay(shiftStart) : "",
  };

  return {
    title: t(getTitleKey(alert), values),
    detail: projectName === null ? t("alerts.faceTries") : t(`alerts.types.${type}.detail`, values),
  };
}

/** Returns why the alert needs no more attention, or null if it is unresolved. */
export function describeResolution({ type, resolvedAt }: Alert, t: TFunction): string | null {
  if (resolvedAt === null) {
    return null;
  }
  return type === "late_clock_in" ? t("alerts.resolutions.punchArrived") : t("alerts.resolutions.entryUpdated");
}

function getTitleKey({ type, resolvedAt, parameters: { workedMinutes = 0, limitMinutes = 0 } }: Alert) {
  if (type === "late_clock_in" && resolvedAt !== null) {
    return "alerts.wasOnTime";
  }
  return workedMinutes > limitMinutes ? "alerts.inOvertime" : (`alerts.types.${type}.title` as const);
}
