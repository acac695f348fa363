import { act, screen, userEvent } from "@testing-library/react-native";

import { HttpError } from "@/dev/server/route";
import { renderSupervisorApp } from "@/dev/testing/renderSupervisorApp";
import { waitUntilIdle } from "@/dev/testing/startApp";
import { createInstant } from "@/dev/testing/systemTime";
import { fillField, fillTimeField, pressButton, selectOption } from "@/dev/testing/userActions";
import type { TimeEntry } from "@/services/api/types";

const REASON = "Stayed to unload";
const MEAL = { type: "meal", start: createInstant(7, "12:00"), end: createInstant(7, "12:30") } as const;
const SHIFT = { id: "entry-1", inAt: createInstant(7, "07:00"), outAt: createInstant(7, "15:30"), breaks: [MEAL] };

async function openEditor(fields: Partial<TimeEntry> = {}) {
  const app = await renderSupervisorApp({
    role: "pm",
    url: `hourbeam://entries/${SHIFT.id}`,
    entries: [{ ...SHIFT, ...fields }],
  });
  await pressButton("Edit");
  await fillField("Reason", REASON);
  const entry = app.server.database.timeEntries[0]!;

  async function editOnServer(changes: Partial<TimeEntry>) {
    Object.assign(entry, changes, { version: entry.version + 1 });
    await act(() => app.pushGateway.emitMessage({ type: "change", topic: "timeEntries" }));
    await act(() => waitUntilIdle(app.store));
  }
  return { ...app, entry, editOnServer };
}

async function saveForm() {
  await pressButton("Save");
  await screen.findByText("Saved");
}

test("an edit saves the new clock-out with its reason", async () => {
  const { entry } = await openEditor();
  await fillTimeField("Clock-out", "4:00 PM");
  expect(screen.getByText("8 h 30 m")).toBeOnTheScreen();

  await saveForm();

  expect(entry).toMatchObject({ ...SHIFT, outAt: createInstant(7, "16:00"), editReason: REASON });
});

test("a blank reason blocks the save", async () => {
  const { entry } = await openEditor();
  await fillField("Reason", "  ");

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent("This is required.");
  expect(entry.version).toBe(1);
});

test.each([
  ["inAt", "overlap", "Clock-in", /overlaps other hours/],
  ["outAt", "future_time", "Clock-out", /has not happened yet/],
  ["outAt", "end_before_start", "Clock-out", /later than the start/],
  ["outAt", "entry_too_long", "Clock-out", /longer than 24 hours/],
  ["breaks.0.end", "break_outside_entry", "End", /between the clock-in and the clock-out/],
  ["breaks.0.start", "breaks_overlap", "Start", /overlaps another break/],
])("the server's %s error %s appears beside its field, and the input stays", async (name, code, label, message) => {
  const { server } = await openEditor();
  server.failRequests("put", "/time-entries/{id}", new HttpError(400, "invalid_input", { [name]: code }));

  await pressButton("Save");

  expect((await screen.findByRole("alert", { name: message })).parent).toContainElement(screen.getByText(label));
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue(REASON);
});

test("a time that daylight saving skips is refused", async () => {
  await openEditor({ inAt: "2026-03-07T22:00:00-06:00", outAt: "2026-03-08T06:00:00-05:00", breaks: [] });
  await fillTimeField("Clock-out", "2:30 AM");

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Clocks skipped this time/);
});

describe("on the night that daylight saving ends", () => {
  const NIGHT_SHIFT = { inAt: "2026-11-01T03:00:00.000Z", outAt: "2026-11-01T12:00:00.000Z", breaks: [] };

  test("a repeated time is saved only after the user says which one", async () => {
    const { entry } = await openEditor(NIGHT_SHIFT);
    await fillTimeField("Clock-out", "1:30 AM");
    await pressButton("Save");
    await screen.findByText(/this time came twice/);

    await selectOption(/^Which 1:30/, "After clocks went back");
    await saveForm();

    expect(entry.outAt).toBe("2026-11-01T07:30:00.000Z");
  });

  test("an untouched meal from 01:45 CDT to 01:15 CST keeps its instants", async () => {
    const breaks = [{ ...MEAL, start: "2026-11-01T06:45:00.000Z", end: "2026-11-01T07:15:00.000Z" }];
    const { entry } = await openEditor({ ...NIGHT_SHIFT, breaks });

    await saveForm();

    expect(entry).toMatchObject({ ...NIGHT_SHIFT, breaks, version: 2 });
  });
});

test("a concurrent edit of the same field is shown, and a second save replaces it", async () => {
  const { entry, editOnServer } = await openEditor();
  await fillTimeField("Clock-out", "4:00 PM");
  await editOnServer({ outAt: createInstant(7, "17:00") });

  await pressButton("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Someone else changed this/);
  expect(screen.getByText("7:00 AM – 5:00 PM · Oak Street Apartments")).toBeOnTheScreen();
  await saveForm();

  expect(entry).toMatchObject({ outAt: createInstant(7, "16:00"), editReason: REASON });
});

test("a concurrent edit of other fields is merged", async () => {
  const { entry, editOnServer } = await openEditor();
  await fillTimeField("Clock-out", "4:00 PM");
  await editOnServer({ inAt: createInstant(7, "06:30"), breaks: [] });

  await pressButton("Save");
  await screen.findByText(/This entry has just changed/);
  expect(screen.getByRole("button", { name: "Clock-in: 6:30 AM" })).toBeOnTheScreen();
  await saveForm();

  expect(entry).toMatchObject({ inAt: createInstant(7, "06:30"), outAt: createInstant(7, "16:00"), breaks: [] });
});

test("an open entry stays open when only its clock-in changes", async () => {
  const { entry } = await openEditor({ inAt: createInstant(8, "07:20"), outAt: null, breaks: [] });
  await fillTimeField("Clock-in", "7:00 AM");

  await saveForm();

  expect(entry).toMatchObject({ inAt: createInstant(8, "07:00"), outAt: null });
});

test("a break can be removed", async () => {
  const { entry } = await openEditor();
  await pressButton("Remove break 1");

  await saveForm();

  expect(entry.breaks).toEqual([]);
});

test("an added night shift has its break and clock-out on the next day", async () => {
  const { server, worker } = await renderSupervisorApp({ role: "pm", url: "hourbeam://timesheets" });
  await pressButton("Add time");
  await selectOption(/^Person: Choose/, /Ana Reyes/);
  await fillTimeField("Clock-in", "10:00 PM");
  await fillTimeField("Clock-out", "6:00 AM");
  await userEvent.press(screen.getByText("Ends the next day"));
  await pressButton("Add break");
  await fillTimeField("Start", "11:45 PM");
  await fillTimeField("End", "12:15 AM");
  await fillField("Reason", "Paper timesheet");

  await saveForm();

  expect(server.database.timeEntries).toMatchObject([
    {
      userId: worker.id,
      inAt: createInstant(8, "22:00"),
      outAt: createInstant(9, "06:00"),
      breaks: [{ type: "meal", start: createInstant(8, "23:45"), end: createInstant(9, "00:15") }],
    },
  ]);
});
