import { randomUUID } from "node:crypto";

import { type ApiClient, getData } from "./api";
import { createFixNearSite } from "./site";

/** Uploads a clock-in attempt that was blocked 400 m from SITE. */
export async function sendOffSiteAttempt(api: ApiClient, projectId: string): Promise<void> {
  const now = new Date().toISOString();
  const item = { id: randomUUID(), type: "outside_fence_attempt", deviceCreatedAt: now, isOffline: false } as const;
  const items = [{ ...item, projectId, ...createFixNearSite({ distanceM: 400 }) }];
  await getData(api.POST("/sync", { body: { deviceId: randomUUID(), deviceSentAt: now, items } }));
}
