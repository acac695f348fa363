import { randomUUID } from "node:crypto";

import { getData } from "../support";
import { createAssignedWorker, getLastWeekInstant, getLastWeekShift } from "../support/clock";
import { expect, test } from "../support/screenshots";

test("a week of punches", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("worker", "/hours");
  await page.getByRole("button", { name: t("hours.previousWeek") }).click();
  const entryRow = page.getByRole("button", { name: /AM – / }).first();
  await expect(entryRow).toBeVisible();
  await saveScreenshot(page, "week");

  await entryRow.click();
  await expect(page.getByText(t("hours.punch.faceScore")).first()).toBeVisible();
  await saveScreenshot(page, "entry");
  await page.getByText(t("hours.punch.faceScore")).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, "entry-clock-out");

  await page.getByRole("button", { name: t("hours.report.title") }).click();
  await page.getByRole("button", { name: t("hours.report.submit") }).click();
  await saveScreenshot(page, "report-invalid");
  await page.getByLabel(t("hours.report.message")).fill("I left at 4:30 PM, after unloading the truck.");
  await page.getByRole("button", { name: t("hours.report.submit") }).click();
  await expect(page.getByText(t("hours.report.unanswered")).last()).toBeVisible();
  await saveScreenshot(page, "report-sent");

  await launchAt(`/entries/${randomUUID()}`);
  await expect(page.getByText(t("common.accessDenied.title"))).toBeVisible();
  await saveScreenshot(page, "access-denied");

  await device.setConnected(false);
  await launchAt("/");
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await expect(page.getByText(t("clock.statuses.working"))).toBeVisible();
  await page.getByRole("button", { name: t("clock.weekHours") }).click();
  await saveScreenshot(page, "week-offline");
  await page
    .getByRole("button", { name: t("hours.statuses.pending") })
    .last()
    .click();
  await saveScreenshot(page, "entry-pending");
});

test("a corrected week with overtime", async ({ company, language, openApp, saveScreenshot, t }) => {
  const { worker, project } = await createAssignedWorker(company);
  await getData(worker.api.PATCH("/me", { body: { language } }));
  const job = { userId: worker.id, projectId: project.id };
  for (const [dayIndex, outTime] of ["16:00", "15:30", "16:30", "16:00"].entries()) {
    await company.createEntry({ ...job, ...getLastWeekShift(dayIndex, outTime) });
  }
  const entry = await company.createEntry({ ...job, ...getLastWeekShift(4, "15:30") });
  await company.createEntry({ ...job, inAt: getLastWeekInstant(4, "22:00"), outAt: getLastWeekInstant(5, "02:00") });
  const body = { ...entry, outAt: getLastWeekInstant(4, "16:00"), editReason: "Stayed to unload the truck" };
  await getData(company.admin.api.PUT("/time-entries/{id}", { params: { path: { id: entry.id } }, body }));

  const { page } = await openApp(worker, "/hours");
  await expect(page.getByText(t("hours.empty.title"))).toBeVisible();
  await saveScreenshot(page, "week-empty");
  await page.getByRole("button", { name: t("hours.previousWeek") }).click();
  await saveScreenshot(page, "week-overtime");
  await page.getByRole("button", { name: t("hours.signOff.button") }).click();
  await saveScreenshot(page, "sign-off");
  await page.getByRole("button", { name: t("hours.signOff.confirm") }).click();
  await expect(page.getByRole("button", { name: t("hours.signOff.button") })).toBeHidden();
  await saveScreenshot(page, "signed-off");
  await page.getByRole("button", { name: "7:00 AM – 4:00 PM" }).first().click();
  await expect(page.getByText(t("hours.history.title"))).toBeVisible();
  await saveScreenshot(page, "entry-history");
});
