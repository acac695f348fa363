import type { FeatureRoutes } from "@/app/featureRoutes";

import { ReportsScreen } from "./ReportsScreen";

export const reportRoutes: FeatureRoutes = {
  tab: {
    name: "Reports",
    component: ReportsScreen,
    labelKey: "reports.title",
    icon: "clipboard-list",
    path: "reports",
  },
  screens: [],
};
