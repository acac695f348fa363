import { act, screen, userEvent } from "@testing-library/react-native";

import { createProject, createTimeEntry } from "@/dev/server/factories";
import { renderApp } from "@/dev/testing/renderApp";
import { renderSupervisorApp } from "@/dev/testing/renderSupervisorApp";
import { createInstant } from "@/dev/testing/systemTime";
import { getUserByRole } from "@/dev/testing/testPhone";
import { pressButton, selectOption } from "@/dev/testing/userActions";

const url = "hourbeam://crew";

test("Crew status opens with one tap from the Clock screen", async () => {
  await renderSupervisorApp({ entries: [{ inAt: createInstant(8, "06:58") }] });

  await pressButton("Crew status");

  expect(await screen.findByRole("button", { name: /Ana Reyes.*In at 6:58.AM · Framer.*Working/ })).toBeOnTheScreen();
});

test("from More, Crew status opens on the project that the foreman is clocked in to", async () => {
  await renderSupervisorApp({
    prepare(phone) {
      const userId = getUserByRole(phone, "foreman").id;
      const project = createProject({ name: "Mesa Clinic", assignedUserIds: [userId] });
      phone.server.database.projects.push(project);
      phone.server.database.timeEntries.push(
        createTimeEntry({ userId, projectId: project.id, inAt: createInstant(8, "06:45") }),
      );
    },
  });
  await userEvent.press(screen.getByRole("tab", { name: "More" }));

  await pressButton("Crew status");

  expect(await screen.findByText("Mesa Clinic")).toBeOnTheScreen();
});

test("a late worker is listed before everyone else", async () => {
  await renderSupervisorApp({
    url,
    entries: [{ inAt: createInstant(8, "07:22"), flags: ["late_clock_in"], lateMinutes: 22 }],
  });

  const [firstRow] = await screen.findAllByRole("button", { name: /Ana Reyes|Frank Doyle/ });

  expect(firstRow).toHaveTextContent(/22 min late/);
  expect(screen.getByRole("heading", { name: "Needs attention" })).toBeOnTheScreen();
});

test("lateness of an hour or more is shown in hours", async () => {
  await renderSupervisorApp({
    url,
    entries: [{ inAt: createInstant(8, "07:22"), flags: ["late_clock_in"], lateMinutes: 82 }],
  });

  expect(await screen.findByText("1 h 22 m late")).toBeOnTheScreen();
});

test("a clock-out outside the geofence is flagged", async () => {
  await renderSupervisorApp({
    url,
    entries: [
      { inAt: createInstant(8, "05:00"), outAt: createInstant(8, "07:00"), flags: ["outside_fence_clock_out"] },
    ],
  });

  expect(await screen.findByRole("button", { name: /Ana Reyes/ })).toHaveTextContent(/Out off site/);
});

test("a worker with no punch shows the last sync time", async () => {
  await renderSupervisorApp({
    url,
    prepare: ({ server, worker }) =>
      (server.database.crewMemberOverrides[worker.id] = { lastSyncAt: createInstant(8, "05:15") }),
  });

  expect(await screen.findByText("No punch received Last sync 2 hours ago")).toBeOnTheScreen();
});

test("a punch appears while the screen is open", async () => {
  const { server, worker, pushGateway } = await renderSupervisorApp({ url });
  const projectId = server.database.projects[0]!.id;
  server.database.timeEntries.push(createTimeEntry({ userId: worker.id, projectId, inAt: createInstant(8, "07:29") }));

  await act(() => pushGateway.emitMessage({ type: "change", topic: "timeEntries" }));

  expect(await screen.findByText("In at 7:29 AM · Framer")).toBeOnTheScreen();
});

test("the foreman's own queued clock-in is shown", async () => {
  const { network } = await renderSupervisorApp();
  await act(() => network.setConnected(false));
  await pressButton("CLOCK IN");
  await screen.findByText("On the clock");

  await pressButton("Crew status");

  expect(await screen.findByRole("button", { name: /Frank Doyle.*Working.*Waiting/ })).toBeOnTheScreen();
});

test("the picker switches to another project's crew", async () => {
  await renderSupervisorApp({
    url,
    role: "pm",
    prepare: ({ server }) => server.database.projects.push(createProject({ name: "Mesa Clinic" })),
  });

  await selectOption("Change project", "Mesa Clinic");

  expect(await screen.findByText("No crew yet")).toBeOnTheScreen();
});

test.each([
  ["Create project", "New project", []],
  ["Add workers", "Edit project", [createProject()]],
])("an admin's empty state offers %s", async (actionName, expectedTitle, projects) => {
  await renderSupervisorApp({ url, role: "admin", prepare: ({ server }) => (server.database.projects = projects) });

  await pressButton(actionName);

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test("a failed request offers Retry instead of an empty crew", async () => {
  await renderSupervisorApp({ url, prepare: ({ server }) => server.failRequests("get", "/projects/{id}/crew-status") });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a worker is denied access", async () => {
  await renderApp({ role: "worker", url });

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});
