import { screen } from "@testing-library/react-native";

import { createProject } from "@/dev/server/factories";
import { renderSupervisorApp, type SupervisorAppOptions } from "@/dev/testing/renderSupervisorApp";
import { fillField, pressButton } from "@/dev/testing/userActions";

async function openInvitation(prepare?: SupervisorAppOptions["prepare"]) {
  await renderSupervisorApp({ role: "admin", url: "hourbeam://people", prepare });
  await pressButton("Invite person");
}

test("the only active project is preselected", async () => {
  await openInvitation();

  expect(await screen.findByRole("button", { name: "Projects: Oak Street Apartments" })).toBeOnTheScreen();
});

test("none of several projects is preselected", async () => {
  await openInvitation(({ server }) => server.database.projects.push(createProject({ name: "Mesa Clinic" })));

  expect(await screen.findByRole("button", { name: "Projects: Choose" })).toBeOnTheScreen();
});

test("adding a person with no email prompts for an office code", async () => {
  await openInvitation();
  await fillField("First name", "Luis");
  await fillField("Last name", "Ortega");
  await pressButton("Add person");

  await pressButton(/They need a code to sign in/);

  expect(await screen.findByRole("button", { name: "Create code" })).toBeOnTheScreen();
});
