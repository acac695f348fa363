import { screen } from "@testing-library/react-native";

import { EMPTY_TIMESHEET } from "@/dev/server/hours";
import { defineRoute } from "@/dev/server/route";
import { renderSupervisorApp } from "@/dev/testing/renderSupervisorApp";
import { createInstant } from "@/dev/testing/systemTime";
import { pressButton } from "@/dev/testing/userActions";

import type { Timesheet } from "../services/api";

const ENTRIES = [7, 6, 5].map((day) => ({
  id: `entry-${day}`,
  inAt: createInstant(day, "07:00"),
  outAt: createInstant(day, "15:00"),
}));
const TIMESHEET = {
  ...EMPTY_TIMESHEET,
  userName: "Ana Reyes",
  trade: "Framer",
  weekStart: "2026-10-05",
  signedOffAt: null,
  entryCount: 3,
  flaggedEntryCount: 1,
  approvableEntryIds: ["entry-5", "entry-6"],
};

async function openWeek(fields: Partial<Timesheet> = {}) {
  const app = await renderSupervisorApp({
    role: "pm",
    url: "hourbeam://timesheets",
    entries: ENTRIES,
    prepare: ({ server, worker }) => server.database.timesheets.push({ ...TIMESHEET, userId: worker.id, ...fields }),
  });
  await pressButton("See this week’s hours");
  await screen.findByText("Ana Reyes");
  return app;
}

test("a person's row shows the total, the overtime and what needs review", async () => {
  await openWeek({ workedMinutes: 2550, overtimeMinutes: 150 });

  expect(
    screen.getByRole("button", { name: /Ana Reyes.*2 h 30 m overtime.*42 h 30 m.*1 to review/ }),
  ).toBeOnTheScreen();
});

test("a week with an open entry says that the totals omit it", async () => {
  await openWeek({ openEntryCount: 1 });

  expect(screen.getByText("An open shift counts after its clock-out.")).toBeOnTheScreen();
});

test("a person's row opens their entries", async () => {
  await openWeek();

  await pressButton(/Ana Reyes/);

  expect(await screen.findAllByText("7:00 AM – 3:00 PM")).toHaveLength(3);
});

test("Approve week approves only the entries that need no decision", async () => {
  const { server } = await openWeek();
  await pressButton("Approve week");
  await screen.findByText("Skipped: flagged for review");

  await pressButton("Approve");

  await screen.findByText("2 entries approved");
  expect(server.database.timeEntries.map(({ status }) => status)).toEqual(["closed", "approved", "approved"]);
});

test("Approve week includes the people on later pages", async () => {
  const { server } = await openWeek();
  server.addRoute(
    defineRoute("get", "/timesheets", ({ query: { cursor } }) => ({
      results: [{ ...TIMESHEET, userId: cursor ?? "first" }],
      nextCursor: cursor ? null : "second",
    })),
  );

  await pressButton("Approve week");

  expect(await screen.findByText("Approve 4 entries?")).toBeOnTheScreen();
});

test("a fully approved week does not offer Approve week", async () => {
  await openWeek({ approvedEntryCount: 3, flaggedEntryCount: 0, approvableEntryIds: [] });

  expect(screen.queryByRole("button", { name: "Approve week" })).not.toBeOnTheScreen();
});

test("an entry that the server skips is reported", async () => {
  const { server } = await openWeek();
  server.addRoute(
    defineRoute("post", "/time-entries/approve", () => ({
      approvedIds: ["entry-5"],
      skipped: [{ id: "entry-6", code: "blocking_flag" as const }],
    })),
  );

  await pressButton("Approve week");
  await pressButton("Approve");

  expect(await screen.findByText(/^Approved 1 of 2/)).toBeOnTheScreen();
});

test("a week with only flagged entries explains why nothing is approved", async () => {
  await openWeek({ approvableEntryIds: [] });

  await pressButton("Approve week");

  expect(await screen.findByText(/approved one by one/)).toBeOnTheScreen();
});
