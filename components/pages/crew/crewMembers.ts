import type { CrewStatus } from "@/services/api/crewQueries";
import type { TimeEntry } from "@/services/api/types";

/** Equals `ATTENTION_FLAGS` in `server/timekeeping/services/crew_status.py`. */
const ATTENTION_FLAGS = [
  "late_clock_in",
  "outside_fence_clock_out",
  "mock_location",
  "auto_closed",
] as const satisfies TimeEntry["flags"];

export const PUNCH_TYPES = ["clock_in", "clock_out"] as const;

export type PunchType = (typeof PUNCH_TYPES)[number];

/** A member as the phone shows them, including the punches that are still in the sync queue. */
export type CrewMember = Omit<CrewStatus["members"][number], "needsAttention" | "workedMinutes"> & {
  hasPendingPunch: boolean;
};

export function isOnClock({ state }: CrewMember): boolean {
  return state === "working" || state === "on_break";
}

export function getNextPunchType(member: CrewMember): PunchType {
  return isOnClock(member) ? "clock_out" : "clock_in";
}

/** The status does not disclose whether an entry on another project is still open. */
export function isExpectedPunch(member: CrewMember, punchType: PunchType): boolean {
  return member.state !== "other_project" && getNextPunchType(member) === punchType;
}

export function listAttentionFlags({ flags }: CrewMember): (typeof ATTENTION_FLAGS)[number][] {
  return ATTENTION_FLAGS.filter((flag) => flags.includes(flag));
}

/** Whether the member tried to punch and could not. */
export function needsHelp({ helpRequest, blockedAttempt }: CrewMember): boolean {
  return helpRequest !== null || blockedAttempt !== null;
}
