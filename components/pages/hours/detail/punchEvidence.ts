import type { Project, Schemas } from "@/services/api/types";
import type { QueueRecord } from "@/services/sync";
import { calculateSiteDistanceM } from "@/utils/geofence";

import { isPunchRecord } from "../queuedPunches";

type Punch = Schemas["Punch"];

/** A stored punch, or the part of one that a queued item provides. */
export type PunchEvidence = Pick<Punch, "type" | "punchedAt"> & Partial<Punch>;

/** Returns the clock-in and clock-out of `entryId` that are still in the sync queue. */
export function listQueuedEvidence(
  entryId: string,
  records: readonly QueueRecord[],
  project: Project | undefined,
): PunchEvidence[] {
  return records.filter(isPunchRecord).flatMap(({ item }): PunchEvidence[] => {
    const punchedAt = item.deviceCreatedAt;
    if (item.type === "switch_job" && item.entryId === entryId) {
      return [{ type: "clock_out", method: "switch_job", punchedAt }];
    }
    if (item.type === "switch_job" && item.newEntryId === entryId) {
      return [{ type: "clock_in", method: "switch_job", punchedAt, ...getMeasurements(item, project) }];
    }
    if ((item.type === "clock_in" || item.type === "clock_out") && item.entryId === entryId) {
      return [{ type: item.type, punchedAt, ...getMeasurements(item, project) }];
    }
    return [];
  });
}

function getMeasurements(
  { lat, lng, accuracyM, faceScore }: Partial<Pick<Punch, "lat" | "lng" | "accuracyM" | "faceScore">>,
  project: Project | undefined,
): Partial<Punch> {
  const hasPosition = typeof lat === "number" && typeof lng === "number";
  const distanceM = hasPosition && project ? calculateSiteDistanceM({ lat, lng }, project) : null;
  return { lat, lng, accuracyM, faceScore, distanceM, radiusM: project?.radiusM };
}
