import { randomUUID } from "node:crypto";

import { createProject, createTimeEntry } from "@/dev/server/factories";
import { createQueueRecord } from "@/dev/testing/syncItems";
import { createInstant } from "@/dev/testing/systemTime";
import type { TimeEntry } from "@/services/api/types";
import type { QueueRecord, SyncItemInput } from "@/services/sync";
import { calculateWorkedMinutes } from "@/utils/workedTime";

import { closeExpiredEntry, isCountedEntry, toLocalEntry } from "../localEntries";
import { applyQueuedPunches } from "../queuedPunches";

const project = createProject();
const entryId = randomUUID();
const clockIn: SyncItemInput = {
  type: "clock_in",
  entryId,
  projectId: project.id,
  lat: 0,
  lng: 0,
  accuracyM: 10,
  faceScore: 0.9,
};
const mealStart: SyncItemInput = { type: "break_start", entryId, breakType: "meal" };
const breakEnd: SyncItemInput = { type: "break_end", entryId };
const clockOut: SyncItemInput = { type: "clock_out", entryId, faceScore: 0.9 };

function toInstant(time: string): string {
  return createInstant(5, time);
}

function createRecord(input: SyncItemInput, time: string, syncState?: QueueRecord["syncState"]): QueueRecord {
  return createQueueRecord(input, toInstant(time), syncState);
}

function createServerEntry(fields: Partial<TimeEntry> = {}): TimeEntry {
  return createTimeEntry({
    id: entryId,
    userId: randomUUID(),
    projectId: project.id,
    inAt: toInstant("07:00"),
    ...fields,
  });
}

function createMeal(startTime: string, endTime: string | null) {
  return { type: "meal" as const, start: toInstant(startTime), end: endTime && toInstant(endTime) };
}

function applyToEntry(fields: Partial<TimeEntry>, records: QueueRecord[]) {
  return applyQueuedPunches([createServerEntry(fields)], records, [project])[0]!;
}

test("a shift that exists only in the queue becomes one pending entry", () => {
  const records = [
    createRecord(clockIn, "06:58:40"),
    createRecord(mealStart, "12:00:10"),
    createRecord(breakEnd, "12:30:50"),
    createRecord(clockOut, "15:31:05"),
  ];

  const entries = applyQueuedPunches([], records, [project]);

  expect(entries).toMatchObject([{ projectName: project.name, status: "closed", syncState: "pending" }]);
  expect(calculateWorkedMinutes(entries[0]!, 0)).toBe(483);
});

test("a punch that the server already has keeps the server's time", () => {
  const serverEntry = createServerEntry({ outAt: toInstant("15:30") });
  const records = [createRecord(clockIn, "06:30", "synced"), createRecord(clockOut, "15:00", "synced")];

  expect(applyQueuedPunches([serverEntry], records, [project])).toEqual([toLocalEntry(serverEntry)]);
});

test("a break that the server already has is not subtracted twice", () => {
  const breaks = [createMeal("12:00:01", "12:30:01")];
  const records = [createRecord(mealStart, "12:00", "synced"), createRecord(breakEnd, "12:30", "synced")];

  expect(applyToEntry({ breaks }, records).breaks).toEqual(breaks);
});

test("a second break stays open when the server already has both", () => {
  const breaks = [createMeal("12:00", "12:30"), createMeal("17:00", null)];
  const records = [createRecord(mealStart, "12:00"), createRecord(breakEnd, "12:30"), createRecord(mealStart, "17:00")];

  expect(applyToEntry({ breaks }, records).breaks).toEqual(breaks);
});

test.each([
  ["30 minutes after its start", "15:30", "12:30"],
  ["at the clock-out if that is sooner", "12:10", "12:10"],
])("an unended break ends %s", (_name, outTime, expectedEndTime) => {
  const entry = applyToEntry({ breaks: [createMeal("12:00", null)] }, [createRecord(clockOut, outTime)]);

  expect(entry).toMatchObject({ breaks: [createMeal("12:00", expectedEndTime)], flags: ["open_break"] });
});

test("a clock-out before the clock-in closes the entry at its start", () => {
  expect(applyToEntry({}, [createRecord(clockOut, "06:45")]).outAt).toBe(toInstant("07:00"));
});

test("a job switch closes the entry and opens the next at the same instant", () => {
  const switchJob: SyncItemInput = { type: "switch_job", entryId, newEntryId: randomUUID(), projectId: project.id };

  const entries = applyQueuedPunches([createServerEntry()], [createRecord(switchJob, "10:00")], [project]);

  expect(entries).toMatchObject([{ outAt: toInstant("10:00") }, { inAt: toInstant("10:00"), outAt: null }]);
});

test("a shift whose clock-in was rejected keeps its times but is not counted", () => {
  const records = [createRecord(clockIn, "07:00", "rejected"), createRecord(clockOut, "15:30", "rejected")];

  const entries = applyQueuedPunches([], records, [project]);

  expect(entries).toMatchObject([{ inAt: toInstant("07:00"), outAt: toInstant("15:30") }]);
  expect(entries.filter(isCountedEntry)).toEqual([]);
});

test("a rejected clock-out marks the entry and leaves it open", () => {
  const entry = applyToEntry({}, [createRecord(clockOut, "15:30", "rejected")]);

  expect(entry).toMatchObject({ outAt: null, hasRejectedPunch: true, syncState: "synced" });
});

test("a crew member's punch adds nothing to the foreman's own entries", () => {
  const crewClockIn: SyncItemInput = { ...clockIn, type: "crew_clock_in", userId: randomUUID() };

  expect(applyQueuedPunches([], [createRecord(crewClockIn, "07:00")], [project])).toEqual([]);
});

describe("auto-close", () => {
  const autoClosedFields: Partial<TimeEntry> = { outAt: toInstant("21:00"), status: "edited", flags: ["auto_closed"] };
  const openEntry = toLocalEntry(createServerEntry());

  test("an entry stays open until 14 hours have passed", () => {
    expect(closeExpiredEntry(openEntry, Date.parse(toInstant("20:59:59"))).outAt).toBeNull();
  });

  test("an entry closes at 14 hours", () => {
    expect(closeExpiredEntry(openEntry, Date.parse(toInstant("23:00")))).toMatchObject(autoClosedFields);
  });

  test("a queued clock-out replaces it", () => {
    const entry = applyToEntry(autoClosedFields, [createRecord(clockOut, "15:30")]);

    expect(entry).toMatchObject({ outAt: toInstant("15:30"), status: "closed", flags: [] });
  });

  test("a queued clock-out does not replace it once a person has edited the entry", () => {
    const entry = applyToEntry({ ...autoClosedFields, editedBy: randomUUID() }, [createRecord(clockOut, "15:30")]);

    expect(entry.outAt).toBe(toInstant("21:00"));
  });
});
