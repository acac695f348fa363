import { act, screen } from "@testing-library/react-native";

import { OAK_STREET, renderWorkerApp } from "@/dev/testing/renderWorkerApp";
import { createShiftInputs, enqueueAndWait, enqueueShift } from "@/dev/testing/syncItems";
import { createInstant } from "@/dev/testing/systemTime";
import { fillField, pressButton } from "@/dev/testing/userActions";

const MY_HOURS = { url: "hourbeam://hours", now: createInstant(9, "18:00") };

/** Returns a shift from 07:00 to `outTime` with a 30-minute meal. */
function createShift(dayOfMonth: number, outTime = "15:30") {
  const meal = {
    type: "meal" as const,
    start: createInstant(dayOfMonth, "12:00"),
    end: createInstant(dayOfMonth, "12:30"),
  };
  return { inAt: createInstant(dayOfMonth, "07:00"), outAt: createInstant(dayOfMonth, outTime), breaks: [meal] };
}

test("an entry shows its times, project, meal and worked hours", async () => {
  await renderWorkerApp({ ...MY_HOURS, entries: [createShift(5)] });

  const row = screen.getByRole("button", { name: /7:00 AM – 3:30 PM/ });

  expect(row).toHaveTextContent(/Oak Street Apartments, 30 min meal.*8 h 00 m/);
});

test("the week total is also shown in decimal hours, as in payroll", async () => {
  const breaks = [{ type: "meal" as const, start: "2026-10-05T12:00:10-05:00", end: "2026-10-05T12:30:50-05:00" }];
  await renderWorkerApp({
    ...MY_HOURS,
    entries: [{ inAt: "2026-10-05T06:58:40-05:00", outAt: "2026-10-05T15:31:05-05:00", breaks }],
  });

  expect(screen.getByLabelText("Week total: 8 h 03 m")).toBeOnTheScreen();
  expect(screen.getByText("8.05 hours")).toBeOnTheScreen();
});

test("a week over the limit shows its total and an overtime badge", async () => {
  await renderWorkerApp({ ...MY_HOURS, entries: [5, 6, 7, 8, 9].map((day) => createShift(day, "16:00")) });

  expect(screen.getByLabelText("Week total: 42 h 30 m")).toBeOnTheScreen();
  expect(screen.getByText("2 h 30 m overtime")).toBeOnTheScreen();
});

test("a 13-hour day under daily limits shows overtime and double time", async () => {
  await renderWorkerApp({
    ...MY_HOURS,
    entries: [createShift(5, "20:30")],
    prepare: ({ server }) =>
      Object.assign(server.database.company.overtimeRules[0]!, { dailyOTHours: 8, dailyDoubleTimeHours: 12 }),
  });

  expect(screen.getByText("4 h 00 m overtime")).toBeOnTheScreen();
  expect(screen.getByText("1 h 00 m double time")).toBeOnTheScreen();
});

test("a day with two entries shows their total", async () => {
  const eveningShift = { inAt: createInstant(5, "18:00"), outAt: createInstant(5, "19:15") };
  await renderWorkerApp({ ...MY_HOURS, entries: [createShift(5), eveningShift, createShift(6)] });

  expect(screen.getByText("Day total")).toBeOnTheScreen();
  expect(screen.getByText("9 h 15 m")).toBeOnTheScreen();
});

test("both days of a night shift explain their totals", async () => {
  const nightShift = { inAt: createInstant(5, "22:00"), outAt: createInstant(6, "03:00") };
  await renderWorkerApp({ ...MY_HOURS, entries: [nightShift] });

  expect(screen.getAllByText("A night shift is split at midnight.")).toHaveLength(2);
});

test("a queued shift on a project that left the worker's list says so", async () => {
  const { network, store } = await renderWorkerApp(MY_HOURS);
  await act(() => network.setConnected(false));

  await act(() => enqueueAndWait(store, createShiftInputs("unlisted-project").clockIn));

  expect(screen.getByRole("button", { name: /Project no longer on your list/ })).toBeOnTheScreen();
});

test("a shift from Sunday into Monday is one row whose minutes are split between the weeks", async () => {
  const breaks = [{ type: "meal" as const, start: createInstant(4, "23:45"), end: createInstant(5, "00:15") }];
  await renderWorkerApp({
    ...MY_HOURS,
    entries: [{ inAt: createInstant(4, "20:00"), outAt: createInstant(5, "06:00"), breaks }],
  });
  expect(screen.getByLabelText("Week total: 5 h 45 m")).toBeOnTheScreen();
  expect(screen.getByText("9 h 30 m")).toBeOnTheScreen();

  await pressButton("Previous week");

  expect(screen.getByLabelText("Week total: 3 h 45 m")).toBeOnTheScreen();
  expect(screen.getByText("9 h 30 m")).toBeOnTheScreen();
});

