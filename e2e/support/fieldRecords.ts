// Uploads field records through the API, as a phone does, for tests of the pages that read them.

import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";
import { addHours, addMinutes } from "date-fns";
import sharp from "sharp";

import type { Schemas } from "@/services/api/types";
import type { SyncItemInput } from "@/services/sync/types";
import { addCalendarDays, type CalendarDate, getDayStartMs, toCalendarDate } from "@/utils/calendar";

import { COMPANY_TIME_ZONE, type TestCompany, type TestUser } from "./company";
import { API_URL } from "./environment";
import { sendItems } from "./sync";

const MATERIAL_LINE = { kind: "material", item: "Concrete mix", qty: 3, unit: "bags", unitCostCents: 1250 } as const;

async function sendAcceptedItems({ api }: TestUser, ...inputs: SyncItemInput[]): Promise<void> {
  const results = await sendItems(api, ...inputs);
  expect(results.filter(({ syncState }) => syncState !== "synced")).toEqual([]);
}

/** Answers every later upload from `page` with a rejection of each item. */
export async function rejectSyncItems(page: Page): Promise<void> {
  await page.route(`${API_URL}/sync`, (route) => {
    const items: { id: string }[] = route.request().postDataJSON().items;
    return route.fulfill({
      json: { results: items.map(({ id }) => ({ id, syncState: "rejected", code: "access_denied" })) },
    });
  });
}

export function createJpeg(background: string): Promise<Buffer> {
  return sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

async function uploadJpeg({ token }: TestUser, path: string, background: string): Promise<void> {
  const headers = { Authorization: `Token ${token}`, "Content-Type": "image/jpeg" };
  const body = new Uint8Array(await createJpeg(background));
  expect((await fetch(`${API_URL}${path}`, { method: "PUT", headers, body })).ok).toBe(true);
}

export function getPastDate(dayCount: number): CalendarDate {
  return addCalendarDays(toCalendarDate(Date.now(), COMPANY_TIME_ZONE), -dayCount);
}

/** Creates Oak Street, where Ana Reyes worked 8 h 03 m yesterday. */
export async function createProjectWithShift(company: TestCompany) {
  const worker = await company.createUser();
  const project = await company.createProject({ assignedUserIds: [worker.id] });
  const inAt = addHours(getDayStartMs(getPastDate(1), COMPANY_TIME_ZONE), 7);
  const times = { inAt: inAt.toISOString(), outAt: addMinutes(inAt, 483).toISOString() };
  await company.createEntry({ userId: worker.id, projectId: project.id, ...times });
  return { worker, project };
}

export async function sendAnnotatedPhoto(
  user: TestUser,
  projectId: string,
  category: Schemas["Photo"]["category"],
  note: string,
): Promise<string> {
  const photoId = randomUUID();
  const shape = { type: "pen" as const, color: "red" as const, points: [{ x: 10, y: 10 }] };
  const annotation = { id: randomUUID(), shapes: [shape] };
  const takenAt = new Date().toISOString();
  await sendAcceptedItems(user, { type: "photo_create", photoId, projectId, category, note, takenAt, annotation });
  await uploadJpeg(user, `/photos/${photoId}/original`, "gray");
  await uploadJpeg(user, `/photos/${photoId}/annotations/${annotation.id}`, "red");
  return photoId;
}

export async function sendFailedReport(user: TestUser, projectId: string, itemCount = 1): Promise<void> {
  const photoIds = [await sendAnnotatedPhoto(user, projectId, "issue", "Wide spacing")];
  const measurement = { assembly: "shear_wall", spacingType: "edge", specSpacingIn: 4, observedSpacingIn: 6 } as const;
  const item = { ...measurement, fastener: "10d common", result: "fail" as const, note: "", photoIds };
  await sendAcceptedItems(user, {
    type: "nail_report_submit",
    reportId: randomUUID(),
    projectId,
    location: "Level 2, grid C4",
    notes: "",
    items: Array.from({ length: itemCount }, () => ({ ...item, id: randomUUID() })),
  });
}

/** The ticket has `lineCount` identical material lines. */
export async function sendDraftTicket(user: TestUser, projectId: string, lineCount: number): Promise<string> {
  const ticketId = randomUUID();
  const lines = Array.from({ length: lineCount }, () => ({ ...MATERIAL_LINE, id: randomUUID() }));
  await sendAcceptedItems(
    user,
    { type: "ticket_create", ticketId, projectId, date: getPastDate(1) },
    ...lines.map((line) => ({ type: "ticket_line_save" as const, ticketId, line })),
  );
  return ticketId;
}

/** The ticket has 3.5 carpenter hours by `worker` and $37.50 of materials. */
export async function sendSignedTicket(
  user: TestUser,
  projectId: string,
  worker: TestUser,
  date: CalendarDate,
): Promise<string> {
  const ticketId = randomUUID();
  const labor = { userId: worker.id, name: worker.name, trade: "Carpenter", rateClass: "Carpenter", hours: 3.5 };
  await sendAcceptedItems(
    user,
    { type: "ticket_create", ticketId, projectId, date },
    {
      type: "ticket_sign",
      ticketId,
      signerName: "Dana Whitfield",
      strokes: [
        [
          [20, 80],
          [220, 30],
        ],
      ],
      snapshot: {
        date,
        description: "Patch slab at stair 2",
        lines: [
          { id: randomUUID(), kind: "labor", ...labor },
          { id: randomUUID(), ...MATERIAL_LINE },
        ],
        photoIds: [],
        totalCents: 3750,
        statement: "Signing confirms the hours, materials and equipment only.",
      },
    },
  );
  return ticketId;
}
