import { randomUUID } from "expo-crypto";

import type { Project } from "@/services/api/types";
import type { SyncItemInput } from "@/services/sync";

import type { FixFields } from "./location/siteCheck";

export interface Job {
  project: Project;
  costCodeId: string | null;
}

/** The person who punches on a foreman's phone. */
interface CrewWorker {
  userId: string;
  name: string;
}

type ArrivalRequest =
  | (Job & {
      type: "clock_in";
      /** Once there is a fix, the nearest of these replaces `project`. */
      candidateProjects: readonly Project[];
    })
  | (Job & { type: "switch_job"; entryId: string })
  | (Job & { type: "crew_clock_in"; worker: CrewWorker });

type ClockOutRequest = { project: Pick<Project, "id"> } & (
  { type: "clock_out"; entryId: string } | { type: "crew_clock_out"; worker: CrewWorker }
);

/** A punch that needs a fix and a face check. */
export type PunchRequest = ArrivalRequest | ClockOutRequest;

/** A request that has passed its location step and lacks only the face score. */
export type LocatedPunch = (ArrivalRequest & { fix: FixFields }) | (ClockOutRequest & { fix: FixFields | null });

/** Returns undefined for the user's own punch. */
export function getCrewWorker(request: PunchRequest): CrewWorker | undefined {
  return "worker" in request ? request.worker : undefined;
}

function createClockInFields({ project, costCodeId }: Job) {
  return { entryId: randomUUID(), projectId: project.id, costCodeId };
}

export function createSwitchJobItem(entryId: string, { project, costCodeId }: Job) {
  return {
    type: "switch_job",
    entryId,
    newEntryId: randomUUID(),
    projectId: project.id,
    costCodeId,
  } satisfies SyncItemInput;
}

export function createPunchItem(
  punch: LocatedPunch,
  faceScore: number,
): Extract<SyncItemInput, Pick<PunchRequest, "type">> {
  switch (punch.type) {
    case "clock_in":
      return { type: "clock_in", ...createClockInFields(punch), ...punch.fix, faceScore };
    case "crew_clock_in":
      return {
        type: "crew_clock_in",
        userId: punch.worker.userId,
        ...createClockInFields(punch),
        ...punch.fix,
        faceScore,
      };
    case "crew_clock_out":
      return { type: "crew_clock_out", userId: punch.worker.userId, faceScore, ...punch.fix };
    case "switch_job":
      return { ...createSwitchJobItem(punch.entryId, punch), faceScore, ...punch.fix };
    case "clock_out":
      return { type: "clock_out", entryId: punch.entryId, faceScore, ...punch.fix };
  }
}
