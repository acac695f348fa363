import { createProject } from "@/dev/server/factories";
import { defineRoute, getRowById } from "@/dev/server/route";

export const projectRoutes = [
  defineRoute("post", "/projects", ({ database, body }) => {
    const project = createProject(body);
    database.projects.push(project);
    return project;
  }),
  defineRoute("patch", "/projects/{id}", ({ database, params, body }) =>
    Object.assign(getRowById(database.projects, params.id), body),
  ),
  defineRoute("post", "/projects/{id}/close", ({ database, params }) =>
    Object.assign(getRowById(database.projects, params.id), { status: "closed" }),
  ),
  defineRoute("post", "/projects/{id}/reopen", ({ database, params }) =>
    Object.assign(getRowById(database.projects, params.id), { status: "active" }),
  ),
];
