import { type ApiClient } from "./api";
import { createFixNearSite } from "./site";
import { sendItems } from "./sync";

/** Uploads a clock-in attempt that was blocked 400 m from SITE. */
export async function sendOffSiteAttempt(api: ApiClient, projectId: string): Promise<void> {
  await sendItems(api, { type: "outside_fence_attempt", projectId, ...createFixNearSite({ distanceM: 400 }) });
}
