import type { FeatureRoutes } from "@/app/featureRoutes";
import { UnreadAlertsBadge } from "@/components/pages/alerts";

import { AlertRuleScreen } from "./AlertRuleScreen";
import { AlertScreen } from "./AlertScreen";
import { AlertsScreen } from "./AlertsScreen";

export const alertRoutes: FeatureRoutes = {
  tab: {
    name: "Alerts",
    component: AlertsScreen,
    labelKey: "alerts.title",
    icon: "bell",
    path: "alerts",
    minimumRole: "pm",
    Badge: UnreadAlertsBadge,
  },
  screens: [
    { name: "Alert", component: AlertScreen, path: "alerts/:alertId", minimumRole: "pm" },
    { name: "AlertRule", component: AlertRuleScreen, minimumRole: "pm" },
  ],
};
