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
export type BreakPunchType = "break_start" | "break_end";
export type CrewPunchType = PunchType | BreakPunchType;

/** `other_project` is in no list, because the status does not disclose whether that entry is still open. */
const EXPECTED_STATES: Record<CrewPunchType, CrewMember["state"][]> = {
  clock_in: ["not_in", "clocked_out"],
  break_start: ["working"],
  break_end: ["on_break"],
  clock_out: ["working", "on_break"],
};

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

export function isBreakPunch(punchType: CrewPunchType): punchType is BreakPunchType {
  return punchType === "break_start" || punchType === "break_end";
}

export function getNextBreakPunchType(members: readonly CrewMember[]): BreakPunchType {
  return members.some(({ state }) => state === "on_break") ? "break_end" : "break_start";
}

export function isExpectedPunch({ state }: CrewMember, punchType: CrewPunchType): boolean {
  return EXPECTED_STATES[punchType].includes(state);
}

export function listAttentionFlags({ flags }: CrewMember): (typeof ATTENTION_FLAGS)[number][] {
  return ATTENTION_FLAGS.filter((flag) => flags.includes(flag));
}

/** Whether the member tried to punch and could not. */
export function needsHelp({ helpRequest, blockedAttempt }: CrewMember): boolean {
  return helpRequest !== null || blockedAttempt !== null;
}
