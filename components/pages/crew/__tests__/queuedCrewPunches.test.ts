import { createCrewMember, createCrewStatus } from "@/dev/server/crew";
import { createProject, createTimeEntry, createUser } from "@/dev/server/factories";
import { createQueueRecord } from "@/dev/testing/syncItems";
import { createInstant } from "@/dev/testing/systemTime";
import type { TimeEntry } from "@/services/api/types";
import type { QueueRecord } from "@/services/sync";

import { applyQueuedCrewPunches } from "../queuedCrewPunches";

const WORKER = createUser();
const PROJECT = createProject();
const JOB = { userId: WORKER.id, projectId: PROJECT.id };
const CLOCK_IN = { type: "foreman_clock_in", ...JOB, entryId: "queued-entry", reason: "No phone" } as const;
const CLOCK_OUT = { type: "crew_clock_out", userId: WORKER.id, faceScore: 0.9 } as const;

/** The cached status is that of October 8. */
function getMember(
  entry: (Partial<TimeEntry> & { inAt: string }) | null,
  records: QueueRecord[],
  now = createInstant(8, "16:00"),
) {
  const member = createCrewMember(WORKER, entry ? createTimeEntry({ ...JOB, ...entry }) : undefined);
  const options = { signedInUserId: "foreman", timeZone: PROJECT.timeZone, nowMs: Date.parse(now) };
  return applyQueuedCrewPunches(createCrewStatus(PROJECT, "2026-10-08", [member]), records, options)[0];
}

test("a recorded clock-in counts from the time that the foreman entered", () => {
  const record = createQueueRecord({ ...CLOCK_IN, punchedAt: createInstant(8, "06:57") }, createInstant(8, "07:20"));

  expect(getMember(null, [record])).toMatchObject({
    state: "working",
    inAt: createInstant(8, "06:57"),
    hasPendingPunch: true,
  });
});

test("a rejected punch changes nothing", () => {
  expect(getMember(null, [createQueueRecord(CLOCK_IN, createInstant(8, "07:00"), "rejected")])?.state).toBe("not_in");
});

test("a clock-in that the status already holds does not reopen its entry", () => {
  const entry = { id: CLOCK_IN.entryId, inAt: createInstant(8, "07:00"), outAt: createInstant(8, "15:00") };

  expect(getMember(entry, [createQueueRecord(CLOCK_IN, entry.inAt, "synced")])?.state).toBe("clocked_out");
});

test("a clock-out does not close an entry that began after it", () => {
  const record = createQueueRecord(CLOCK_OUT, createInstant(8, "11:00"));

  expect(getMember({ inAt: createInstant(8, "13:00") }, [record])?.state).toBe("working");
});

test("a clock-in on another project moves the member there", () => {
  const record = createQueueRecord({ ...CLOCK_IN, projectId: "another-project" }, createInstant(8, "07:00"));

  expect(getMember(null, [record])?.state).toBe("other_project");
});

test("yesterday's shift and its flags are gone the next morning", () => {
  const member = getMember(
    { inAt: createInstant(8, "07:22"), flags: ["late_clock_in"] },
    [],
    createInstant(9, "06:50"),
  );

  expect(member).toMatchObject({ state: "not_in", inAt: null, flags: [] });
});

test("a night shift is still working after midnight", () => {
  expect(getMember({ inAt: createInstant(8, "22:00") }, [], createInstant(9, "02:00"))?.state).toBe("working");
});

test("a clock-in over yesterday's status is the day's first", () => {
  const record = createQueueRecord(CLOCK_IN, createInstant(9, "06:55"));

  const member = getMember({ inAt: createInstant(8, "07:00") }, [record], createInstant(9, "07:00"));

  expect(member).toMatchObject({ state: "working", inAt: createInstant(9, "06:55"), flags: [] });
});
