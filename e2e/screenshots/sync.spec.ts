import { getData } from "../support";
import { createAssignedWorker } from "../support/clock";
import { expect, test } from "../support/screenshots";

test("sync queue", async ({ company, language, openApp, saveScreenshot, t }) => {
  const { worker, project } = await createAssignedWorker(company);
  const { api } = company.admin;
  await getData(worker.api.PATCH("/me", { body: { language } }));
  const { page, device, launchAt } = await openApp(worker, "/sync");
  await expect(page.getByText(t("sync.empty.title"))).toBeVisible();
  await saveScreenshot(page, "empty");

  await device.setConnected(false);
  await launchAt("/");
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await page.getByRole("button", { name: t("clock.clockOut") }).click();
  await expect(page.getByText(t("sync.pendingCount", { count: 2 }))).toBeVisible();
  await saveScreenshot(page, "banner");
  await page.getByText(t("sync.pendingCount", { count: 2 })).click();
  await saveScreenshot(page, "pending");

  await getData(api.PATCH("/projects/{id}", { params: { path: { id: project.id } }, body: { assignedUserIds: [] } }));
  await device.setConnected(true);
  await expect(page.getByText(t("sync.statuses.inReview"))).toHaveCount(2);
  const { id } = (await getData(api.GET("/rejected-items"))).results[0]!;
  await getData(
    api.POST("/rejected-items/{id}/dismiss", { params: { path: { id } }, body: { reason: "Entered by hand" } }),
  );
  await expect(page.getByText(t("sync.statuses.dismissed")).first()).toBeVisible();
  await saveScreenshot(page, "rejected");
  await launchAt("/");
  await expect(page.getByText(t("sync.rejectedCount", { count: 2 }))).toBeVisible();
  await saveScreenshot(page, "rejected-banner");
});

test("start-up states", async ({ openDemoApp, saveScreenshot, t }) => {
  const keyName = "fake/keychain/encryptionKey.v1";
  const { page, launchAt } = await openDemoApp("worker");

  await page.evaluate((name) => localStorage.setItem(name, "unreadable"), keyName);
  await launchAt("/");
  await expect(page.getByText(t("startup.failed.title"))).toBeVisible();
  await saveScreenshot(page, "start-failed");

  await page.evaluate((name) => localStorage.removeItem(name), keyName);
  await launchAt("/");
  await expect(page.getByText(t("startup.keyLost.title"))).toBeVisible();
  await saveScreenshot(page, "key-lost");
});
