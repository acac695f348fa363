import { alertRoutes } from "@/dev/server/alerts";
import { companyRoutes } from "@/dev/server/company";
import { crewRoutes } from "@/dev/server/crew";
import { exportRoutes } from "@/dev/server/exports";
import { faceRoutes } from "@/dev/server/face";
import { hoursRoutes } from "@/dev/server/hours";
import { nailReportRoutes } from "@/dev/server/nailReports";
import { offlineDataRoutes } from "@/dev/server/offlineData";
import { peopleRoutes } from "@/dev/server/people";
import { photoRoutes } from "@/dev/server/photos";
import { projectRoutes } from "@/dev/server/projects";
import type { Route } from "@/dev/server/route";
import { sessionRoutes } from "@/dev/server/session";
import { syncRoutes } from "@/dev/server/sync";
import { ticketRoutes } from "@/dev/server/tickets";
import { timesheetRoutes } from "@/dev/server/timesheets";

export const routes: Route[] = [
  ...alertRoutes,
  ...exportRoutes,
  ...faceRoutes,
  ...hoursRoutes,
  ...crewRoutes,
  ...timesheetRoutes,
  ...nailReportRoutes,
  ...offlineDataRoutes,
  ...sessionRoutes,
  ...syncRoutes,
  ...companyRoutes,
  ...peopleRoutes,
  ...photoRoutes,
  ...projectRoutes,
  ...ticketRoutes,
];
