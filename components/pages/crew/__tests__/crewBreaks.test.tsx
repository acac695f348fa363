import { act, screen } from "@testing-library/react-native";

import { renderSupervisorApp } from "@/dev/testing/renderSupervisorApp";
import { listUploadedItems } from "@/dev/testing/renderWorkerApp";
import { createInstant } from "@/dev/testing/systemTime";
import { pressButton, pressRadio } from "@/dev/testing/userActions";

const url = "hourbeam://crew";

async function openBreaks() {
  await pressButton("Break");
  await screen.findByRole("radio", { name: "End break" });
}

/** The worker is on the clock and has no face template. */
async function renderBreaks() {
  const app = await renderSupervisorApp({
    url,
    entries: [{ inAt: createInstant(8, "06:58") }],
    prepare: ({ server }) => (server.database.faceTemplates = []),
  });
  await openBreaks();
  return app;
}

async function startBreak() {
  await pressButton(/Ana Reyes/);
  await screen.findByText("Ana Reyes is on break");
}

test("one tap starts a worker's meal, with no face check", async () => {
  const app = await renderBreaks();

  await startBreak();

  expect(await listUploadedItems(app)).toMatchObject([
    { type: "crew_break_start", userId: app.worker.id, breakType: "meal" },
  ]);
});

test("a rest is recorded as a rest", async () => {
  const app = await renderBreaks();
  await pressRadio("Rest (paid)");

  await startBreak();

  expect(await listUploadedItems(app)).toMatchObject([{ breakType: "rest" }]);
});

test("a second tap warns instead of ending the break", async () => {
  await renderBreaks();
  await startBreak();

  await pressButton(/Ana Reyes/);

  expect(await screen.findByText("Ana Reyes is already on break")).toBeOnTheScreen();
});

test("a break that started offline can be ended after a restart", async () => {
  const { network, restartApp } = await renderBreaks();
  await act(() => network.setConnected(false));
  await startBreak();
  await restartApp(url);
  await openBreaks();

  await pressButton(/Ana Reyes/);

  expect(await screen.findByText("Ana Reyes is back")).toBeOnTheScreen();
});
