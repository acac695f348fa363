import type { CrewStatus } from "@/services/api/crewQueries";
import { getOccurredAt, type QueueRecord, type SyncItem } from "@/services/sync";
import { type CalendarDate, type Instant, toCalendarDate, toEpochMs } from "@/utils/calendar";
import { getAutoCloseMs } from "@/utils/workedTime";

import { type CrewMember, isOnClock } from "./crewMembers";

const NO_ENTRY = {
  state: "not_in",
  entryId: null,
  inAt: null,
  lastInAt: null,
  outAt: null,
  lateMinutes: 0,
  flags: [],
  hasPendingPunch: false,
} satisfies Partial<CrewMember>;

const NO_REFUSAL = { helpRequest: null, blockedAttempt: null } satisfies Partial<CrewMember>;

interface OverlayOptions {
  /** An item that names no worker belongs to this user. */
  signedInUserId: string;
  /** The project's zone, in which its day ends. */
  timeZone: string;
  nowMs: number;
}

function closeExpiredShift(member: CrewMember, now: Instant): CrewMember {
  const autoCloseMs = isOnClock(member) && member.lastInAt ? getAutoCloseMs(member.lastInAt) : Infinity;
  return toEpochMs(now) < autoCloseMs
    ? member
    : {
        ...member,
        state: "clocked_out",
        outAt: new Date(autoCloseMs).toISOString(),
        flags: [...member.flags, "auto_closed"],
      };
}

/** Predicts the server's answer at `now` from one of `statusDate`, since a phone can stay offline overnight. */
function advanceMember(member: CrewMember, statusDate: CalendarDate, timeZone: string, now: Instant): CrewMember {
  const today = toCalendarDate(now, timeZone);
  const current = closeExpiredShift(member, now);
  if (today <= statusDate) {
    return current;
  }
  const refusedAt = current.blockedAttempt?.attemptedAt ?? current.helpRequest?.firstAttemptAt;
  const isRefusalExpired = refusedAt !== undefined && getAutoCloseMs(refusedAt) <= toEpochMs(now);
  const hasEntryToday =
    isOnClock(current) || (current.outAt !== null && toCalendarDate(current.outAt, timeZone) >= today);
  return { ...current, ...(isRefusalExpired && NO_REFUSAL), ...(!hasEntryToday && NO_ENTRY) };
}

function isBeforeLastClockIn({ lastInAt }: CrewMember, punchedAt: string): boolean {
  return lastInAt !== null && toEpochMs(punchedAt) < toEpochMs(lastInAt);
}

function getClockInChanges(member: CrewMember, entryId: string, punchedAt: string): Partial<CrewMember> {
  return member.entryId === entryId
    ? {}
    : { ...NO_REFUSAL, state: "working", entryId, inAt: member.inAt ?? punchedAt, lastInAt: punchedAt, outAt: null };
}

function getChanges(member: CrewMember, item: SyncItem, punchedAt: string, projectId: string): Partial<CrewMember> {
  const isElsewhere = "projectId" in item && item.projectId !== projectId;
  switch (item.type) {
    case "clock_in":
    case "crew_clock_in":
    case "foreman_clock_in":
      return isElsewhere ? { state: "other_project" } : getClockInChanges(member, item.entryId, punchedAt);
    case "switch_job":
      return isElsewhere ? { state: "other_project" } : getClockInChanges(member, item.newEntryId, punchedAt);
    case "clock_out":
    case "crew_clock_out":
    case "foreman_clock_out":
      return member.state === "other_project" ? {} : { ...NO_REFUSAL, state: "clocked_out", outAt: punchedAt };
    case "break_start":
    case "crew_break_start":
      return isOnClock(member) ? { state: "on_break" } : {};
    case "break_end":
    case "crew_break_end":
      return isOnClock(member) ? { state: "working" } : {};
    case "face_mismatch":
      return isElsewhere ? {} : { blockedAttempt: { kind: "face_mismatch", attemptedAt: punchedAt, distanceM: null } };
    default:
      return {};
  }
}

/** Returns the members of `status` with `records` applied. Applying a punch that `status` already holds is harmless. */
export function applyQueuedCrewPunches(
  status: CrewStatus,
  records: readonly QueueRecord[],
  { signedInUserId, timeZone, nowMs }: OverlayOptions,
): CrewMember[] {
  const membersById = new Map<string, CrewMember>(
    status.members.map((member) => [member.userId, { ...member, hasPendingPunch: false }]),
  );

  for (const { item, syncState } of records) {
    const storedMember = membersById.get(("userId" in item && item.userId) || signedInUserId);
    const punchedAt = getOccurredAt(item);
    if (storedMember === undefined || syncState === "rejected" || isBeforeLastClockIn(storedMember, punchedAt)) {
      continue;
    }
    const member = advanceMember(storedMember, status.date, timeZone, punchedAt);
    const changes = getChanges(member, item, punchedAt, status.projectId);
    const hasPendingPunch = changes.state === undefined ? member.hasPendingPunch : syncState === "pending";
    membersById.set(member.userId, { ...member, ...changes, hasPendingPunch });
  }
  return [...membersById.values()].map((member) => advanceMember(member, status.date, timeZone, nowMs));
}
