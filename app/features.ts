import type { FeatureRoutes } from "./featureRoutes";

/** Tabs and More menu rows appear in this order. */
export const features: FeatureRoutes[] = [];
