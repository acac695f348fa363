import type { Database } from "@/dev/server/database";
import { defineRoute, getRowById } from "@/dev/server/route";

function deleteTemplate(database: Database, userId: string): void {
  database.faceTemplates = database.faceTemplates.filter((template) => template.userId !== userId);
}

export const faceRoutes = [
  defineRoute("put", "/users/{id}/face-profile", ({ database, params, body }) => {
    const { sampleCount, modelVersion, templateVector } = body;
    const profile = { userId: params.id, sampleCount, modelVersion, enrolledAt: new Date().toISOString() };
    getRowById(database.users, params.id).faceStatus = "enrolled";
    deleteTemplate(database, params.id);
    database.faceTemplates.push({ ...profile, templateVector });
    return profile;
  }),
  defineRoute("delete", "/users/{id}/face-profile", ({ database, params }) => {
    getRowById(database.users, params.id).faceStatus = "reset_required";
    deleteTemplate(database, params.id);
  }),
];
