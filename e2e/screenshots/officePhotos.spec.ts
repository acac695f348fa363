import { randomUUID } from "node:crypto";

import { followLink } from "../support/officeNavigation";
import { test } from "../support/screenshots";
import { sendItems } from "../support/sync";

const PATH = "/office/photos/";

test("gallery", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await page.waitForLoadState("networkidle");
  await saveScreenshot(page, "gallery");

  await followLink(page, ".photo-tile:has(.tone-primary)");
  await saveScreenshot(page, "photo");

  await page.goto(PATH);
  await followLink(page, ".photo-tile:has-text('crack')");
  await saveScreenshot(page, "photo-annotated");

  await page.goto(`${PATH}?end_date=2020-01-01`);
  await saveScreenshot(page, "gallery-no-match");

  await page.goto(`${PATH}?start_date=2026-10-08&end_date=2026-10-01`);
  await saveScreenshot(page, "gallery-invalid");
});

test("photo without a file", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "gallery-empty");

  const photoId = randomUUID();
  const { id: projectId } = await company.createProject({ code: "OAK" });
  const takenAt = new Date().toISOString();
  await sendItems(company.admin.api, {
    type: "photo_create",
    photoId,
    projectId,
    category: "delivery",
    takenAt,
    isImported: true,
  });
  await page.reload();
  await saveScreenshot(page, "gallery-uploading");

  await followLink(page, "[href*='/archive/']");
  await saveScreenshot(page, "archive-empty");

  await page.goto(`${PATH}${photoId}/`);
  await saveScreenshot(page, "photo-uploading");

  await sendItems(company.admin.api, { type: "photo_discard", photoId });
  await page.reload();
  await saveScreenshot(page, "photo-discarded");
});
