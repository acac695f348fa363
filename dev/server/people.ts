import { randomUUID } from "node:crypto";

import type { Database } from "@/dev/server/database";
import { createUser } from "@/dev/server/factories";
import { createPage, defineRoute, getRowById } from "@/dev/server/route";
import { OFFICE_CODE } from "@/dev/server/session";
import type { CurrentUser, QueryParams, Schemas } from "@/services/api/types";

type User = Schemas["User"];

/** A test sets a field that only `User` has by assigning it to the row in `database.users`. */
function toUser(database: Database, row: CurrentUser): User {
  const projects = database.projects.filter(({ assignedUserIds }) => assignedUserIds.includes(row.id));
  return {
    assignedProjectIds: projects.map(({ id }) => id),
    lastSyncAt: null,
    accountDeletedAt: null,
    faceConsent: null,
    duplicateFaceUserName: null,
    hourlyRateCents: null,
    payRates: [],
    ...row,
  };
}

function updateUser(database: Database, userId: string, changes: Partial<User>): User {
  const row = getRowById(database.users, userId);
  Object.assign(row, changes);
  return toUser(database, row);
}

function matchesFilter(
  user: User,
  { active, search = "", projectId, hasDuplicateFace }: QueryParams<"/users">,
): boolean {
  return (
    user.name.toLowerCase().includes(search.toLowerCase()) &&
    (active === undefined || user.active === active) &&
    (projectId === undefined || Boolean(user.assignedProjectIds?.includes(projectId))) &&
    (!hasDuplicateFace || user.duplicateFaceUserName !== null)
  );
}

export const peopleRoutes = [
  defineRoute("get", "/users", ({ database, query }) =>
    createPage(database.users.map((row) => toUser(database, row)).filter((user) => matchesFilter(user, query))),
  ),
  defineRoute("post", "/users", ({ database, body }) => {
    const row = createUser({ ...body, company: database.company, faceStatus: "not_enrolled" });
    database.users.push(row);
    return toUser(database, row);
  }),
  defineRoute("get", "/users/{id}", ({ database, params }) => toUser(database, getRowById(database.users, params.id))),
  defineRoute("patch", "/users/{id}", ({ database, params, body }) => updateUser(database, params.id, body)),
  defineRoute("post", "/users/{id}/deactivate", ({ database, params }) =>
    updateUser(database, params.id, { active: false }),
  ),
  defineRoute("post", "/users/{id}/reactivate", ({ database, params }) =>
    updateUser(database, params.id, { active: true }),
  ),
  defineRoute("post", "/users/{id}/revoke-access", () => undefined),
  defineRoute("post", "/users/{id}/sign-in-code", () => ({ code: OFFICE_CODE, expiresAt: "2026-10-10T17:00:00Z" })),
  defineRoute(
    "post",
    "/users/{id}/pay-rates",
    ({ database, params, body: { hourlyRateCents, effectiveFrom = "" } }) => {
      const payRate = { id: randomUUID(), hourlyRateCents, effectiveFrom };
      updateUser(database, params.id, { hourlyRateCents, payRates: [payRate] });
      return payRate;
    },
  ),
  defineRoute("post", "/users/{id}/face-profile/reset", ({ database, params }) => {
    updateUser(database, params.id, { faceStatus: "not_enrolled" });
  }),
  defineRoute("post", "/users/{id}/face-profile/dismiss-duplicate", ({ database, params }) => {
    updateUser(database, params.id, { duplicateFaceUserName: null });
  }),
];
