import { randomUUID } from "node:crypto";

import type { TimeEntry } from "@/services/api/types";

import { createFixNearSite, expect, getData, test, type TestCompany } from "./support";
import { createAssignedWorker, getLastWeekInstant, getLastWeekShift } from "./support/clock";
import { fillTimeField } from "./support/forms";
import { sendItems } from "./support/sync";

const REASON = "Stayed to unload the truck";

/** Creates a PM, and a worker who punched last Monday from 07:00 to 15:30. */
async function createPunchedShift(company: TestCompany, { distanceM = 80 } = {}) {
  const { worker, project } = await createAssignedWorker(company);
  const pm = await company.createProjectManager();
  const entryId = randomUUID();
  const punch = { entryId, faceScore: 0.9, ...createFixNearSite({ distanceM }) };
  await sendItems(
    worker.api,
    { ...punch, type: "clock_in", projectId: project.id, deviceCreatedAt: getLastWeekInstant(0, "07:00") },
    { ...punch, type: "clock_out", deviceCreatedAt: getLastWeekInstant(0, "15:30") },
  );

  const params = { path: { id: entryId } };
  const getEntry = () => getData(pm.api.GET("/time-entries/{id}", { params }));
  async function editAsAdmin(changes: Partial<TimeEntry>): Promise<void> {
    const body = { ...(await getEntry()), ...changes, editReason: "Gate log" };
    await getData(company.admin.api.PUT("/time-entries/{id}", { params, body }));
  }
  return { pm, worker, entryId, job: { userId: worker.id, projectId: project.id }, getEntry, editAsAdmin };
}

test("acceptance 11: an edit of the clock-out needs a reason, and then keeps the history", async ({
  company,
  openApp,
}) => {
  const { pm, entryId, getEntry } = await createPunchedShift(company);
  const { page } = await openApp(pm, `/entries/${entryId}`);
  await page.getByRole("button", { name: "Edit" }).click();
  await fillTimeField(page, "Clock-out", "4:00 PM");

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toContainText("This is required.");
  expect(await getEntry()).toMatchObject({ status: "closed", workedMinutes: 510, revisions: [] });

  await page.getByLabel("Reason").fill(REASON);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Edited by Priya Nair")).toBeVisible();
  await expect(page.getByText("4:00 PM (was 3:30 PM)")).toBeVisible();
  expect(await getEntry()).toMatchObject({
    status: "edited",
    revisions: [{ reason: REASON, before: { workedMinutes: 510 }, after: { workedMinutes: 540 } }],
  });
});

test("a break outside the entry and an overlap are each refused, and the input stays", async ({ company, openApp }) => {
  const { pm, entryId, job, getEntry } = await createPunchedShift(company);
  await company.createEntry({ ...job, inAt: getLastWeekInstant(0, "17:00"), outAt: getLastWeekInstant(0, "19:00") });
  const { page } = await openApp(pm, `/entries/${entryId}`);
  const saveButton = page.getByRole("button", { name: "Save" });
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByLabel("Reason").fill(REASON);
  await page.getByRole("button", { name: "Add break" }).click();
  await fillTimeField(page, "Start", "3:15 PM");
  await fillTimeField(page, "End", "3:45 PM");

  await saveButton.click();
  await expect(page.getByText("A break must be between the clock-in and the clock-out.")).toBeInViewport();
  await fillTimeField(page, "Clock-out", "6:00 PM");
  await saveButton.click();
  await expect(page.getByText("This overlaps other hours of this person.")).toBeInViewport();
  await fillTimeField(page, "Clock-out", "5:00 PM");
  await saveButton.click();

  await expect.poll(getEntry).toMatchObject({ workedMinutes: 570, editReason: REASON });
});

test("two people who edit one entry at once both keep their change", async ({ company, openApp }) => {
  const { pm, entryId, getEntry, editAsAdmin } = await createPunchedShift(company);
  const { page } = await openApp(pm, `/entries/${entryId}`);
  await page.getByRole("button", { name: "Edit" }).click();
  await fillTimeField(page, "Clock-out", "4:00 PM");
  await page.getByLabel("Reason").fill(REASON);
  await editAsAdmin({ inAt: getLastWeekInstant(0, "06:00") });

  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toContainText("This entry has just changed.");
  await page.getByRole("button", { name: "Save" }).click();

  await expect.poll(getEntry).toMatchObject({ workedMinutes: 600, editReason: REASON });
});

test("Approve week skips a flagged entry, which is then approved from the review list", async ({
  company,
  openApp,
}) => {
  const { pm, job } = await createPunchedShift(company);
  const shortMeal = { start: getLastWeekInstant(1, "12:00"), end: getLastWeekInstant(1, "12:10") };
  await company.createEntry({ ...job, ...getLastWeekShift(1, "15:30"), breaks: [shortMeal] });
  const listStatuses = async () => (await getData(pm.api.GET("/time-entries"))).results.map(({ status }) => status);
  const { page } = await openApp(pm, "/timesheets");
  await page.getByRole("radio", { name: "By week" }).click();
  await page.getByRole("button", { name: "Previous week" }).click();

  await page.getByRole("button", { name: "Approve week" }).click();
  await page.getByRole("button", { name: "Approve", exact: true }).click();
  await expect.poll(listStatuses).toEqual(["edited", "approved"]);

  await page.getByRole("radio", { name: "Review (1)" }).click();
  await page.getByRole("button", { name: "Short meal" }).click();
  await page.getByRole("button", { name: "Approve", exact: true }).click();
  await expect.poll(listStatuses).toEqual(["approved", "approved"]);
});

test("applying a rejected clock-in restores its whole shift", async ({ company, openApp }) => {
  const { pm, getEntry } = await createPunchedShift(company, { distanceM: 400 });
  const { page } = await openApp(pm, "/timesheets");
  await expect(page.getByText("It was made outside the site.")).toBeVisible();

  await page.getByRole("button", { name: "Accept", exact: true }).last().click();
  await page.getByLabel("Reason").fill("Parked at the far gate");
  await page.getByRole("dialog").getByRole("button", { name: "Accept", exact: true }).click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("radio", { name: "Not accepted" })).toBeHidden();
  expect(await getEntry()).toMatchObject({ workedMinutes: 510 });
});

test("a worker reads the answer to their correction request", async ({ company, openApp }) => {
  const { pm, worker, entryId } = await createPunchedShift(company);
  await getData(worker.api.POST("/correction-requests", { body: { entryId, message: "I left at 4" } }));
  const { page } = await openApp(pm, "/timesheets");

  await page.getByRole("button", { name: "Answer" }).click();
  await page.getByLabel("Your answer").fill("The gate log shows 3:30");
  await page.getByRole("button", { name: "Send answer" }).click();

  const { page: workerPage } = await openApp(worker, `/entries/${entryId}`);
  await expect(workerPage.getByText("Priya Nair: The gate log shows 3:30")).toBeVisible();
});
