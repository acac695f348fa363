import sharp from "sharp";

import { expect, test } from "./support";
import { createAssignedWorker } from "./support/clock";
import {
  downloadImage,
  dragThroughPoints,
  getPhotoTiles,
  isRedPixel,
  listPhotos,
  readDisplayedImage,
  readPixels,
  type RelativePoint,
  savePhoto,
  startPhoto,
  tapAtPoint,
} from "./support/photos";

const ARROW_TAIL: RelativePoint = [0.25, 0.25];
const ARROW_TIP: RelativePoint = [0.5, 0.5];

test("acceptance 7: an arrow and the text “crack” show in the grid, and the original is unchanged", async ({
  company,
  openApp,
}) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker, "/photos");
  await startPhoto(page, "Issue");
  await savePhoto(page);
  await getPhotoTiles(page).click();
  const photoId = (await listPhotos(worker))[0]!.id;
  const original = await downloadImage(worker, photoId, "original");

  await page.getByRole("button", { name: "Mark up" }).click();
  const canvas = page.getByRole("img", { name: "Drawing area" });
  await dragThroughPoints(canvas, ARROW_TAIL, ARROW_TIP);
  await page.getByRole("radio", { name: "Text" }).click();
  await tapAtPoint(canvas, [0.25, 0.7]);
  await page.getByLabel("Text on the photo").fill("crack");
  await page.getByRole("button", { name: "Done" }).click();
  await savePhoto(page);
  await page.getByRole("button", { name: "Back" }).click();

  const tile = page.getByRole("button", { name: /Marked up, Synced$/ });
  expect(await isRedPixel(await readDisplayedImage(tile.locator("img")), ARROW_TIP)).toBe(true);
  expect(await isRedPixel(await downloadImage(worker, photoId, "thumbnail"), ARROW_TIP)).toBe(true);
  const annotated = await downloadImage(worker, photoId, "annotated");
  expect(await sharp(annotated).metadata()).toMatchObject({ width: 2048, height: 1536 });
  expect([await isRedPixel(annotated, ARROW_TIP), await isRedPixel(annotated, [0.52, 0.52])]).toEqual([true, false]);
  const letterPixels = (await readPixels(annotated, [0.2, 0.7], 200)).filter((pixel) => Math.min(...pixel) > 235);
  expect(letterPixels.length).toBeGreaterThan(30);
  expect(await isRedPixel(annotated, [0.25, 0.74])).toBe(true);

  await tile.click();
  await page.getByRole("radio", { name: "Original" }).click();
  expect(original.equals(await readDisplayedImage(page.getByRole("img", { name: "Original" })))).toBe(true);
  expect(original.equals(await downloadImage(worker, photoId, "original"))).toBe(true);
  expect(await isRedPixel(original, ARROW_TIP)).toBe(false);
});

test("a new photo stores each tool's shape in image pixels, except an undone one", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker, "/photos");
  await page.setViewportSize({ width: 360, height: 800 });
  await startPhoto(page);
  await page.getByRole("button", { name: "Mark up" }).click();
  const canvas = page.getByRole("img", { name: "Drawing area" });
  expect(await canvas.boundingBox()).toMatchObject({ width: 360, height: 270 });

  await dragThroughPoints(canvas, ARROW_TAIL, ARROW_TIP);
  await page.getByRole("radio", { name: "Box" }).click();
  await page.getByRole("radio", { name: "Yellow" }).click();
  await dragThroughPoints(canvas, [0.75, 0.6], [0.8, 1.05], [0.875, 1.1]);
  await page.getByRole("radio", { name: "Pen" }).click();
  await page.getByRole("radio", { name: "Blue" }).click();
  await dragThroughPoints(canvas, [0.1, 0.9], [0.2, 0.7], [0.3, 0.9]);
  await dragThroughPoints(canvas, [0.6, 0.1], [0.9, 0.1]);
  await page.getByRole("button", { name: "Undo" }).click();
  await savePhoto(page);

  await expect(getPhotoTiles(page)).toBeVisible();
  expect((await listPhotos(worker))[0]!.shapes).toMatchObject([
    { type: "arrow", color: "red", points: [{ x: 512 }, { x: 1024, y: 768 }] },
    { type: "rectangle", color: "yellow", points: [{ x: 1536 }, { x: 1792, y: 1536 }] },
    { type: "pen", color: "blue" },
  ]);
});

test("a saved shape is selected, recolored and moved on another phone", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page: workerPage } = await openApp(worker, "/photos");
  await startPhoto(workerPage);
  await workerPage.getByRole("button", { name: "Mark up" }).click();
  await dragThroughPoints(workerPage.getByRole("img", { name: "Drawing area" }), ARROW_TAIL, ARROW_TIP);
  await savePhoto(workerPage);
  const { page } = await openApp(await company.createUser({ role: "pm" }), "/photos");
  await getPhotoTiles(page).click();
  await page.getByRole("button", { name: "Mark up" }).click();
  const canvas = page.getByRole("img", { name: "Drawing area" });

  await tapAtPoint(canvas, [0.3, 0.3]);
  await expect(page.getByRole("button", { name: "Delete mark" })).toBeVisible();
  await page.getByRole("radio", { name: "White" }).click();
  await dragThroughPoints(canvas, [0.3, 0.3], [0.7, 0.3]);
  await savePhoto(page);

  await expect.poll(() => listPhotos(worker)).toMatchObject([{ syncState: "synced", shapes: [{ color: "white" }] }]);
  const { id, shapes } = (await listPhotos(worker))[0]!;
  expect(shapes[0]!.points[1]!.x).toBeGreaterThan(1500);
  expect(await isRedPixel(await downloadImage(worker, id, "annotated"), ARROW_TIP)).toBe(false);
});
