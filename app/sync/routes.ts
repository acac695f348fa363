import type { FeatureRoutes } from "@/app/featureRoutes";

import { SyncQueueScreen } from "./SyncQueueScreen";

export const syncRoutes: FeatureRoutes = {
  screens: [{ name: "SyncQueue", component: SyncQueueScreen, path: "sync" }],
};
