import { randomUUID } from "node:crypto";

import { createFixNearSite, getData, TestCompany } from "../support";
import { createAssignedWorker, getLastWeekInstant, getLastWeekShift } from "../support/clock";
import { expect, test } from "../support/screenshots";
import { sendItems } from "../support/sync";

test("a week of punches", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("worker", "/hours");
  await page.getByRole("button", { name: t("hours.previousWeek") }).click();
  const entryRow = page.getByRole("button", { name: /AM – / }).first();
  await expect(entryRow).toBeVisible();
  await saveScreenshot(page, "week");
  await page.getByRole("button", { name: t("hours.report.title") }).click();
  await saveScreenshot(page, "report");
  await page.getByRole("button", { name: t("common.back"), exact: true }).click();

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
  await page.getByText(t("hours.splitAtMidnight")).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, "week-overnight");
  await page.getByRole("button", { name: t("hours.signOff.button") }).click();
  await saveScreenshot(page, "sign-off");
  await page.getByRole("button", { name: t("hours.signOff.confirm") }).click();
  await expect(page.getByRole("button", { name: t("hours.signOff.button") })).toBeHidden();
  await saveScreenshot(page, "signed-off");
  await page.getByRole("button", { name: "7:00 AM – 4:00 PM" }).first().click();
  await page.getByText(body.editReason).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "entry-history");
});

test("a week of exceptions", async ({ language, openApp, saveScreenshot, t }) => {
  const company = await TestCompany.create({ dailyOTHours: 8, dailyDoubleTimeHours: 12 });
  const { api } = company.admin;
  const { worker, project } = await createAssignedWorker(company);
  await getData(worker.api.PATCH("/me", { body: { language } }));
  const job = { userId: worker.id, projectId: project.id };
  const { id, version } = await company.createEntry({ ...job, ...getLastWeekShift(0, "15:30") });
  const voidBody = { version, editReason: "Entered for the wrong person" };
  await getData(api.POST("/time-entries/{id}/void", { params: { path: { id } }, body: voidBody }));
  const foremanPunch = { ...job, entryId: randomUUID(), reason: "Her phone was dead" };
  await sendItems(
    api,
    { ...foremanPunch, type: "foreman_clock_in", deviceCreatedAt: getLastWeekInstant(1, "07:00") },
    { ...foremanPunch, type: "foreman_clock_out", deviceCreatedAt: getLastWeekInstant(1, "15:00") },
  );
  const punch = {
    projectId: project.id,
    entryId: randomUUID(),
    faceScore: 0.9,
    ...createFixNearSite({ distanceM: 80 }),
  };
  await sendItems(worker.api, { ...punch, type: "clock_in", deviceCreatedAt: getLastWeekInstant(2, "07:00") });
  const requestBody = { entryId: foremanPunch.entryId, message: "I left at 4:30 PM, after unloading the truck." };
  const request = await getData(worker.api.POST("/correction-requests", { body: requestBody }));
  await getData(
    api.POST("/correction-requests/{id}/resolve", {
      params: { path: { id: request.id } },
      body: { reason: "The gate log shows 3:00 PM." },
    }),
  );

  const { page } = await openApp(worker, "/hours");
  const backButton = page.getByRole("button", { name: t("common.back"), exact: true });
  await page.getByRole("button", { name: t("hours.previousWeek") }).click();
  await expect(page.getByText(t("hours.statuses.voided"))).toBeVisible();
  await saveScreenshot(page, "week-double-time");
  await page.getByRole("button", { name: t("hours.report.title") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "week-answered");

  await page.getByRole("button", { name: t("hours.statuses.voided") }).click();
  await expect(page.getByText(voidBody.editReason)).toBeVisible();
  await saveScreenshot(page, "entry-voided");
  await backButton.click();
  await page.getByRole("button", { name: t("hours.statuses.autoClosed") }).click();
  await expect(page.getByText(t("hours.punch.faceScore"))).toBeVisible();
  await saveScreenshot(page, "entry-auto-closed");
  await backButton.click();
  await page.getByRole("button", { name: t("hours.statuses.inReview") }).click();
  await page.getByText(foremanPunch.reason).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, "entry-by-foreman");
});

test("a rejected punch", async ({ company, language, openApp, saveScreenshot, t }) => {
  const { worker, project } = await createAssignedWorker(company);
  await getData(worker.api.PATCH("/me", { body: { language } }));
  const { page, device } = await openApp(worker);
  await expect(page.getByText(project.name)).toBeVisible();
  await device.setConnected(false);
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await expect(page.getByText(t("clock.statuses.working"))).toBeVisible();
  await page.getByRole("button", { name: t("clock.weekHours") }).click();
  const params = { path: { id: project.id } };
  await getData(company.admin.api.PATCH("/projects/{id}", { params, body: { assignedUserIds: [] } }));
  await device.setConnected(true);

  const entryRow = page.getByRole("button", { name: t("hours.statuses.rejected") }).filter({ hasText: " – " });
  await entryRow.scrollIntoViewIfNeeded();
  await saveScreenshot(page, "week-rejected");
  await entryRow.click();
  await saveScreenshot(page, "entry-rejected");
});

test("a week without data", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("worker", "/hours");
  await expect(page.getByRole("button", { name: t("hours.report.title") })).toBeVisible();
  await device.setConnected(false);
  await page.getByRole("button", { name: t("hours.previousWeek") }).click({ clickCount: 3 });
  await expect(page.getByText(t("common.noConnection"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "week-error");
});
