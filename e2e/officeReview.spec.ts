import { randomUUID } from "node:crypto";

import { createFixNearSite, expect, expectAccessiblePage, getData, test, type TestUser } from "./support";
import {
  createAssignedWorker,
  getLastWeekInstant,
  getLastWeekShift,
  getLastWeekStart,
  listEntries,
} from "./support/clock";
import { sendItems } from "./support/sync";

async function sendOffSiteClockIn(worker: TestUser, projectId: string) {
  const fix = createFixNearSite({ distanceM: 400 });
  await sendItems(worker.api, { type: "clock_in", entryId: randomUUID(), projectId, faceScore: 0.9, ...fix });
}

test("a manager approves a flagged entry", async ({ company, openOffice }) => {
  const { worker, project } = await createAssignedWorker(company);
  const breaks = [{ start: getLastWeekInstant(0, "12:00"), end: getLastWeekInstant(0, "12:15") }];
  await company.createEntry({ userId: worker.id, projectId: project.id, ...getLastWeekShift(0, "15:15"), breaks });
  const page = await openOffice(company.admin, "/office/review/");
  await expect(page.getByRole("article")).toContainText("Short meal");
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Approve" }).press("Enter");

  await expect(page.getByRole("status")).toHaveText("Approved 8 h 00 m for Ana Reyes");
  await expect(page.getByText("No flagged entries")).toBeVisible();
});

test("a refused clock-in arrives live, and accepting it opens the entry", async ({ company, openOffice }) => {
  const { worker, project } = await createAssignedWorker(company);
  const page = await openOffice(company.admin, "/office/review/rejections/");

  await sendOffSiteClockIn(worker, project.id);
  await expect(page.getByRole("article")).toContainText("400 m");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Accept" }).click();
  await page.getByLabel("Reason").fill("Loading at the yard");
  await page.getByRole("dialog").getByRole("button", { name: "Accept" }).click();

  await expect(page.getByText("No refused records")).toBeVisible();
  expect(await listEntries(worker)).toMatchObject([{ status: "open" }]);
});

test("the answer to a reported problem reaches the worker", async ({ company, openOffice }) => {
  const worker = await company.createUser();
  const body = { date: getLastWeekStart(), message: "Monday is missing" };
  await getData(worker.api.POST("/correction-requests", { body }));
  const page = await openOffice(company.admin, "/office/review/requests/");
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Answer" }).click();
  await page.getByLabel("Your answer").fill("The site was closed");
  await page.getByRole("button", { name: "Send answer" }).click();

  await expect(page.getByText("No reported problems")).toBeVisible();
  const { results } = await getData(worker.api.GET("/correction-requests"));
  expect(results).toMatchObject([{ resolutionReason: "The site was closed" }]);
});
