import { act, screen, waitFor } from "@testing-library/react-native";

import templates from "@/dev/face/templates.json";
import type { Database } from "@/dev/server/database";
import { createFaceTemplate, createProject, createUser } from "@/dev/server/factories";
import { renderSupervisorApp, type SupervisorAppOptions } from "@/dev/testing/renderSupervisorApp";
import { FRAMING, listUploadedItems } from "@/dev/testing/renderWorkerApp";
import { createInstant } from "@/dev/testing/systemTime";
import { createFixNearSite } from "@/dev/testing/testPhone";
import { fillField, pressButton, pressRadio, selectOption } from "@/dev/testing/userActions";
import { normalizeVector } from "@/services/face/vector";
import { MAX_QUERY_JSON_LENGTH } from "@/services/storage/readCache";

const url = "hourbeam://crew";

async function openCrewMode(options: SupervisorAppOptions = {}) {
  const app = await renderSupervisorApp({ url, ...options });
  await pressButton(/^Clock (in|out) my crew/);
  await screen.findByRole("radio", { name: "Clock in" });
  return app;
}

function addWorker(database: Database, firstName: string, lastName: string, templateVector: number[]): void {
  const user = createUser({ firstName, lastName });
  database.users.push(user);
  database.projects[0]!.assignedUserIds.push(user.id);
  database.faceTemplates.push(createFaceTemplate(user.id, templateVector));
}

test("each worker clocks in with one tap, against their own template", async () => {
  const app = await openCrewMode({
    prepare: ({ server }) => addWorker(server.database, "Luis", "Ortega", templates.hopper),
  });

  await pressButton(/Ana Reyes/);
  await screen.findByText("Ana Reyes is in");
  app.face.setPerson("hopper");
  await pressButton(/Luis Ortega/);
  await screen.findByText("Luis Ortega is in");

  expect(await listUploadedItems(app)).toMatchObject([
    { type: "crew_clock_in", userId: app.worker.id, accuracyM: 10 },
    { type: "crew_clock_in", userId: app.server.database.users.at(-1)!.id },
  ]);
});

test("a clock-in carries the chosen cost code", async () => {
  const app = await openCrewMode({ prepare: ({ server }) => server.database.costCodes.push(FRAMING) });
  await selectOption(/No cost code/, /Wall framing/);

  await pressButton(/Ana Reyes/);

  await screen.findByText("Ana Reyes is in");
  expect(await listUploadedItems(app)).toMatchObject([{ costCodeId: FRAMING.id }]);
});

test("once everyone has arrived, a tap clocks the worker out", async () => {
  const app = await openCrewMode({ entries: [{ inAt: createInstant(8, "06:58") }] });

  await pressButton(/Ana Reyes/);

  await screen.findByText("Ana Reyes is out");
  expect(await listUploadedItems(app)).toMatchObject([{ type: "crew_clock_out", userId: app.worker.id }]);
});

test("a worker whose clock-in has not arrived can clock out after a warning", async () => {
  await openCrewMode();
  await pressRadio("Clock out");
  await pressButton(/Ana Reyes/);
  await screen.findByText("Ana Reyes is not clocked in");

  await pressButton("Punch anyway");

  expect(await screen.findByText("Ana Reyes is out")).toBeOnTheScreen();
});

test("a worker who may still be on another project gets a warning before the face check", async () => {
  await openCrewMode({
    prepare: ({ server, worker }) => (server.database.crewMemberOverrides[worker.id] = { state: "other_project" }),
  });

  await pressButton(/Ana Reyes/);

  expect(await screen.findByText("Ana Reyes last punched on another project")).toBeOnTheScreen();
});

test("an attempt outside the geofence is logged for the worker", async () => {
  const app = await openCrewMode({ prepare: ({ location }) => location.setFix(createFixNearSite({ distanceM: 400 })) });

  await pressButton(/Ana Reyes/);

  await screen.findByText("You are 400 m from the site");
  expect(await listUploadedItems(app)).toMatchObject([{ type: "outside_fence_attempt", userId: app.worker.id }]);
});

