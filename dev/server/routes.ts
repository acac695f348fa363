import { alertRoutes } from "@/dev/server/alerts";
import { faceRoutes } from "@/dev/server/face";
import { offlineDataRoutes } from "@/dev/server/offlineData";
import type { Route } from "@/dev/server/route";
import { sessionRoutes } from "@/dev/server/session";
import { syncRoutes } from "@/dev/server/sync";

export const routes: Route[] = [...alertRoutes, ...faceRoutes, ...offlineDataRoutes, ...sessionRoutes, ...syncRoutes];
