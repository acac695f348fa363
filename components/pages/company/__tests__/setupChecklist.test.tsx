import { screen } from "@testing-library/react-native";

import { createProject } from "@/dev/server/factories";
import { renderSupervisorApp, type SupervisorAppOptions } from "@/dev/testing/renderSupervisorApp";
import { pressButton } from "@/dev/testing/userActions";
import type { Project } from "@/services/api/types";

function renderWithProjects(projects: Project[], role: SupervisorAppOptions["role"] = "admin") {
  return renderSupervisorApp({ role, prepare: ({ server }) => (server.database.projects = projects) });
}

test("an admin with no project opens the project editor from Clock", async () => {
  await renderWithProjects([]);

  await pressButton(/Add your first project/);

  expect(await screen.findByRole("heading", { name: "New project" })).toBeOnTheScreen();
});

test("the crew is the next step after a project", async () => {
  await renderWithProjects([createProject()]);

  expect(screen.getByText("Add your crew")).toBeOnTheScreen();
  expect(screen.queryByText("Add your first project")).toBeNull();
});

test("the checklist ends once a project has a crew", async () => {
  await renderSupervisorApp({ role: "admin" });

  expect(screen.queryByText("Get started")).toBeNull();
});

test("a PM has no checklist", async () => {
  await renderWithProjects([], "pm");

  expect(screen.queryByText("Get started")).toBeNull();
});

test("a hidden checklist stays hidden after a restart", async () => {
  const { restartApp } = await renderWithProjects([]);
  await pressButton("Hide");

  await restartApp();

  await screen.findByText("No project assigned");
  expect(screen.queryByText("Get started")).toBeNull();
});
