import { readFile } from "node:fs/promises";

import { expect, expectAccessiblePage, pickPerson, test } from "./support";
import { createProjectWithShift, sendAnnotatedPhoto } from "./support/fieldRecords";

test("a new photo appears without a reload and opens beside its marked-up copy", async ({ company, openOffice }) => {
  const project = await company.createProject();
  const page = await openOffice(company.admin, "/office/photos/");
  await expect(page.getByText("No photos yet")).toBeVisible();

  await sendAnnotatedPhoto(company.admin, project.id, "issue", "Crack in slab");
  await page.getByRole("link", { name: "Crack in slab" }).press("Enter");

  await expect(page.getByRole("img", { name: "Original" })).toHaveJSProperty("naturalWidth", 640);
  await expect(page.getByRole("img", { name: "Marked up" })).toHaveJSProperty("naturalWidth", 640);
  await expectAccessiblePage(page);
});

test("the ZIP holds the filtered photos", async ({ company, openOffice }) => {
  const { project, worker } = await createProjectWithShift(company);
  const photoId = await sendAnnotatedPhoto(worker, project.id, "safety", "Guardrail");
  await sendAnnotatedPhoto(worker, project.id, "progress", "East wall");
  await sendAnnotatedPhoto(company.admin, project.id, "safety", "Trench box");
  const page = await openOffice(company.admin, "/office/photos/");
  await expectAccessiblePage(page);

  await page.getByLabel("Category").selectOption("Safety");
  await pickPerson(page.getByLabel("Taken by"), "Ana Reyes");
  await expect(page.getByText("1 photo", { exact: true })).toBeVisible();
  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: "Download ZIP" }).press("Enter");

  const archive = await readFile(await (await download).path(), "latin1");
  const idSuffix = photoId.slice(-8);
  expect(new Set(archive.match(/\w{8}(-annotated)?\.jpg/g))).toEqual(
    new Set([`${idSuffix}.jpg`, `${idSuffix}-annotated.jpg`]),
  );
});
