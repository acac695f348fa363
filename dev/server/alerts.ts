import { randomUUID } from "node:crypto";

import { createPage, defineRoute, getRowById } from "@/dev/server/route";
import type { Schemas } from "@/services/api/types";

export function createAlert(overrides: Partial<Schemas["Alert"]> = {}): Schemas["Alert"] {
  const createdAt = overrides.createdAt ?? new Date().toISOString();
  return {
    id: randomUUID(),
    ruleId: null,
    type: "outside_fence_attempt",
    userId: randomUUID(),
    userName: "Dana Whitt",
    userPhone: "",
    projectId: randomUUID(),
    projectName: "Oak Street",
    timeEntryId: null,
    message: "",
    parameters: { distanceM: 400 },
    occurredAt: createdAt,
    createdAt,
    resolvedAt: null,
    readBy: [],
    isUnread: true,
    ...overrides,
  };
}

export function createAlertRule(overrides: Partial<Schemas["AlertRule"]> = {}): Schemas["AlertRule"] {
  return {
    id: randomUUID(),
    type: "approaching_overtime",
    projectId: null,
    projectName: null,
    thresholdMin: 120,
    recipientIds: [],
    enabled: true,
    ...overrides,
  };
}

export const alertRoutes = [
  defineRoute("get", "/alerts", ({ database }) => createPage(database.alerts)),
  defineRoute("get", "/alerts/{id}", ({ database, params }) => getRowById(database.alerts, params.id)),
  defineRoute("get", "/alerts/unread", ({ database }) => {
    const unreadAlerts = database.alerts.filter(({ isUnread }) => isUnread);
    return { unreadCount: unreadAlerts.length, latestAlert: unreadAlerts[0] ?? null };
  }),
  defineRoute("post", "/alerts/{id}/read", ({ database, params }) => {
    getRowById(database.alerts, params.id).isUnread = false;
  }),
  defineRoute("post", "/alerts/read-all", ({ database }) => {
    database.alerts = database.alerts.map((alert) => ({ ...alert, isUnread: false }));
  }),
  defineRoute("get", "/alert-recipients", ({ database }) =>
    createPage(database.users.filter(({ role }) => role === "pm" || role === "admin")),
  ),
  defineRoute("get", "/alert-rules", ({ database }) => createPage(database.alertRules)),
  defineRoute("post", "/alert-rules", ({ database, body }) => {
    const projectName = body.projectId ? getRowById(database.projects, body.projectId).name : null;
    const rule = createAlertRule({ ...body, projectName });
    database.alertRules.push(rule);
    return rule;
  }),
  defineRoute("patch", "/alert-rules/{id}", ({ database, params, body }) =>
    Object.assign(getRowById(database.alertRules, params.id), body),
  ),
  defineRoute("delete", "/alert-rules/{id}", ({ database, params }) => {
    database.alertRules = database.alertRules.filter(({ id }) => id !== params.id);
  }),
];
