import type { FeatureRoutes } from "@/app/featureRoutes";
import { Analytics } from "@/components/pages/analytics";

import { AnalyticsHoursScreen } from "./AnalyticsHoursScreen";
import { AnalyticsLateArrivalsScreen } from "./AnalyticsLateArrivalsScreen";
import { AnalyticsPhotosScreen } from "./AnalyticsPhotosScreen";
import { AnalyticsTicketsScreen } from "./AnalyticsTicketsScreen";

export const analyticsRoutes: FeatureRoutes = {
  screens: [
    { name: "Analytics", component: Analytics, path: "analytics", minimumRole: "pm" },
    { name: "AnalyticsHours", component: AnalyticsHoursScreen, minimumRole: "pm" },
    { name: "AnalyticsLateArrivals", component: AnalyticsLateArrivalsScreen, minimumRole: "pm" },
    { name: "AnalyticsPhotos", component: AnalyticsPhotosScreen, minimumRole: "pm" },
    { name: "AnalyticsTickets", component: AnalyticsTicketsScreen, minimumRole: "pm" },
  ],
  menuItems: [
    { section: "work", minimumRole: "pm", screen: "Analytics", icon: "chart-column", labelKey: "analytics.title" },
  ],
};
