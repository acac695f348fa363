import { randomUUID } from "expo-crypto";

import type { Project } from "@/services/api/types";
import type { SyncItemInput } from "@/services/sync";

import type { FixFields } from "./location/siteCheck";

export interface Job {
  project: Project;
  costCodeId: string | null;
}

/** A punch that needs a fix and a face check. */
export type PunchRequest =
  | (Job & {
      type: "clock_in";
      /** Once there is a fix, the nearest of these replaces `project`. */
      candidateProjects: readonly Project[];
    })
  | (Job & { type: "switch_job"; entryId: string })
  | { type: "clock_out"; entryId: string; project: Pick<Project, "id"> };

/** A request that has passed its location step and lacks only the face score. */
export type LocatedPunch =
  | (Exclude<PunchRequest, { type: "clock_out" }> & { fix: FixFields })
  | (Extract<PunchRequest, { type: "clock_out" }> & { fix: FixFields | null });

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
    case "clock_in": {
      const { project, costCodeId, fix } = punch;
      return { type: "clock_in", entryId: randomUUID(), projectId: project.id, costCodeId, faceScore, ...fix };
    }
    case "switch_job":
      return { ...createSwitchJobItem(punch.entryId, punch), faceScore, ...punch.fix };
    case "clock_out":
      return { type: "clock_out", entryId: punch.entryId, faceScore, ...punch.fix };
  }
}
