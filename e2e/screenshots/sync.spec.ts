import { API_URL, getData } from "../support";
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
  await page.getByRole("button", { name: t("sync.syncNow") }).click();
  await saveScreenshot(page, "retry-failed");

  await getData(api.PATCH("/projects/{id}", { params: { path: { id: project.id } }, body: { assignedUserIds: [] } }));
  await device.setConnected(true);
  await expect(page.getByText(t("sync.statuses.inReview"))).toHaveCount(2);
  const { id } = (await getData(api.GET("/rejected-items"))).results[0]!;
  await getData(
    api.POST("/rejected-items/{id}/dismiss", { params: { path: { id } }, body: { reason: "Entered by hand" } }),
  );
  await expect(page.getByText(t("sync.statuses.dismissed")).first()).toBeVisible();
  await saveScreenshot(page, "rejected");
  await page.getByRole("button", { name: t("sync.remove") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "dismissed");
  await launchAt("/");
  await expect(page.getByText(t("sync.rejectedCount", { count: 2 }))).toBeVisible();
  await saveScreenshot(page, "rejected-banner");
});

test("a photo's upload", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("worker", "/photos");
  const pressButton = (name: string) => page.getByRole("button", { name }).click();
  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/photos/*/original`, (route) => release.then(() => route.fulfill({ status: 413 })));
  await pressButton(t("photos.takePhoto"));
  const categories = page.getByRole("radiogroup", { name: t("photos.fields.category") });
  await categories.getByRole("radio", { name: t("photos.categories.issue") }).click();
  await pressButton(t("photos.savePhoto", { count: 1 }));
  await pressButton(t("sync.pendingCount", { count: 1 }));
  await saveScreenshot(page, "uploading");

  releaseRequest();
  await pressButton(t("common.delete"));
  await saveScreenshot(page, "delete-refused-file");

  await device.setConnected(false);
  await launchAt("/");
  await pressButton(t("clock.clockIn"));
  await expect(page.getByRole("button", { name: t("clock.clockOut") })).toBeVisible();
  await saveScreenshot(page, "mixed-banner");
  await pressButton(t("sync.pendingCount", { count: 1 }));
  await saveScreenshot(page, "mixed");
});
