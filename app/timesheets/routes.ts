import type { FeatureRoutes } from "@/app/featureRoutes";
import { Timesheets, TimesheetsMenuRow } from "@/components/pages/timesheets";

import { AddEntryScreen } from "./AddEntryScreen";
import { EditEntryScreen } from "./EditEntryScreen";
import { PersonTimesheetScreen } from "./PersonTimesheetScreen";

export const timesheetRoutes: FeatureRoutes = {
  screens: [
    { name: "Timesheets", component: Timesheets, path: "timesheets", minimumRole: "pm" },
    { name: "PersonTimesheet", component: PersonTimesheetScreen, minimumRole: "pm" },
    { name: "AddEntry", component: AddEntryScreen, minimumRole: "pm" },
    { name: "EditEntry", component: EditEntryScreen, minimumRole: "pm" },
  ],
  menuItems: [{ section: "work", minimumRole: "pm", Row: TimesheetsMenuRow }],
};
