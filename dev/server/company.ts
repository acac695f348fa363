import { randomUUID } from "node:crypto";

import { defineRoute, getRowById } from "@/dev/server/route";

const FEDERAL_LIMITS = { weeklyOTHours: 40, dailyOTHours: null, dailyDoubleTimeHours: null, seventhDayRule: false };

export const companyRoutes = [
  defineRoute("patch", "/company", ({ database, body }) => Object.assign(database.company, body)),
  defineRoute("get", "/overtime-rules/presets", () => ({
    federal: FEDERAL_LIMITS,
    california: { ...FEDERAL_LIMITS, dailyOTHours: 8, dailyDoubleTimeHours: 12, seventhDayRule: true },
    alaska: { ...FEDERAL_LIMITS, dailyOTHours: 8 },
  })),
  defineRoute("post", "/overtime-rules", ({ database, body }) => {
    const rule = { ...FEDERAL_LIMITS, id: randomUUID(), effectiveFrom: "", ...body };
    database.company.overtimeRules.push(rule);
    return rule;
  }),
  defineRoute("delete", "/overtime-rules/{id}", ({ database: { company }, params }) => {
    company.overtimeRules = company.overtimeRules.filter(({ id }) => id !== params.id);
  }),
  defineRoute("post", "/cost-codes", ({ database, body }) => {
    const costCode = { id: randomUUID(), isActive: true, ...body };
    database.costCodes.push(costCode);
    return costCode;
  }),
  defineRoute("patch", "/cost-codes/{id}", ({ database, params, body }) =>
    Object.assign(getRowById(database.costCodes, params.id), body),
  ),
];
