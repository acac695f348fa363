import { randomUUID } from "node:crypto";

import { API_URL } from "../support";
import { chooseFiles, dragThroughPoints, readDisplayedImage, tapAtPoint } from "../support/photos";
import { expect, test } from "../support/screenshots";
import { sendItems } from "../support/sync";

test("grid and viewer", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("pm", "/photos");
  const pressButton = (name: string) => page.getByRole("button", { name }).click();
  await expect(page.getByRole("button", { name: "Step crack" }).locator("img")).toBeVisible();
  const tiles = page.getByRole("button", { name: t("photos.syncStates.synced") });
  await expect(tiles.filter({ hasNot: page.locator("img") })).toHaveCount(0);
  await saveScreenshot(page, "grid");

  await pressButton("Step crack");
  await expect(page.getByRole("img", { name: t("photos.viewer.annotated") })).toBeVisible();
  await saveScreenshot(page, "viewer");
  await page.getByRole("radio", { name: t("photos.viewer.original") }).click();
  await expect(page.getByRole("img", { name: t("photos.viewer.original") })).toBeVisible();
  await saveScreenshot(page, "viewer-original");
  await page.getByRole("img", { name: t("photos.viewer.original") }).dblclick();
  await expect(page.getByRole("button", { name: t("photos.viewer.next") })).toBeHidden();
  await saveScreenshot(page, "viewer-zoomed");
  await pressButton(t("common.edit"));
  await saveScreenshot(page, "viewer-edit");
  await pressButton(t("common.cancel"));
  await pressButton(t("common.back"));

  await device.setConnected(false);
  await pressButton("Level 2 rails");
  await expect(page.getByText(t("common.noConnection")).first()).toBeAttached();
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
  await page.getByLabel(t("photos.fields.note")).fill("Hairline crack above the east window.");
  await saveScreenshot(page, "new-note");
  await pressButton(t("photos.discard.confirm", { count: 1 }));
  await saveScreenshot(page, "new-discard");
  await pressButton(t("common.cancel"));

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
  await expect(page.getByRole("button", { name: "Level 2 rails" }).locator("img")).toBeVisible();
  await saveScreenshot(page, "grid-offline");

  const refusal = { status: 400, json: { code: "invalid_image", detail: "" } };
  await page.route(`${API_URL}/photos/*/original`, (route) => route.fulfill(refusal));
  await device.setConnected(true);
  await expect(page.getByText(t("photos.syncStates.rejected"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "grid-refused");
  await pressButton("Hairline crack");
  await saveScreenshot(page, "viewer-refused");
  await pressButton(t("photos.viewer.showRejection"));
  await saveScreenshot(page, "queue-refused");
  await pressButton(t("common.delete"));
  await saveScreenshot(page, "queue-deletion");
});

test("import of several photos", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("worker", "/photos");
  const images = await Promise.all(
    [0, 1, 2].map((index) => readDisplayedImage(page.getByRole("button").locator("img").nth(index))),
  );
  const importButton = page.getByRole("button", { name: t("photos.importPhoto") });
  await chooseFiles(importButton, images);
  await expect(page.getByText(t("photos.batchHint"))).toBeVisible();
  await saveScreenshot(page, "new-batch");

  await page.getByRole("button", { name: t("common.back") }).click();
  await chooseFiles(importButton, [images[0]!, Buffer.from("not an image")]);
  await expect(page.getByText(t("photos.skippedCount", { count: 1 }))).toBeVisible();
  await saveScreenshot(page, "new-file-skipped");
});

test("a colleague's photo without a file", async ({ company, language, openApp, saveScreenshot, t }) => {
  const author = await company.createUser({ firstName: "María de los Ángeles", lastName: "Hernández Villanueva" });
  const worker = await company.createUser({ language });
  const { page } = await openApp(worker, "/photos");
  await expect(page.getByText(t("photos.empty.noProjects"))).toBeVisible();
  await saveScreenshot(page, "state-no-project");

  const project = await company.createProject({ assignedUserIds: [author.id, worker.id] });
  const photoId = randomUUID();
  const origin = { takenAt: new Date().toISOString(), isImported: true };
  await sendItems(author.api, { type: "photo_create", photoId, projectId: project.id, category: "issue", ...origin });
  const tile = page.getByRole("button", { name: author.name });
  await expect(tile).toBeVisible();
  await saveScreenshot(page, "grid-not-uploaded");
  await tile.click();
  await saveScreenshot(page, "viewer-not-uploaded");

  await sendItems(author.api, { type: "photo_discard", photoId });
  await expect(page.getByText(t("photos.viewer.discarded", { name: author.name }))).toBeVisible();
  await saveScreenshot(page, "viewer-deleted");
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

  const { promise: photoRelease, resolve: releasePhotoRequest } = Promise.withResolvers<void>();
  await page.route(`${listUrl}/*`, (route) => photoRelease.then(() => route.continue()));
  await launchAt(`/photos/${randomUUID()}`);
  await expect(page.getByRole("heading", { name: t("photos.viewer.title"), exact: true })).toBeVisible();
  await saveScreenshot(page, "viewer-loading");

  releasePhotoRequest();
  await expect(page.getByText(t("common.accessDenied.title"))).toBeVisible();
  await saveScreenshot(page, "state-access-denied");
});

test("a saved photo while the list fails", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("worker");
  await page.route(`${API_URL}/photos`, (route) => route.abort());
  await page.getByRole("tab", { name: t("photos.title") }).click();
  await page.getByRole("button", { name: t("photos.takePhoto") }).click();
  await expect(page.getByText(t("photos.newPhoto", { count: 1 }))).toBeVisible();
  await page
    .getByRole("radio", { name: t("photos.categories.safety") })
    .last()
    .click();
  await page.getByRole("button", { name: t("photos.savePhoto", { count: 1 }) }).click();
  const toast = page.getByText(t("photos.saved", { count: 1 }));
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await saveScreenshot(page, "grid-only-local");
});

test("upload progress", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("worker", "/photos");
  await page.getByRole("button", { name: t("photos.takePhoto") }).click();
  await page.getByLabel(t("photos.fields.category")).getByRole("radio").first().click();
  const cdpSession = await page.context().newCDPSession(page);
  const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 4000 };
  await cdpSession.send("Network.emulateNetworkConditions", conditions);
  await page.getByRole("button", { name: t("photos.savePhoto", { count: 1 }) }).click();
  await expect(page.getByText(/^\d\d%$/)).toBeVisible();
  await saveScreenshot(page, "grid-uploading");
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
  await expect(page.getByRole("checkbox", { name: "Edge nailing" }).first().locator("img")).toBeVisible();
  await saveScreenshot(page, "field-picker");

  await pressButton(t("common.done"));
  await saveScreenshot(page, "field");
});
