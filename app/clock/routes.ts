import type { FeatureRoutes } from "@/app/featureRoutes";

import { ClockScreen } from "./ClockScreen";

export const clockRoutes: FeatureRoutes = {
  screens: [],
  tab: { name: "Clock", component: ClockScreen, labelKey: "clock.title", icon: "clock", path: "clock" },
};
