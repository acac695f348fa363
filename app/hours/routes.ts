import type { FeatureRoutes } from "@/app/featureRoutes";
import { MyHours } from "@/components/pages/hours";

import { ReportProblemScreen } from "./ReportProblemScreen";
import { TimeEntryScreen } from "./TimeEntryScreen";

export const hoursRoutes: FeatureRoutes = {
  screens: [
    { name: "MyHours", component: MyHours, path: "hours" },
    { name: "TimeEntry", component: TimeEntryScreen, path: "entries/:entryId" },
    { name: "ReportProblem", component: ReportProblemScreen },
  ],
  menuItems: [{ section: "work", screen: "MyHours", icon: "calendar-week", labelKey: "hours.title" }],
};
