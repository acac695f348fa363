import { randomUUID } from "node:crypto";

import { createPage, defineRoute, getRowById, HttpError } from "@/dev/server/route";

export const EMPTY_TIMESHEET = {
  days: [],
  workedMinutes: 0,
  regularMinutes: 0,
  overtimeMinutes: 0,
  doubleTimeMinutes: 0,
  entryCount: 0,
  openEntryCount: 0,
  flaggedEntryCount: 0,
  approvedEntryCount: 0,
  approvableEntryIds: [],
};

export const hoursRoutes = [
  defineRoute("get", "/time-entries/{id}", ({ database, user, params }) => {
    const entry = getRowById(database.timeEntries, params.id);
    if (user.role === "worker" && entry.userId !== user.id) {
      throw new HttpError(403, "access_denied");
    }
    return { punches: [], revisions: [], ...entry };
  }),
  defineRoute("get", "/timesheets", ({ database, query: { userId, weekStart } }) =>
    createPage(
      database.timesheets.filter(
        (timesheet) => timesheet.weekStart === weekStart && (userId === undefined || timesheet.userId === userId),
      ),
    ),
  ),
  defineRoute("post", "/timesheets/sign-off", ({ database, user, body: { weekStart } }) => {
    const signOff = { weekStart, signedOffAt: new Date().toISOString() };
    database.timesheets.push({
      ...EMPTY_TIMESHEET,
      ...signOff,
      userId: user.id,
      userName: user.name,
      trade: user.trade,
    });
    return signOff;
  }),
  defineRoute("get", "/correction-requests", ({ database, query: { entryId, isResolved } }) =>
    createPage(
      database.correctionRequests
        .filter((request) => entryId === undefined || request.entryId === entryId)
        .filter(({ resolvedAt }) => isResolved === undefined || isResolved === (resolvedAt !== null)),
    ),
  ),
  defineRoute("post", "/correction-requests", ({ database, user, body: { entryId = null, date = "", message } }) => {
    const request = {
      id: randomUUID(),
      userId: user.id,
      userName: user.name,
      createdAt: new Date().toISOString(),
      entryId,
      date,
      message,
      resolvedAt: null,
      resolvedByName: null,
      resolutionReason: "",
    };
    database.correctionRequests.push(request);
    return request;
  }),
];
