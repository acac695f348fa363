import { act, screen } from "@testing-library/react-native";

import { renderSupervisorApp, type SupervisorAppOptions } from "@/dev/testing/renderSupervisorApp";
import { listUploadedItems } from "@/dev/testing/renderWorkerApp";
import { createInstant } from "@/dev/testing/systemTime";
import { fillField, fillTimeField, pressButton, pressRadio } from "@/dev/testing/userActions";

const url = "hourbeam://crew";
const inAt = createInstant(8, "06:00");

async function openRecordTime(options: SupervisorAppOptions = {}) {
  const app = await renderSupervisorApp({ url, ...options });
  await pressButton(/Ana Reyes/);
  await pressButton("Record time");
  return app;
}

test("a help request is recorded at the time of the worker's first attempt", async () => {
  const helpRequest = { punchType: "clock_in", cause: "no_fix", firstAttemptAt: createInstant(8, "06:57") } as const;
  const app = await renderSupervisorApp({
    url,
    prepare: ({ server, worker }) => (server.database.crewMemberOverrides[worker.id] = { helpRequest }),
  });

  await pressButton("Record time for Ana Reyes");
  await pressButton("Record clock-in");

  await screen.findByText("Ana Reyes is in");
  expect(await listUploadedItems(app)).toMatchObject([
    {
      type: "foreman_clock_in",
      userId: app.worker.id,
      punchedAt: helpRequest.firstAttemptAt,
      reason: "No GPS position",
    },
  ]);
});

test("a clock-out recorded offline appears on Crew status as waiting", async () => {
  const { network } = await openRecordTime({ entries: [{ inAt }] });
  await act(() => network.setConnected(false));

  await fillTimeField("Time", "7:15 AM");
  await pressRadio("Phone died");
  await pressButton("Record clock-out");

  expect(await screen.findByRole("button", { name: /Ana Reyes.*Out at 7:15.AM.*Waiting/ })).toBeOnTheScreen();
});

test("a clock-in in the same minute as the last clock-out does not precede it", async () => {
  const outAt = createInstant(8, "07:00:40");
  const app = await openRecordTime({ entries: [{ inAt, outAt }] });

  await fillTimeField("Time", "7:00 AM");
  await fillField("Reason", "Clocked out by mistake");
  await pressButton("Record clock-in");

  await screen.findByText("Ana Reyes is in");
  expect(await listUploadedItems(app)).toMatchObject([{ punchedAt: outAt }]);
});

test("yesterday's clock-out can be recorded after today's clock-in", async () => {
  const helpRequest = { punchType: "clock_out", cause: "other", firstAttemptAt: createInstant(7, "18:00") } as const;
  const app = await renderSupervisorApp({
    url,
    entries: [{ inAt }],
    prepare: ({ server, worker }) => (server.database.crewMemberOverrides[worker.id] = { helpRequest }),
  });

  await pressButton("Record time for Ana Reyes");
  await pressButton("Record clock-out");

  await screen.findByText("Ana Reyes is out");
  expect(await listUploadedItems(app)).toMatchObject([{ punchedAt: helpRequest.firstAttemptAt }]);
});

test.each([
  { message: "This is required.", time: "7:00 AM", reason: "  ", entries: [] },
  { message: "This time has not happened yet.", time: "9:00 AM", reason: "No phone", entries: [] },
  { message: "This is before their clock-in.", time: "5:00 AM", reason: "No phone", entries: [{ inAt }] },
  {
    message: "This overlaps other hours of this person.",
    time: "6:30 AM",
    reason: "No phone",
    entries: [{ inAt, outAt: createInstant(8, "07:00") }],
  },
])("nothing is queued after the error '$message'", async ({ message, time, reason, entries }) => {
  const app = await openRecordTime({ entries });
  await fillTimeField("Time", time);
  await fillField("Reason", reason);

  await pressButton(/^Record clock/);

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
  expect(await listUploadedItems(app)).toEqual([]);
});

test("a foreman cannot record their own time", async () => {
  await renderSupervisorApp({ url });

  await pressButton(/Frank Doyle/);

  expect(await screen.findByText(/must record your own time/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Record time" })).not.toBeOnTheScreen();
});
