import { addHours } from "date-fns";

import { API_URL, createFixNearSite, getData } from "../support";
import { createAssignedWorker, extendConfirmations, getLastWeekInstant, getLastWeekShift } from "../support/clock";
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
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("clock.job.costCode") })
    .click();
  await saveScreenshot(page, "cost-code-picker");
  await page.getByRole("radio", { name: "06-100" }).click();
  await page.getByRole("button", { name: t("common.done") }).click();
  await page.getByText(t("clock.statuses.off")).evaluate((element) => element.scrollIntoView({ block: "end" }));

  await extendConfirmations(page);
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
  await page.getByRole("button", { name: t("clock.job.project") }).click();
  await page.getByRole("radio", { name: "Cherry Creek" }).click();
  await saveScreenshot(page, "switch-project");

  await page.clock.setSystemTime(addHours(Date.now(), 15));
  await expect(page.getByText(t("clock.autoClosed.title"))).toBeVisible();
  await expect(page.getByRole("button", { name: t("clock.clockIn") })).toBeVisible();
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
    await page.getByText(t("clock.faceCheckHint")).scrollIntoViewIfNeeded();
    await saveScreenshot(page, `status-${reason}`);
  }

  await extendConfirmations(page);
  await device.setConnected(false);
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await page.getByRole("button", { name: t("face.check.askForeman") }).click();
  await page.getByText(t("clock.help.title")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "foreman-asked-offline");
  await device.setConnected(true);
  await expect(page.getByRole("button", { name: t("clock.clockIn") })).toBeVisible();
  await saveScreenshot(page, "foreman-asked");
});

test("before the first fix", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("worker");
  await device.setFix(null);
  await device.setLocationPermission("undetermined");
  await launchAt("/");
  await page.getByText(t("clock.location.checkedOnPunch")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "status-not_checked");

  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await expect(page.getByText(t("clock.locating"))).toBeVisible();
  await saveScreenshot(page, "locating");
});

test("no signal and full storage", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("worker");
  await expect(page.getByText(t("clock.location.onSite"))).toBeVisible();
  await device.setConnected(false);
  await launchAt("/");
  await page.getByText(t("common.staleData.offline", { age: "" })).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "offline");

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The storage is full", "QuotaExceededError");
    };
  });
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await expect(page.getByText(t("clock.saveFailed.title"))).toBeVisible();
  await saveScreenshot(page, "save-failed");
});

test("the first load", async ({ company, language, openApp, saveScreenshot, t }) => {
  const { worker } = await createAssignedWorker(company);
  await getData(worker.api.PATCH("/me", { body: { language } }));
  const { page, device } = await openApp(null);
  const isProjectsUrl = ({ href }: URL) => href.startsWith(`${API_URL}/projects`);
  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(isProjectsUrl, (route) => release.then(() => route.abort()));
  await page.route(`${API_URL}/users/*/face-profile`, (route) => route.abort());
  await device.signInWithToken(worker.token);
  await expect(page.getByRole("heading", { name: t("clock.title") })).toBeVisible();
  await saveScreenshot(page, "loading");

  releaseRequest();
  await expect(page.getByText(t("common.noConnection"))).toBeVisible();
  await saveScreenshot(page, "error");

  await page.unroute(isProjectsUrl);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await expect(page.getByText(t("clock.refusals.template_unavailable.title"))).toBeVisible();
  await saveScreenshot(page, "refusal-template_unavailable");
});

test("the end of a week", async ({ company, language, openApp, saveScreenshot, t }) => {
  const worker = await company.createUser({ face: "collins", language });
  const project = await company.createProject({
    assignedUserIds: [worker.id],
    workdays: [1, 2, 3, 4, 5],
    shiftStart: "07:00",
  });
  const createShift = (dayIndex: number) =>
    company.createEntry({ userId: worker.id, projectId: project.id, ...getLastWeekShift(dayIndex, "16:00") });
  const entries = await Promise.all([0, 1, 2, 3, 4].map(createShift));
  const { page } = await openApp(worker);
  await expect(page.getByRole("button", { name: t("clock.clockIn") })).toBeEnabled();
  await page.clock.setSystemTime(getLastWeekInstant(4, "16:05"));
  await expect(page.getByText(t("clock.signOff.title"))).toBeVisible();
  await saveScreenshot(page, "sign-off");

  const report = { entryId: entries[1]!.id, message: "I left at 4:00 PM, after unloading the truck." };
  const { id } = await getData(worker.api.POST("/correction-requests", { body: report }));
  const body = { reason: "Frank confirmed it. I added the half hour." };
  await getData(company.admin.api.POST("/correction-requests/{id}/resolve", { params: { path: { id } }, body }));
  await expect(page.getByText(t("clock.reportAnswer.title"))).toBeVisible();
  await saveScreenshot(page, "report-answered");
  await page.getByText(t("clock.reportAnswer.title")).click();
  await saveScreenshot(page, "report-answer");
});

test("a foreman", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman");
  await expect(page.getByRole("button", { name: "Luis Ortega" })).toBeVisible();
  await saveScreenshot(page, "foreman");

  await extendConfirmations(page);
  await page.getByRole("button", { name: t("clock.clockOut") }).click();
  await page.getByText(t("clock.confirmations.clock_out")).waitFor();
  await saveScreenshot(page, "clocked-out");
});

test("a new admin", async ({ company, openApp, saveScreenshot, t }) => {
  const { page } = await openApp(company.admin);
  await expect(page.getByText(t("company.setup.title"))).toBeVisible();
  await saveScreenshot(page, "new-admin");
  await page.getByText(t("clock.noProject.rowSubtitle")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "new-admin-end");
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await saveScreenshot(page, "new-admin-no-project");
});

test("a new worker", async ({ company, language, openApp, saveScreenshot, t }) => {
  const worker = await company.createUser({ language });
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
