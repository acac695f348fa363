import { randomUUID } from "node:crypto";

import type { SyncItemInput, SyncResult } from "@/services/sync/types";

import { type ApiClient, getData } from "./api";

/** Uploads `inputs` as a phone does. An input with `deviceCreatedAt` was queued offline at that time. */
export async function sendItems(
  api: ApiClient,
  ...inputs: (SyncItemInput & { deviceCreatedAt?: string })[]
): Promise<SyncResult[]> {
  const deviceSentAt = new Date().toISOString();
  const items = inputs.map((input) => ({
    id: randomUUID(),
    isOffline: input.deviceCreatedAt !== undefined,
    deviceCreatedAt: deviceSentAt,
    ...input,
  }));
  return (await getData(api.POST("/sync", { body: { deviceId: randomUUID(), deviceSentAt, items } }))).results;
}
