import { createPage, defineRoute, HttpError } from "@/dev/server/route";
import type { QueryParams, TimeEntry } from "@/services/api/types";

function matchesFilter(entry: TimeEntry, { userId, from, to, needsReview }: QueryParams<"/time-entries">): boolean {
  return (
    (userId === undefined || entry.userId === userId) &&
    (!needsReview || entry.needsReview) &&
    (from === undefined || entry.outAt === null || Date.parse(entry.outAt) > Date.parse(from)) &&
    (to === undefined || Date.parse(entry.inAt) < Date.parse(to))
  );
}

/** The routes of `services/api/offlineQueries.ts`. */
export const offlineDataRoutes = [
  defineRoute("get", "/projects", ({ database, user }) =>
    createPage(database.projects.filter(({ companyId }) => companyId === user.companyId)),
  ),
  defineRoute("get", "/cost-codes", ({ database }) => createPage(database.costCodes)),
  defineRoute("get", "/users/{id}/face-profile", ({ database, params }) => {
    const template = database.faceTemplates.find(({ userId }) => userId === params.id);
    if (template === undefined) {
      throw new HttpError(404, "not_enrolled");
    }
    return template;
  }),
  defineRoute("get", "/time-entries", ({ database, query }) =>
    createPage(database.timeEntries.filter((entry) => matchesFilter(entry, query))),
  ),
];
