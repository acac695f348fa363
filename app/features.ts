import { alertRoutes } from "./alerts/routes";
import { faceRoutes } from "./face/routes";
import type { FeatureRoutes } from "./featureRoutes";
import { syncRoutes } from "./sync/routes";

/** Tabs and More menu rows appear in this order. */
export const features: FeatureRoutes[] = [alertRoutes, faceRoutes, syncRoutes];
