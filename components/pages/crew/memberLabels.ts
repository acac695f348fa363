import { t } from "i18next";

import { type DateFormatter, formatDistance } from "@/utils/format";
import { joinLabels } from "@/utils/labels";

import type { CrewMember } from "./crewMembers";

/** Returns undefined unless the member tried to punch and could not. */
export function describeRefusal(
  { helpRequest, blockedAttempt }: CrewMember,
  { formatTime }: DateFormatter,
): string | undefined {
  if (helpRequest !== null) {
    const request = t(`crew.helpRequests.${helpRequest.punchType}`, { time: formatTime(helpRequest.firstAttemptAt) });
    return `${request}\n${t(`crew.causes.${helpRequest.cause}`)}`;
  }
  if (blockedAttempt !== null) {
    const { kind, attemptedAt, distanceM } = blockedAttempt;
    return t(`crew.attempts.${kind}`, { time: formatTime(attemptedAt), distance: formatDistance(distanceM ?? 0) });
  }
  return undefined;
}

export function describePunches(member: CrewMember, formatter: DateFormatter, nowMs: number): string {
  const { state, inAt, outAt, lastSyncAt, trade } = member;
  if (state === "not_in") {
    const lastSync = lastSyncAt
      ? t("crew.lastSync", { age: formatter.formatRelativeTime(lastSyncAt, nowMs) })
      : t("crew.neverSynced");
    return `${t("crew.noPunch")}\n${lastSync}`;
  }
  const clockIn = inAt && t("crew.inAt", { time: formatter.formatTime(inAt) });
  const clockOut = outAt && t("crew.outAt", { time: formatter.formatTime(outAt) });
  return joinLabels(clockIn, clockOut ?? trade);
}
