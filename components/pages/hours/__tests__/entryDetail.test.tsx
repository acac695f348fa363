import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import { OAK_STREET, renderWorkerApp } from "@/dev/testing/renderWorkerApp";
import { createShiftInputs, enqueueAndWait } from "@/dev/testing/syncItems";
import { createInstant } from "@/dev/testing/systemTime";
import { fillField, pressButton } from "@/dev/testing/userActions";
import type { Schemas } from "@/services/api/types";

const ENTRY = { id: randomUUID(), inAt: createInstant(5, "07:00"), outAt: createInstant(5, "15:30") };
const ENTRY_URL = `hourbeam://entries/${ENTRY.id}`;

const CLOCK_IN_PUNCH: Schemas["Punch"] = {
  id: randomUUID(),
  type: "clock_in",
  method: "own_phone",
  punchedAt: ENTRY.inAt,
  deviceCreatedAt: ENTRY.inAt,
  receivedAt: ENTRY.inAt,
  isOffline: false,
  lat: 32.77742,
  lng: -96.797,
  accuracyM: 10,
  isMocked: false,
  distanceM: 80.1,
  radiusM: 150,
  faceScore: 0.931,
  recordedBy: randomUUID(),
  recordedByName: "Ana Reyes",
  reason: "",
};

function openEntry(fields: Partial<Schemas["TimeEntryDetail"]> = {}) {
  return renderWorkerApp({ url: ENTRY_URL, entries: [{ ...ENTRY, ...fields }] });
}

async function openQueuedEntry(): Promise<void> {
  const { network, store } = await renderWorkerApp({ url: "hourbeam://hours" });
  await act(() => network.setConnected(false));
  await act(() => enqueueAndWait(store, createShiftInputs(OAK_STREET.id).clockIn));
  await pressButton(/6:58 AM – now/);
  await screen.findByRole("heading", { name: "Time entry" });
}

async function expectClockInEvidence(): Promise<void> {
  expect(await screen.findByText("32.77742, -96.79700")).toBeOnTheScreen();
  expect(screen.getByText("80 m (limit 150 m)")).toBeOnTheScreen();
  expect(screen.getByText("0.93")).toBeOnTheScreen();
}

test("a deep link opens the entry with its position, distance and face score", async () => {
  await openEntry({ punches: [CLOCK_IN_PUNCH] });

  await expectClockInEvidence();
});

test("an entry that has not synced shows the position and face score from the queue", async () => {
  await openQueuedEntry();

  await expectClockInEvidence();
});

test("an entry that has not synced shows the sync banner", async () => {
  await openQueuedEntry();

  expect(screen.getByRole("button", { name: "1 item waiting to sync" })).toBeOnTheScreen();
});

test("a recent entry shows its hours offline even if it was never opened", async () => {
  const { network, restartApp } = await renderWorkerApp({ entries: [ENTRY] });
  await act(() => network.setConnected(false));

  await restartApp(ENTRY_URL);

  expect(await screen.findByText("7:00 AM – 3:30 PM")).toBeOnTheScreen();
});

test("a punch that a foreman recorded names the foreman and the reason", async () => {
  await openEntry({
    punches: [{ ...CLOCK_IN_PUNCH, method: "foreman", recordedByName: "Frank Doyle", reason: "Broken phone" }],
  });

  expect(await screen.findByText("By Frank Doyle")).toBeOnTheScreen();
  expect(screen.getByText("Broken phone")).toBeOnTheScreen();
});

test("flags are shown in words", async () => {
  await openEntry({ flags: ["outside_fence_clock_out"], needsReview: true });

  expect(await screen.findByText("Clocked out off site")).toBeOnTheScreen();
  expect(screen.getByText("In review")).toBeOnTheScreen();
});

test("the history shows who changed which values, and why", async () => {
  const before: Schemas["TimeEntrySnapshot"] = {
    ...ENTRY,
    projectId: OAK_STREET.id,
    projectName: OAK_STREET.name,
    costCodeId: null,
    costCodeName: null,
    breaks: [],
    status: "closed",
    workedMinutes: 510,
  };
  const after = { ...before, outAt: createInstant(5, "16:00"), workedMinutes: 540 };
  const author = { changedBy: randomUUID(), changedByName: "Priya Nair", createdAt: createInstant(6, "09:00") };

  await openEntry({
    revisions: [{ ...author, id: randomUUID(), action: "edited", reason: "Stayed late", before, after }],
  });

  expect(await screen.findByText("Edited by Priya Nair")).toBeOnTheScreen();
  expect(screen.getByText("Stayed late")).toBeOnTheScreen();
  expect(screen.getByText("4:00 PM (was 3:30 PM)")).toBeOnTheScreen();
  expect(screen.getByText("9 h 00 m (was 8 h 30 m)")).toBeOnTheScreen();
  expect(screen.queryByText("Clock-in")).not.toBeOnTheScreen();
});

test("Report a problem names the entry", async () => {
  const { server } = await openEntry();

  await pressButton("Report a problem");
  await fillField("What is wrong?", "I left at 4:00 PM");
  await pressButton("Send");

  await screen.findByText("No answer yet");
  expect(server.database.correctionRequests).toMatchObject([{ entryId: ENTRY.id, date: "2026-10-05" }]);
});

test.each([
  ["a colleague's entry", { userId: randomUUID() }],
  ["an unknown entry", { id: randomUUID() }],
])("a deep link to %s shows Access denied", async (_name, fields) => {
  await openEntry(fields);

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});
