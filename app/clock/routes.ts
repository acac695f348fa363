import type { FeatureRoutes } from "@/app/featureRoutes";
import { Clock } from "@/components/pages/clock";

export const clockRoutes: FeatureRoutes = {
  screens: [],
  tab: { name: "Clock", component: Clock, labelKey: "clock.title", icon: "clock", path: "clock" },
};
