import { addHours } from "date-fns";

import { createFixNearSite, getData } from "../support";
import { expect, test } from "../support/screenshots";

test("a shift", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("worker");
  await expect(page.getByText(t("clock.location.onSite"))).toBeVisible();
  await saveScreenshot(page, "off-the-clock");

  await page.getByRole("button", { name: "Oak Street" }).click();
  await saveScreenshot(page, "job");
  await page.getByRole("button", { name: t("clock.job.project") }).click();
  await saveScreenshot(page, "project-picker");
  await page.getByRole("radio", { checked: true }).click();
  await page.getByRole("button", { name: t("common.done") }).click();

  await device.setConnected(false);
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await page.getByText(t("clock.confirmations.clock_in")).waitFor();
  await saveScreenshot(page, "confirmation");
  await expect(page.getByRole("button", { name: t("clock.clockOut") })).toBeVisible();
  await saveScreenshot(page, "on-the-clock-offline");

  await page.getByRole("button", { name: t("clock.startBreak") }).click();
  await saveScreenshot(page, "break-types");
  await page.getByRole("button", { name: t("hours.breakTypes.meal") }).click();
  await expect(page.getByText(t("clock.statuses.onBreak"))).toBeVisible();
  await expect(page.getByRole("button", { name: t("clock.clockOut") })).toBeEnabled();
  await saveScreenshot(page, "on-break");

  await page.getByRole("button", { name: t("clock.endBreak") }).click();
  await page.getByRole("button", { name: t("clock.switchJob.title") }).click();
  await saveScreenshot(page, "switch-job");

  await page.clock.setSystemTime(addHours(Date.now(), 15));
  await expect(page.getByText(t("clock.autoClosed.title"))).toBeVisible();
  await saveScreenshot(page, "auto-closed");
});

test("location refusals", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("worker");
  const causesByReason = {
    outside_fence: () => device.setFix(createFixNearSite({ distanceM: 400 })),
    low_accuracy: () => device.setFix(createFixNearSite({ distanceM: 0, accuracyM: 180 })),
    permission_denied: () => device.setLocationPermission("blocked"),
    approximate_only: () => device.setLocationPermission("approximate"),
    no_fix: () => device.setFix(null).then(() => device.setLocationPermission("granted")),
    location_disabled: () => device.setLocationServiceEnabled(false),
  };

  for (const [reason, causeRefusal] of Object.entries(causesByReason)) {
    await causeRefusal();
    await page.getByRole("button", { name: t("clock.clockIn") }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await saveScreenshot(page, `refusal-${reason}`);
    await page.getByRole("button", { name: t("common.dismiss") }).press("Enter");
    await saveScreenshot(page, `status-${reason}`);
  }

  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await page.getByRole("button", { name: t("face.check.askForeman") }).click();
  await expect(page.getByText(t("clock.help.title"))).toBeVisible();
  await saveScreenshot(page, "foreman-asked");
});

test("a new worker", async ({ company, language, openApp, saveScreenshot, t }) => {
  const worker = await company.createUser();
  await getData(worker.api.PATCH("/me", { body: { language } }));
  const { page } = await openApp(worker);
  await expect(page.getByText(t("clock.noProject.rowTitle"))).toBeVisible();
  await saveScreenshot(page, "new-worker");
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await saveScreenshot(page, "refusal-no_project");

  await company.createProject({ assignedUserIds: [worker.id] });
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await expect(page.getByText(t("clock.refusals.not_enrolled.title"))).toBeVisible();
  await saveScreenshot(page, "refusal-not_enrolled");
});
