import type { FeatureRoutes } from "@/app/featureRoutes";

import { CrewModeScreen } from "./CrewModeScreen";
import { CrewStatusScreen } from "./CrewStatusScreen";
import { RecordTimeScreen } from "./RecordTimeScreen";

export const crewRoutes: FeatureRoutes = {
  screens: [
    { name: "CrewStatus", component: CrewStatusScreen, path: "crew", minimumRole: "foreman" },
    { name: "CrewMode", component: CrewModeScreen, minimumRole: "foreman" },
    { name: "RecordTime", component: RecordTimeScreen, minimumRole: "foreman" },
  ],
  menuItems: [{ section: "work", minimumRole: "foreman", screen: "CrewStatus", icon: "users", labelKey: "crew.title" }],
};
