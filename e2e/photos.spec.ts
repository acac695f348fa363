import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import sharp from "sharp";

import { createFixNearSite, expect, getData, test } from "./support";
import { clockIn, createAssignedWorker } from "./support/clock";
import {
  chooseCategory,
  createQuantizationTable,
  downloadImage,
  dragThroughPoints,
  getPhotoTiles,
  importFile,
  isRedPixel,
  listPhotos,
  readPixels,
  readQuantizationTable,
  savePhoto,
  startPhoto,
  toPagePoint,
} from "./support/photos";

/** Moves one finger per range horizontally at the height `y`. */
async function moveTouches(page: Page, y: number, ...ranges: [startX: number, endX: number][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = ranges.map(([startX, endX], id) => ({
      id,
      y,
      x: startX + ((endX - startX) * step) / stepCount,
    }));
    await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("acceptance 5: a clock-in and 2 photos in airplane mode wait in the banner and sync after reconnecting", async ({
  company,
  openApp,
}) => {
  const { worker, project } = await createAssignedWorker(company);
  const { page, device } = await openApp(worker);
  await expect(page.getByRole("button", { name: "CLOCK IN" })).toBeEnabled();
  const fix = { ...createFixNearSite({ distanceM: 80 }), isMocked: true };
  await device.setConnected(false);
  await device.setFix(fix);

  await clockIn(page);
  await page.getByRole("tab", { name: "Photos" }).click();
  for (const category of ["Progress", "Safety"]) {
    await startPhoto(page, category);
    await savePhoto(page);
  }
  await expect(page.getByRole("button", { name: "3 items waiting to sync" })).toBeVisible();
  await expect(getPhotoTiles(page, "Waiting")).toHaveCount(2);
  expect(await listPhotos(worker)).toEqual([]);
  await device.setConnected(true);

  await expect(getPhotoTiles(page)).toHaveCount(2);
  await expect(page.getByText("waiting to sync")).toHaveCount(0);
  const photo = { projectId: project.id, lat: fix.lat, lng: fix.lng, syncState: "synced" };
  expect(await listPhotos(worker)).toMatchObject([
    { ...photo, category: "safety" },
    { ...photo, category: "progress" },
  ]);
  const { results: entries } = await getData(worker.api.GET("/time-entries"));
  expect(entries).toMatchObject([{ status: "open", flags: ["mock_location"] }]);
});

test("a 4032 × 3024 library photo with EXIF orientation 6 is stored upright at 1536 × 2048", async ({
  company,
  openApp,
}) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker, "/photos");
  // Orientation 6 turns the stored left half into the top half.
  const redHalf = sharp({ create: { width: 2016, height: 3024, channels: 3, background: "red" } });
  await importFile(
    page,
    await redHalf.extend({ right: 2016, background: "blue" }).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  await chooseCategory(page, "Before");
  await savePhoto(page);

  await expect(getPhotoTiles(page)).toBeVisible();
  const original = await downloadImage(worker, (await listPhotos(worker))[0]!.id, "original");
  expect(await sharp(original).metadata()).toMatchObject({ format: "jpeg", width: 1536, height: 2048 });
  expect([await isRedPixel(original, [0.9, 0.25]), await isRedPixel(original, [0.1, 0.75])]).toEqual([true, false]);
});

test("a camera photo and its annotated copy are stored at JPEG quality 80", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker, "/photos");
  await startPhoto(page);
  await page.getByRole("button", { name: "Mark up" }).click();
  await dragThroughPoints(page.getByRole("img", { name: "Drawing area" }), [0.25, 0.25], [0.5, 0.5]);

  await savePhoto(page);

  await expect(getPhotoTiles(page)).toBeVisible();
  const photoId = (await listPhotos(worker))[0]!.id;
  const expectedTable = await createQuantizationTable({ quality: 80 });
  expect(readQuantizationTable(await downloadImage(worker, photoId, "original"))).toEqual(expectedTable);
  expect(readQuantizationTable(await downloadImage(worker, photoId, "annotated"))).toEqual(expectedTable);
});

test("a transparent PNG is stored on white", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker, "/photos");
  const redHalf = sharp({ create: { width: 100, height: 100, channels: 4, background: "red" } });
  await importFile(page, await redHalf.extend({ right: 100, background: "transparent" }).png().toBuffer(), "image/png");

  await chooseCategory(page, "Other");
  await savePhoto(page);

  await expect(getPhotoTiles(page)).toBeVisible();
  const original = await downloadImage(worker, (await listPhotos(worker))[0]!.id, "original");
  expect(await isRedPixel(original, [0.25, 0.5])).toBe(true);
  expect(await readPixels(original, [0.75, 0.5])).toEqual([[255, 255, 255]]);
});

test("a library file that is not an image is refused with the reason", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker, "/photos");

  await importFile(page, Buffer.from("not an image"));

  await expect(page.getByText("The file is damaged or is not a picture.")).toBeVisible();
  await expect(page.getByText("No photos yet – tap camera")).toBeVisible();
});

test("a colleague sees a new photo without refreshing, and shares the stored file", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page: pmPage } = await openApp(await company.createUser({ role: "pm" }), "/photos");
  const { page } = await openApp(worker, "/photos");
  await startPhoto(page);
  await savePhoto(page);

  await getPhotoTiles(pmPage).click();
  const download = pmPage.waitForEvent("download");
  await pmPage.getByRole("button", { name: "Share photo" }).click();

  const original = await downloadImage(worker, (await listPhotos(worker))[0]!.id, "original");
  expect(original.equals(await readFile(await (await download).path()))).toBe(true);
});

test("the viewer pages on a swipe and zooms on a pinch", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker, "/photos");
  for (const category of ["Before", "After"]) {
    await startPhoto(page, category);
    await savePhoto(page);
  }
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await page.getByRole("button", { name: "Before photo" }).click();
  await expect(page.getByText("2 of 2")).toBeVisible();
  const image = page.getByRole("img", { name: "Original" });
  const [, y] = await toPagePoint(image, [0.5, 0.3]);
  const { width } = page.viewportSize()!;

  await moveTouches(page, y, [30, width - 30]);
  await expect(page.getByText("1 of 2")).toBeVisible();
  await expect(image).toBeInViewport({ ratio: 1 });
  await moveTouches(page, y, [width / 2 - 20, 20], [width / 2 + 20, width - 20]);

  await expect.poll(async () => (await image.boundingBox())!.width).toBeGreaterThan(width * 2);
});
