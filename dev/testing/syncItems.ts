import { randomUUID } from "node:crypto";

import type { MemoryServer } from "@/dev/server/memoryServer";
import { waitUntilIdle } from "@/dev/testing/startApp";
import { createFixNearSite } from "@/dev/testing/testPhone";
import type { AppStore } from "@/services/redux/store";
import { enqueueSyncItem, type QueueRecord } from "@/services/sync";
import type { SyncItem, SyncItemInput, SyncRequest, SyncResult } from "@/services/sync/types";

/** Returns the punches of one shift. */
export function createShiftInputs(projectId: string = randomUUID()) {
  const entryId = randomUUID();
  return {
    clockIn: { type: "clock_in", entryId, projectId, faceScore: 0.93, ...createFixNearSite({ distanceM: 80 }) },
    breakStart: { type: "break_start", entryId, breakType: "meal" },
    clockOut: { type: "clock_out", entryId, faceScore: 0.91 },
  } satisfies Record<string, SyncItemInput>;
}

export function createQueueRecord(
  input: SyncItemInput,
  deviceCreatedAt: string,
  syncState: QueueRecord["syncState"] = "pending",
): QueueRecord {
  return { item: { ...input, id: randomUUID(), deviceCreatedAt, isOffline: true }, sequence: 0, syncState };
}

/** Enqueues `input` and waits for the flush that it starts. */
export async function enqueueAndWait(store: AppStore, input: SyncItemInput): Promise<SyncItem> {
  const item = await store.dispatch(enqueueSyncItem(input));
  await waitUntilIdle(store);
  return item;
}

/** Enqueues the three punches of a shift and returns their item ids. */
export async function enqueueShift(store: AppStore, projectId?: string): Promise<string[]> {
  const itemIds: string[] = [];
  for (const input of Object.values(createShiftInputs(projectId))) {
    itemIds.push((await enqueueAndWait(store, input)).id);
  }
  return itemIds;
}

export function listSentBatches(server: MemoryServer): SyncRequest[] {
  return server.requests.filter(({ url }) => url === "/sync").map(({ body }) => body as SyncRequest);
}

export function listReceivedItems(server: MemoryServer): SyncItem[] {
  return server.database.syncItems.map(({ item }) => item);
}

export function listReceivedItemIds(server: MemoryServer): string[] {
  return listReceivedItems(server).map(({ id }) => id);
}

/** Changes the stored result of every rejected item, as a PM's decision does. */
export function resolveRejections(server: MemoryServer, changes: Partial<SyncResult>): void {
  server.database.syncItems
    .filter(({ result }) => result.syncState === "rejected")
    .forEach(({ result }) => Object.assign(result, changes));
}