test("a voided entry stays in the list and adds no hours", async () => {
  await renderWorkerApp({ ...MY_HOURS, entries: [{ ...createShift(5), voidedAt: createInstant(6, "09:00") }] });

  expect(screen.getByText("Voided")).toBeOnTheScreen();
  expect(screen.getByLabelText("Week total: 0 h 00 m")).toBeOnTheScreen();
});

test("a rejected clock-in is listed as not accepted", async () => {
  const { store } = await renderWorkerApp({ ...MY_HOURS, entries: [{ inAt: createInstant(9, "07:00") }] });

  await act(() => enqueueAndWait(store, createShiftInputs(OAK_STREET.id).clockIn));

  expect(await screen.findByText("Not accepted")).toBeOnTheScreen();
});

describe("week navigation", () => {
  async function openWeekOfSeptember14(): Promise<void> {
    await pressButton("Previous week");
    await pressButton("Previous week");
    await pressButton("Previous week");
  }

  test("stops at the current week", async () => {
    await renderWorkerApp(MY_HOURS);

    expect(screen.getByText("Oct 5 – 11")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
  });

  test("loads a week that is older than the offline cache", async () => {
    await renderWorkerApp({ ...MY_HOURS, entries: [{ inAt: "2026-09-14T12:00:00Z", outAt: "2026-09-14T18:00:00Z" }] });

    await openWeekOfSeptember14();

    expect(await screen.findByLabelText("Week total: 6 h 00 m")).toBeOnTheScreen();
  });

  test("shows a week that failed to load as an error, not as zero hours", async () => {
    const { server } = await renderWorkerApp(MY_HOURS);
    expect(screen.getByText("No hours this week")).toBeOnTheScreen();
    server.failRequests("get", "/time-entries");

    await openWeekOfSeptember14();

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Week total/)).not.toBeOnTheScreen();
  });
});

describe("My hours are correct", () => {
  test("signs off the week on screen", async () => {
    const { server } = await renderWorkerApp({ ...MY_HOURS, entries: [createShift(5)] });
    await screen.findByRole("button", { name: "My hours are correct", disabled: false });

    await pressButton("My hours are correct");
    await pressButton("Confirm");

    expect(await screen.findByText("Hours confirmed on Oct 9")).toBeOnTheScreen();
    expect(server.database.timesheets).toMatchObject([{ weekStart: "2026-10-05" }]);
  });

  test("waits for the clock-out", async () => {
    await renderWorkerApp({ ...MY_HOURS, entries: [{ inAt: createInstant(9, "07:00") }] });

    expect(screen.getByText("You can confirm this week after you clock out.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "My hours are correct" })).not.toBeOnTheScreen();
  });

  test("waits for a pending shift to sync", async () => {
    const { network, store } = await renderWorkerApp(MY_HOURS);
    await act(() => network.setConnected(false));

    await act(() => enqueueShift(store, OAK_STREET.id));

    expect(screen.getByText("Waiting")).toBeOnTheScreen();
    expect(screen.getByText("You can confirm this week once it has synced.")).toBeOnTheScreen();
  });
});

describe("Report a problem", () => {
  async function sendReport(message: string): Promise<void> {
    await pressButton("Report a problem");
    await fillField("What is wrong?", message);
    await pressButton("Send");
  }

  test("reports a day with no entry and lists the report", async () => {
    const { server } = await renderWorkerApp(MY_HOURS);

    await sendReport("My phone was dead");

    expect(await screen.findByText("No answer yet")).toBeOnTheScreen();
    expect(server.database.correctionRequests).toMatchObject([
      { entryId: null, date: "2026-10-09", message: "My phone was dead" },
    ]);
  });

  test("refuses a blank message", async () => {
    await renderWorkerApp(MY_HOURS);

    await sendReport("   ");

    expect(await screen.findByText("Say what needs to be fixed.")).toBeOnTheScreen();
  });

  test("keeps the message when sending fails", async () => {
    const { server } = await renderWorkerApp(MY_HOURS);
    server.failRequests("post", "/correction-requests", "network_error");

    await sendReport("My phone was dead");

    await screen.findByRole("alert");
    expect(screen.getByLabelText("What is wrong?")).toHaveDisplayValue("My phone was dead");
  });
});
