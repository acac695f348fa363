import { randomUUID } from "node:crypto";

import { API_URL } from "../support";
import { chooseFiles, dragThroughPoints, readDisplayedImage, tapAtPoint } from "../support/photos";
import { expect, test } from "../support/screenshots";

test("grid and viewer", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("pm", "/photos");
  const pressButton = (name: string) => page.getByRole("button", { name }).click();
  await expect(page.getByRole("button", { name: "Step crack" }).locator("img")).toBeVisible();
  await saveScreenshot(page, "grid");

  await pressButton("Step crack");
  await expect(page.getByRole("img", { name: t("photos.viewer.annotated") })).toBeVisible();
  await saveScreenshot(page, "viewer");
  await pressButton(t("common.edit"));
  await saveScreenshot(page, "viewer-edit");
  await pressButton(t("common.cancel"));
  await pressButton(t("common.back"));

  await device.setConnected(false);
  await pressButton("Level 2 rails");
  await expect(page.getByText(t("photos.viewer.loadFailed")).first()).toBeAttached();
  await saveScreenshot(page, "viewer-offline");
});

test("capture and annotation", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("worker", "/photos");
  const pressButton = (name: string) => page.getByRole("button", { name }).click();
  const chooseOption = (name: string) => page.getByRole("radio", { name }).last().click();
  await pressButton(t("common.filterByProject"));
  await chooseOption("Oak Street");
  await expect(page.getByRole("button", { name: "Step crack" }).locator("img")).toBeVisible();
  await pressButton(t("photos.takePhoto"));
  await pressButton(t("photos.savePhoto", { count: 1 }));
  await saveScreenshot(page, "new-invalid");
  await pressButton(t("common.back"));
  await saveScreenshot(page, "grid-unsaved");
  await pressButton(t("photos.unsavedCount", { count: 1 }));
  await chooseOption(t("photos.categories.issue"));
  await saveScreenshot(page, "new");

  await pressButton(t("photos.annotation.title"));
  const canvas = page.getByRole("img", { name: t("photos.annotation.canvas") });
  await dragThroughPoints(canvas, [0.24, 0.28], [0.43, 0.52]);
  await chooseOption(t("photos.annotation.tools.text"));
  await tapAtPoint(canvas, [0.2, 0.2]);
  await expect(page.getByLabel(t("photos.annotation.textLabel"))).toBeFocused();
  await page.keyboard.type("crack");
  await saveScreenshot(page, "annotation-text");
  await pressButton(t("common.done"));
  await saveScreenshot(page, "annotation-selection");
  await chooseOption(t("photos.annotation.tools.rectangle"));
  await chooseOption(t("photos.annotation.colors.yellow"));
  await dragThroughPoints(canvas, [0.46, 0.36], [0.72, 0.92]);
  await saveScreenshot(page, "annotation");

  await device.setConnected(false);
  await pressButton(t("photos.savePhoto", { count: 1 }));
  await expect(canvas).toBeHidden();
  await launchAt("/photos");
  await expect(page.getByText(t("photos.syncStates.pending"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "grid-offline");

  const refusal = { status: 400, json: { code: "invalid_image", detail: "" } };
  await page.route(`${API_URL}/photos/*/original`, (route) => route.fulfill(refusal));
  await device.setConnected(true);
  await expect(page.getByText(t("photos.syncStates.rejected"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "grid-refused");
  await page.getByText(t("sync.rejectedCount", { count: 1 })).click();
  await saveScreenshot(page, "queue-refused");
});

test("import of several photos", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("worker", "/photos");
  const images = await Promise.all(
    [0, 1, 2].map((index) => readDisplayedImage(page.getByRole("button").locator("img").nth(index))),
  );
  await chooseFiles(page.getByRole("button", { name: t("photos.importPhoto") }), images);
  await expect(page.getByText(t("photos.batchHint"))).toBeVisible();
  await saveScreenshot(page, "new-batch");
});

test("states without a photo", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("worker");
  const listUrl = `${API_URL}/photos`;
  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(listUrl, (route) => release.then(() => route.abort()));
  await page.getByRole("tab", { name: t("photos.title") }).click();
  await saveScreenshot(page, "state-loading");

  releaseRequest();
  const retryButton = page.getByRole("button", { name: t("common.retry") });
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, "state-error");

  await page.route(listUrl, (route) => route.fulfill({ json: { results: [], nextCursor: null } }));
  await retryButton.click();
  await expect(page.getByText(t("photos.empty.title"))).toBeVisible();
  await saveScreenshot(page, "state-empty");

  await device.setCameraPermission("blocked");
  await page.getByRole("button", { name: t("photos.takePhoto") }).click();
  await saveScreenshot(page, "state-camera-denied");

  await launchAt(`/photos/${randomUUID()}`);
  await expect(page.getByText(t("common.accessDenied.title"))).toBeVisible();
  await saveScreenshot(page, "state-access-denied");
});

test("form field", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman", "/reports");
  const pressButton = (name: string) => page.getByRole("button", { name }).click();
  await pressButton("west wall");
  await pressButton(t("photos.field.add"));
  await saveScreenshot(page, "field-sources");

  await pressButton(t("photos.field.link"));
  await page.getByRole("checkbox", { name: "Step crack" }).click();
  await page.getByRole("checkbox", { name: "Trusses set" }).click();
  await saveScreenshot(page, "field-picker");

  await pressButton(t("common.done"));
  await saveScreenshot(page, "field");
});
