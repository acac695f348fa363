import { createCompany, createFaceTemplate, createProject, createUser } from "@/dev/server/factories";
import type { Company, CostCode, CurrentUser, FaceTemplate, Project, Schemas, TimeEntry } from "@/services/api/types";
import type { SyncItem, SyncResult } from "@/services/sync/types";

export interface Database {
  company: Company;
  users: CurrentUser[];
  userIdsByToken: Map<string, string>;
  projects: Project[];
  costCodes: CostCode[];
  faceTemplates: FaceTemplate[];
  timeEntries: (TimeEntry & Partial<Schemas["TimeEntryDetail"]>)[];
  timesheets: Schemas["Timesheet"][];
  correctionRequests: Schemas["CorrectionRequest"][];
  rejectedItems: Schemas["RejectedItem"][];
  /** By user id, the fields of a crew status that do not come from `timeEntries`. */
  crewMemberOverrides: Record<string, Partial<Schemas["CrewMember"]>>;
  /** Newest first. */
  alerts: Schemas["Alert"][];
  alertRules: Schemas["AlertRule"][];
  nailReports: Schemas["NailReport"][];
  tickets: Schemas["Ticket"][];
  clockedTimes: Schemas["ClockedTime"][];
  photos: Schemas["Photo"][];
  exports: Schemas["IntegrationExport"][];
  /** Each uploaded item once, in order of arrival. */
  syncItems: { userId: string; item: SyncItem; result: SyncResult }[];
}

/** Returns a company with one project and one enrolled, assigned user per role. */
export function createDatabase(): Database {
  const company = createCompany();
  const users = [
    createUser({ company, role: "worker", firstName: "Ana", lastName: "Reyes" }),
    createUser({ company, role: "foreman", firstName: "Frank", lastName: "Doyle" }),
    createUser({ company, role: "pm", firstName: "Priya", lastName: "Nair", trade: "" }),
    createUser({ company, role: "admin", firstName: "Jo", lastName: "Marsh", trade: "" }),
  ];
  return {
    company,
    users,
    userIdsByToken: new Map(),
    projects: [createProject({ assignedUserIds: users.map(({ id }) => id) })],
    costCodes: [],
    faceTemplates: users.map(({ id }) => createFaceTemplate(id)),
    timeEntries: [],
    timesheets: [],
    correctionRequests: [],
    rejectedItems: [],
    crewMemberOverrides: {},
    alerts: [],
    alertRules: [],
    nailReports: [],
    tickets: [],
    clockedTimes: [],
    photos: [],
    exports: [],
    syncItems: [],
  };
}
