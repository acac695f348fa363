import { createFixNearSite } from "../support";
import { expect, test } from "../support/screenshots";

test("crew status and Record time", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("foreman");
  await expect(page.getByText(t("clock.statuses.working"))).toBeVisible();
  await saveScreenshot(page, "clock");
  await page.getByRole("button", { name: t("crew.title") }).click();
  await expect(page.getByText(t("crew.sections.attention"))).toBeVisible();
  await saveScreenshot(page, "status");

  await page.getByRole("button", { name: "Dana Whitt" }).click();
  await saveScreenshot(page, "member");
  await page.getByRole("button", { name: t("crew.record.title"), exact: true }).click();
  await page.getByRole("button", { name: t("crew.record.submit.clock_out") }).click();
  await saveScreenshot(page, "record-invalid");

  await device.setConnected(false);
  await launchAt("/crew");
  await page.getByRole("button", { name: t("crew.record.titleFor", { name: "Luis Ortega" }) }).click();
  await saveScreenshot(page, "record");
  await page.getByRole("button", { name: t("crew.record.submit.clock_in") }).click();
  await saveScreenshot(page, "status-offline");
  await page.getByRole("button", { name: t("sync.pendingCount", { count: 1 }) }).click();
  await saveScreenshot(page, "sync-list");
});

test("crew mode", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", "/crew");
  await page.getByRole("button", { name: t("crew.mode.start.clock_in") }).click();
  await expect(page.getByText(t("crew.mode.prompt"))).toBeVisible();
  await saveScreenshot(page, "mode");

  await page.getByRole("button", { name: "Ana Reyes" }).click();
  await expect(page.getByText(t("clock.confirmations.crew_clock_in", { name: "Ana Reyes" }))).toBeVisible();
  await saveScreenshot(page, "mode-confirmed");
  await page.getByRole("button", { name: "Ana Reyes" }).click();
  await saveScreenshot(page, "mode-already-in");
  await page.getByRole("button", { name: t("common.cancel") }).click();

  await device.setFix(createFixNearSite({ distanceM: 400 }));
  await page.getByRole("button", { name: "Luis Ortega" }).click();
  await saveScreenshot(page, "mode-off-site");
  await device.setFix(createFixNearSite({ distanceM: 80 }));
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("face.check.mismatchTitle"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "mode-mismatch");
  await page.getByRole("button", { name: t("common.close") }).click();

  await page.getByRole("radio", { name: t("crew.mode.actions.clock_out") }).click();
  await saveScreenshot(page, "mode-clock-out");
  await page.getByRole("button", { name: "Eli Brandt" }).click();
  await saveScreenshot(page, "mode-not-enrolled");
});

test("crew breaks", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman", "/crew");
  await page.getByRole("button", { name: t("crew.mode.tabs.break"), exact: true }).click();
  await expect(page.getByText(t("crew.mode.prompt"))).toBeVisible();
  await saveScreenshot(page, "break");

  await page.getByRole("button", { name: "Dana Whitt" }).click();
  await expect(page.getByText(t("clock.confirmations.crew_break_start", { name: "Dana Whitt" }))).toBeVisible();
  await saveScreenshot(page, "break-confirmed");
  await page.getByRole("radio", { name: t("clock.endBreak") }).click();
  await saveScreenshot(page, "break-end");
});

test("empty and error states", async ({ company, openApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openApp(company.admin, "/crew");
  await expect(page.getByText(t("crew.noProject.title"))).toBeVisible();
  await saveScreenshot(page, "no-project");

  await page.route("**/crew-status", (route) => route.abort());
  await company.createProject();
  await launchAt("/crew");
  await expect(page.getByText(t("common.noConnection"))).toBeVisible();
  await saveScreenshot(page, "error");

  await page.unrouteAll();
  await launchAt("/crew");
  await expect(page.getByText(t("crew.empty.title"))).toBeVisible();
  await saveScreenshot(page, "empty");
});
