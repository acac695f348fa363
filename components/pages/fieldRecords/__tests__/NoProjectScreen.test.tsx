import { screen } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";
import type { Role } from "@/services/api/types";

function renderWithoutProjects(role: Role, section: string) {
  return renderApp({
    role,
    url: `hourbeam://reports?section=${section}`,
    prepare({ server }) {
      server.database.projects = [];
    },
  });
}

test.each([
  ["New report", "nailReports"],
  ["New ticket", "tickets"],
])("%s refers a foreman with no project to the office", async (buttonName, section) => {
  await renderWithoutProjects("foreman", section);

  await pressButton(buttonName);

  expect(await screen.findByText(/Ask your office to add you/)).toBeOnTheScreen();
});

test("an admin with no project can create one", async () => {
  await renderWithoutProjects("admin", "tickets");
  await pressButton("New ticket");

  await pressButton("Create project");

  expect(await screen.findByRole("heading", { name: "New project" })).toBeOnTheScreen();
});
