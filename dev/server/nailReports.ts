import { randomUUID } from "node:crypto";

import type { Database } from "@/dev/server/database";
import { createPage, defineRoute, getRowById } from "@/dev/server/route";
import type { Schemas } from "@/services/api/types";
import type { SyncItem } from "@/services/sync/types";

export function createNailItem(overrides: Partial<Schemas["NailItem"]> = {}): Schemas["NailItem"] {
  return {
    id: randomUUID(),
    assembly: "shear_wall",
    spacingType: "edge",
    fastener: "10d common",
    specSpacingIn: 4,
    observedSpacingIn: 4,
    result: "pass",
    note: "",
    photoIds: [],
    resolution: null,
    ...overrides,
  };
}

export function createNailReport(overrides: Partial<Schemas["NailReport"]> = {}): Schemas["NailReport"] {
  const updatedAt = new Date().toISOString();
  const isDraft = overrides.status === "draft";
  return {
    id: randomUUID(),
    number: isDraft ? null : 1,
    projectId: randomUUID(),
    projectName: "Oak Street",
    authorId: randomUUID(),
    authorName: "Dana Whitt",
    location: "Level 2, grid C4",
    items: [createNailItem()],
    notes: "",
    status: "submitted",
    updatedAt,
    submittedAt: isDraft ? null : updatedAt,
    ...overrides,
  };
}

export function applyNailReportItem(database: Database, authorId: string, item: SyncItem): void {
  if (!("reportId" in item)) {
    return;
  }
  database.nailReports = database.nailReports.filter(({ id }) => id !== item.reportId);
  if (item.type !== "nail_report_delete") {
    const { reportId: id, projectId, location, notes } = item;
    const status = item.type === "nail_report_submit" ? "submitted" : "draft";
    const items = item.items.map(createNailItem);
    database.nailReports.unshift(createNailReport({ id, projectId, authorId, location, items, notes, status }));
  }
}

function listIssues({ nailReports }: Database): Schemas["NailIssue"][] {
  return nailReports.flatMap(({ id: reportId, number, projectId, projectName, location, items, submittedAt }) =>
    items
      .filter(({ result }) => result === "fail" && submittedAt !== null)
      .map((item) => ({
        id: item.id,
        projectId,
        projectName,
        reportId,
        reportNumber: number!,
        location,
        item,
        status: item.resolution === null ? "open" : "resolved",
        openedAt: submittedAt!,
      })),
  );
}

/** The lists ignore their filters, which the app applies again. */
export const nailReportRoutes = [
  defineRoute("get", "/nail-reports", ({ database }) => createPage(database.nailReports)),
  defineRoute("get", "/nail-reports/{id}", ({ database, params }) => getRowById(database.nailReports, params.id)),
  defineRoute("get", "/nail-issues", ({ database }) => createPage(listIssues(database))),
  defineRoute("get", "/nail-issues/{id}", ({ database, params }) => getRowById(listIssues(database), params.id)),
];
