import { randomUUID } from "node:crypto";

import { createPage, defineRoute, getRowById } from "@/dev/server/route";
import type { Schemas } from "@/services/api/types";

export function createExport(overrides: Partial<Schemas["IntegrationExport"]> = {}): Schemas["IntegrationExport"] {
  return {
    id: randomUUID(),
    target: "payroll",
    format: "csv",
    periodStart: "2026-10-05",
    periodEnd: "2026-10-11",
    status: "queued",
    isDownloadOnly: false,
    error: null,
    createdAt: new Date().toISOString(),
    sentAt: null,
    nextRetryAt: null,
    fileName: "",
    sha256: "",
    heldWorkerCount: 0,
    manualAdjustmentCount: 0,
    ...overrides,
  };
}

export const exportRoutes = [
  defineRoute("get", "/exports", ({ database, query }) =>
    createPage(database.exports.filter(({ status }) => query.status === undefined || status === query.status)),
  ),
  defineRoute("post", "/exports/{id}/retry", ({ database, params }) =>
    Object.assign(getRowById(database.exports, params.id), { status: "queued", error: null, nextRetryAt: null }),
  ),
];
