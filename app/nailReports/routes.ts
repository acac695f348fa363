import type { FeatureRoutes } from "@/app/featureRoutes";

import { NailIssueScreen } from "./NailIssueScreen";
import { NailIssuesScreen } from "./NailIssuesScreen";
import { NailReportEditorScreen } from "./NailReportEditorScreen";
import { NailReportScreen } from "./NailReportScreen";

export const nailReportRoutes: FeatureRoutes = {
  screens: [
    { name: "NailReport", component: NailReportScreen, path: "nail-reports/:reportId", minimumRole: "foreman" },
    { name: "NailReportEditor", component: NailReportEditorScreen, minimumRole: "foreman" },
    { name: "NailIssues", component: NailIssuesScreen, path: "nail-issues", minimumRole: "foreman" },
    { name: "NailIssue", component: NailIssueScreen, path: "nail-issues/:issueId", minimumRole: "foreman" },
  ],
};
