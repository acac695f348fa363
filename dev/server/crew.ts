import type { Database } from "@/dev/server/database";
import { createTimeEntry } from "@/dev/server/factories";
import { createPage, defineRoute, getRowById } from "@/dev/server/route";
import type { CrewStatus } from "@/services/api/crewQueries";
import type { CurrentUser, Project, Schemas, TimeEntry } from "@/services/api/types";
import { getOccurredAt } from "@/services/sync/itemTypes";
import type { SyncItem } from "@/services/sync/types";
import { toCalendarDate } from "@/utils/calendar";

type Member = Schemas["CrewMember"];

function getEntryState({ outAt, breaks }: TimeEntry): Member["state"] {
  if (outAt !== null) {
    return "clocked_out";
  }
  return breaks.at(-1)?.end === null ? "on_break" : "working";
}

/** `entry` is the member's only entry of the day. */
export function createCrewMember({ id, name, trade }: CurrentUser, entry?: TimeEntry): Member {
  return {
    userId: id,
    name,
    trade,
    lastSyncAt: null,
    state: entry ? getEntryState(entry) : "not_in",
    entryId: entry?.id ?? null,
    inAt: entry?.inAt ?? null,
    lastInAt: entry?.inAt ?? null,
    outAt: entry?.outAt ?? null,
    workedMinutes: 0,
    lateMinutes: entry?.lateMinutes ?? 0,
    flags: entry?.flags ?? [],
    helpRequest: null,
    blockedAttempt: null,
    needsAttention: false,
  };
}

export function createCrewStatus(project: Project, date: string, members: Member[]): CrewStatus {
  const countMembers = (state: Member["state"]) => members.filter((member) => member.state === state).length;
  return {
    projectId: project.id,
    projectName: project.name,
    date,
    workingCount: countMembers("working"),
    onBreakCount: countMembers("on_break"),
    notInCount: countMembers("not_in"),
    clockedOutCount: countMembers("clocked_out"),
    members,
  };
}

/** Accepts every punch that a foreman's phone sends for a worker, and ignores other items. */
export function applyCrewPunch({ timeEntries }: Database, item: SyncItem): void {
  const punchedAt = getOccurredAt(item);
  const openEntry = timeEntries.find(({ userId, outAt }) => "userId" in item && userId === item.userId && !outAt);
  if (item.type === "crew_clock_in" || item.type === "foreman_clock_in") {
    timeEntries.push(
      createTimeEntry({ id: item.entryId, userId: item.userId, projectId: item.projectId, inAt: punchedAt }),
    );
  } else if (item.type === "crew_clock_out" || item.type === "foreman_clock_out") {
    Object.assign(openEntry ?? {}, { status: "closed", outAt: punchedAt });
  } else if (item.type === "crew_break_start") {
    openEntry?.breaks.push({ type: item.breakType, start: punchedAt, end: null });
  } else if (item.type === "crew_break_end") {
    Object.assign(openEntry?.breaks.at(-1) ?? {}, { end: punchedAt });
  }
}

export const crewRoutes = [
  defineRoute("get", "/face-profiles", ({ database }) => createPage(database.faceTemplates)),
  defineRoute("get", "/projects/{id}/crew-status", ({ database, params }) => {
    const project = getRowById(database.projects, params.id);
    const members = database.users
      .filter(({ id, role }) => project.assignedUserIds.includes(id) && (role === "worker" || role === "foreman"))
      .map((user) => {
        const entry = database.timeEntries.findLast(({ userId }) => userId === user.id);
        return { ...createCrewMember(user, entry), ...database.crewMemberOverrides[user.id] };
      });
    return createCrewStatus(project, toCalendarDate(Date.now(), project.timeZone), members);
  }),
];
