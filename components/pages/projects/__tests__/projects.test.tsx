import { act, screen } from "@testing-library/react-native";

import { createProject } from "@/dev/server/factories";
import { HttpError } from "@/dev/server/route";
import { renderApp } from "@/dev/testing/renderApp";
import { createFixNearSite } from "@/dev/testing/testPhone";
import { fillField, pressButton, pressCheckbox } from "@/dev/testing/userActions";
import type { Project, Role } from "@/services/api/types";

function openProjects(projects: Project[], role: Role = "admin") {
  return renderApp({
    role,
    url: "hourbeam://projects",
    prepare: ({ server }) => (server.database.projects = projects),
  });
}

async function startNewProject() {
  const app = await openProjects([]);
  await pressButton("Create project");
  await fillField("Project name", "Elm Clinic");
  await fillField("Job number", "ELM");
  return app;
}

afterEach(() => jest.useRealTimers());

test("denies the project list to a foreman", async () => {
  await openProjects([], "foreman");

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});

test("offers a PM no way to create a project", async () => {
  await openProjects([], "pm");

  expect(await screen.findByText("Ask an admin to create the first project.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Create project" })).not.toBeOnTheScreen();
});

test("creates a project at the phone's position", async () => {
  const { server, location } = await startNewProject();
  await act(() => location.setFix({ lat: 30.2672, lng: -97.7431, accuracyM: 10 }));

  await pressButton("Use my location");
  await pressButton("Save project");

  expect(await screen.findByRole("button", { name: /Elm Clinic/ })).toBeOnTheScreen();
  expect(server.database.projects).toMatchObject([{ siteLat: 30.2672, siteLng: -97.7431, radiusM: 150 }]);
});

test("asks for a pin before saving", async () => {
  await startNewProject();

  await pressButton("Save project");

  expect(await screen.findByText("Set the pin on the job site.")).toBeOnTheScreen();
});

test("refuses a radius under 50 m", async () => {
  await startNewProject();
  await fillField("Clock-in radius", "49");

  await pressButton("Save project");

  expect(await screen.findByText("Enter a whole number from 50 to 2000.")).toBeOnTheScreen();
});

test("offers Settings when the location permission is blocked", async () => {
  const { location, system } = await startNewProject();
  await act(() => location.setPermission("blocked"));

  await pressButton("Use my location");
  await pressButton("Settings");

  expect(system.openSettings).toHaveBeenCalled();
});

test("sets no pin from an inaccurate fix", async () => {
  const { location } = await startNewProject();
  await act(() => location.setFix(createFixNearSite({ distanceM: 0, accuracyM: 500 })));
  jest.useFakeTimers();

  await pressButton("Use my location");
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText(/No accurate GPS signal/)).toBeOnTheScreen();
  expect(screen.getByText("No pin yet")).toBeOnTheScreen();
});

test("keeps the form when the job number is taken", async () => {
  const { server } = await startNewProject();
  server.failRequests("post", "/projects", new HttpError(409, "project_code_in_use", { code: "project_code_in_use" }));

  await pressButton("Use my location");
  await pressButton("Save project");

  expect(await screen.findByText("Another project has this job number.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Elm Clinic")).toBeOnTheScreen();
});

test("sends only the changed fields of an edit", async () => {
  const { server } = await openProjects([createProject()], "pm");
  await pressButton(/Oak Street/);

  await pressButton(/Who can clock in here/);
  await pressCheckbox(/Ana Reyes/);
  await pressButton("Done");
  await pressButton("Save project");

  const request = server.requests.find(({ method }) => method === "patch");
  expect(request?.body).toEqual({ assignedUserIds: [server.database.users[0]?.id] });
});

test("keeps past no-work dates when an upcoming one is removed", async () => {
  const project = createProject({ noWorkDates: ["2020-12-25", "2099-12-25"] });
  await openProjects([project]);
  await pressButton(/Oak Street/);

  await pressButton("Remove Dec 25, 2099");
  await pressButton("Save project");

  expect(project.noWorkDates).toEqual(["2020-12-25"]);
});

test.each([
  ["active", "Close project", "Reopen project"],
  ["closed", "Reopen project", "Close project"],
] as const)("changes the status of a project that is %s after a confirmation", async (status, label, expectedLabel) => {
  await openProjects([createProject({ status })]);
  await pressButton(/Oak Street/);

  await pressButton(label);
  await pressButton(label);

  expect(await screen.findByRole("button", { name: expectedLabel })).toBeOnTheScreen();
});
