import { alertRoutes } from "./alerts/routes";
import { analyticsRoutes } from "./analytics/routes";
import { clockRoutes } from "./clock/routes";
import { companyRoutes } from "./company/routes";
import { crewRoutes } from "./crew/routes";
import { faceRoutes } from "./face/routes";
import type { FeatureRoutes } from "./featureRoutes";
import { hoursRoutes } from "./hours/routes";
import { integrationRoutes } from "./integrations/routes";
import { nailReportRoutes } from "./nailReports/routes";
import { peopleRoutes } from "./people/routes";
import { photoRoutes } from "./photos/routes";
import { projectRoutes } from "./projects/routes";
import { reportRoutes } from "./reports/routes";
import { syncRoutes } from "./sync/routes";
import { ticketRoutes } from "./tickets/routes";
import { timesheetRoutes } from "./timesheets/routes";

/** Tabs and More menu rows appear in this order. */
export const features: FeatureRoutes[] = [
  clockRoutes,
  photoRoutes,
  ticketRoutes,
  reportRoutes,
  nailReportRoutes,
  alertRoutes,
  hoursRoutes,
  crewRoutes,
  timesheetRoutes,
  analyticsRoutes,
  projectRoutes,
  peopleRoutes,
  integrationRoutes,
  companyRoutes,
  faceRoutes,
  syncRoutes,
];