test("the third mismatch is logged for the worker", async () => {
  const app = await openCrewMode({ prepare: ({ face }) => face.setPerson("hopper") });

  await pressButton(/Ana Reyes/);
  await pressButton("Retry");
  await pressButton("Retry");

  await screen.findByText("Face check is locked");
  expect(await listUploadedItems(app)).toMatchObject([{ type: "face_mismatch", userId: app.worker.id }]);
});

test.each<{ title: string; reason: string } & SupervisorAppOptions>([
  {
    title: "Ana Reyes has no face check",
    reason: "No face check set up",
    prepare: ({ server }) => (server.database.faceTemplates = []),
  },
  { title: "Face did not match", reason: "Face check failed", prepare: ({ face }) => face.setPerson("hopper") },
  {
    title: "Camera needed to clock in",
    reason: "Face check did not work",
    prepare: ({ face }) => face.setPermission("blocked"),
  },
  {
    title: "Location is turned off",
    reason: "No GPS position",
    prepare: ({ location }) => location.setServiceEnabled(false),
  },
  {
    title: "Face check is not on this phone yet",
    reason: "Face check did not work",
    prepare: ({ server }) => server.failRequests("get", "/face-profiles"),
  },
])("the refusal '$title' leads to Record time", async ({ title, reason, prepare }) => {
  const app = await openCrewMode({ prepare });
  await pressButton(/Ana Reyes/);
  await screen.findByRole("heading", { name: title });

  await pressButton("Record time");
  await pressButton("Record clock-in");

  await screen.findByRole("heading", { name: "Already in" });
  expect(await listUploadedItems(app)).toMatchObject([{ type: "foreman_clock_in", userId: app.worker.id, reason }]);
});

test("a crew of 500 works after a cold start with no network, though no crew screen was opened before", async () => {
  const { network, restartApp, server } = await renderSupervisorApp({
    prepare({ server: { database } }) {
      for (let index = 0; index < 500; index++) {
        addWorker(database, "Worker", String(index), normalizeVector(templates.collins));
      }
    },
  });
  expect(JSON.stringify(server.database.faceTemplates).length).toBeGreaterThan(MAX_QUERY_JSON_LENGTH);
  await act(() => network.setConnected(false));
  await restartApp(url);

  await pressButton("Clock in my crew");
  await screen.findByRole("radio", { name: "Clock in" });
  await fillField("Search", "499");
  await pressButton(/Worker 499/);

  expect(await screen.findByText("Worker 499 is in")).toBeOnTheScreen();
});

test.each(["pm", "admin"] as const)("a site %s can first open Crew mode with no network", async (role) => {
  const { network, restartApp } = await renderSupervisorApp({ role });
  await act(() => network.setConnected(false));
  await restartApp(url);
  await pressButton("Clock in my crew");
  await screen.findByRole("radio", { name: "Clock in" });

  await pressButton(/Ana Reyes/);

  expect(await screen.findByText("Ana Reyes is in")).toBeOnTheScreen();
});

test("an admin on more than 5 projects downloads no templates before using Crew mode", async () => {
  const { server } = await renderSupervisorApp({
    role: "admin",
    prepare({ server: { database } }) {
      const { assignedUserIds } = database.projects[0]!;
      database.projects = Array.from({ length: 6 }, () => createProject({ assignedUserIds }));
    },
  });

  expect(server.requests.map((request) => request.url)).not.toContain("/face-profiles");
});

test("after a restart, the sync list names the worker of a queued punch", async () => {
  const { network, restartApp } = await openCrewMode({ role: "pm" });
  await act(() => network.setConnected(false));
  await pressButton(/Ana Reyes/);
  await screen.findByText("Ana Reyes is in");
  await restartApp();

  await pressButton("1 item waiting to sync");

  expect(await screen.findByText(/^Ana Reyes Oct 8/)).toBeOnTheScreen();
});

test("a foreman who becomes a worker no longer stores the crew's templates", async () => {
  const { pushGateway, server, store, user } = await renderSupervisorApp();
  const getCachedTemplates = () =>
    store.dispatch((_dispatch, _getState, { readCache }) => readCache.getQuery("getCrewTemplates"));
  expect(getCachedTemplates()).toBeDefined();
  server.database.users = [{ ...user, role: "worker" }];

  await act(() => pushGateway.emitMessage({ type: "change", topic: "users" }));

  await waitFor(() => expect(getCachedTemplates()).toBeUndefined());
});
