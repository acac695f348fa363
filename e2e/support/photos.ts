import { expect, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";

import type { Schemas } from "@/services/api/types";

import { getData } from "./api";
import type { TestUser } from "./company";

/** Fractions of the width and the height. */
export type RelativePoint = [x: number, y: number];

const QUANTIZATION_TABLE_MARKER = Buffer.from([0xff, 0xdb]);
/** The marker, the segment length and the table id. */
const QUANTIZATION_HEADER_LENGTH = 5;
const QUANTIZATION_TABLE_LENGTH = 64;

export function getPhotoTiles(page: Page, syncState = "Synced"): Locator {
  return page.getByRole("button", { name: new RegExp(`photo by .*${syncState}$`) });
}

export async function startPhoto(page: Page, category = "Progress"): Promise<void> {
  await page.getByRole("button", { name: "Take photo" }).click();
  await chooseCategory(page, category);
}

export async function importFile(page: Page, buffer: Buffer, mimeType?: string): Promise<void> {
  await chooseFiles(page.getByRole("button", { name: "Choose from library" }), [buffer], mimeType);
}

export async function chooseFiles(button: Locator, buffers: Buffer[], mimeType = "image/jpeg"): Promise<void> {
  const chooser = button.page().waitForEvent("filechooser");
  await button.click();
  await (await chooser).setFiles(buffers.map((buffer) => ({ name: "photo", mimeType, buffer })));
}

export async function chooseCategory(page: Page, category: string): Promise<void> {
  await page.getByRole("radiogroup", { name: "Category" }).getByRole("radio", { name: category }).click();
}

export async function savePhoto(page: Page): Promise<void> {
  const button = page.getByRole("button", { name: "Save photo" });
  await button.click();
  await expect(button).toBeHidden();
}

export async function toPagePoint(locator: Locator, [x, y]: RelativePoint): Promise<[x: number, y: number]> {
  const box = (await locator.boundingBox())!;
  return [box.x + box.width * x, box.y + box.height * y];
}

export async function tapAtPoint(locator: Locator, point: RelativePoint): Promise<void> {
  await locator.page().mouse.click(...(await toPagePoint(locator, point)));
}

export async function dragThroughPoints(
  locator: Locator,
  start: RelativePoint,
  ...points: RelativePoint[]
): Promise<void> {
  const { mouse } = locator.page();
  await mouse.move(...(await toPagePoint(locator, start)));
  await mouse.down();
  for (const point of points) {
    await mouse.move(...(await toPagePoint(locator, point)), { steps: 4 });
  }
  await mouse.up();
}

export async function listPhotos(user: TestUser): Promise<Schemas["Photo"][]> {
  return (await getData(user.api.GET("/photos"))).results;
}

export async function downloadImage(
  user: TestUser,
  id: string,
  variant: "original" | "annotated" | "thumbnail",
): Promise<Buffer> {
  const request = user.api.GET(`/photos/{id}/${variant}`, { params: { path: { id } }, parseAs: "arrayBuffer" });
  return Buffer.from(await getData(request));
}

export async function readDisplayedImage(image: Locator): Promise<Buffer> {
  return Buffer.from((await image.getAttribute("src"))!.split(",")[1]!, "base64");
}

/** Returns the RGB values of the `length` pixels to the right of `point`. */
export async function readPixels(image: Buffer, [x, y]: RelativePoint, length = 1): Promise<number[][]> {
  const { width, height } = await sharp(image).metadata();
  const region = { left: Math.round(width * x), top: Math.round(height * y), width: length, height: 1 };
  const channels = await sharp(image).extract(region).removeAlpha().raw().toBuffer();
  return Array.from({ length }, (_pixel, index) => [...channels.subarray(index * 3, index * 3 + 3)]);
}

export async function isRedPixel(image: Buffer, point: RelativePoint): Promise<boolean> {
  const [red, green, blue] = (await readPixels(image, point))[0]!;
  return red! > 200 && green! < 120 && blue! < 120;
}

/** A JPEG does not record its quality, only the luminance quantization table that the encoder derives from it. */
export function readQuantizationTable(jpeg: Buffer): number[] {
  const offset = jpeg.indexOf(QUANTIZATION_TABLE_MARKER) + QUANTIZATION_HEADER_LENGTH;
  return [...jpeg.subarray(offset, offset + QUANTIZATION_TABLE_LENGTH)];
}

export async function createQuantizationTable({ quality }: { quality: number }): Promise<number[]> {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "gray" } });
  return readQuantizationTable(await image.jpeg({ quality }).toBuffer());
}
