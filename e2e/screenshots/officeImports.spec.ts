import type { Page } from "@playwright/test";

import { getData } from "../support/api";
import { expect, test } from "../support/screenshots";

const PEOPLE_PATH = "/office/people/import/";
const PEOPLE_HEADER = "First name,Last name,Employee number,Email,Role,Trade,Pay rate,Shirt size";
const COST_CODE_PATH = "/office/rates/cost-codes/import/";
const COST_CODE_HEADER = "Code,Name,Active";

async function chooseCsvFile(page: Page, lines: string[]): Promise<void> {
  const buffer = Buffer.from(lines.join("\n"));
  await page.locator("[name=file]").setInputFiles({ name: "list.csv", mimeType: "text/csv", buffer });
}

async function previewCsvFile(page: Page, lines: string[]): Promise<void> {
  await chooseCsvFile(page, lines);
  await expect(page.locator("#import-result")).not.toBeEmpty();
}

test("people file", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PEOPLE_PATH);
  await saveScreenshot(page, "people");

  await previewCsvFile(page, [
    PEOPLE_HEADER,
    "Luz,Peña,0907,luz@example.com,Foreman,Carpenter,41.50,M",
    "Ben,Ito,0908,ben@example.com,PM",
    "Guadalupe,Hernández Villanueva,,,,Lead painter,39",
  ]);
  await expect(page.locator("[name=is_confirmed]")).toBeVisible();
  await saveScreenshot(page, "people-preview");

  await previewCsvFile(page, [PEOPLE_HEADER, "Luz,,0907,luz@,Boss", 'Ben,Ito,907,,,,"1,250"']);
  await saveScreenshot(page, "people-row-errors");

  await previewCsvFile(page, [PEOPLE_HEADER]);
  await saveScreenshot(page, "people-file-error");
});

test("former employee", async ({ company, openOffice, saveScreenshot }) => {
  const { id } = await company.createUser({ employeeNumber: "0906" });
  await getData(company.admin.api.POST("/users/{id}/deactivate", { params: { path: { id } } }));
  const page = await openOffice(company.admin, PEOPLE_PATH);
  await previewCsvFile(page, ["First name,Last name,Employee number", "Ana,Reyes,0906", "Luz,Peña de la Fuente,0907"]);
  await saveScreenshot(page, "people-skipped");
});

test("cost code file", async ({ openDemoOffice, saveScreenshot }) => {
  const lines = [COST_CODE_HEADER, "03-300,Concrete,Yes", "06-100,Rough framing,Yes", "09-900,Painting,No"];
  const page = await openDemoOffice("pm", COST_CODE_PATH);
  await saveScreenshot(page, "cost-codes");

  await previewCsvFile(page, [COST_CODE_HEADER, "03-300,,Yes", "07-200,Insulation,Maybe"]);
  await saveScreenshot(page, "cost-codes-row-errors");

  await previewCsvFile(page, lines);
  await saveScreenshot(page, "cost-codes-preview");

  await page.locator("[name=is_confirmed]").click();
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "cost-codes-imported");

  await page.goto(COST_CODE_PATH);
  await previewCsvFile(page, lines);
  await saveScreenshot(page, "cost-codes-unchanged");
});

test("truncated preview", async ({ openDemoOffice, saveScreenshot }) => {
  const rows = Array.from({ length: 250 }, (_, index) => `20-${index + 100},Unit ${index + 1} framing,Yes`);
  const page = await openDemoOffice("pm", COST_CODE_PATH);
  await previewCsvFile(page, [COST_CODE_HEADER, ...rows]);
  await expect(page.locator("#import-result tbody tr")).toHaveCount(200);
  await saveScreenshot(page, "cost-codes-truncated");
});

test("upload in progress", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", COST_CODE_PATH);
  // A route that is never fulfilled keeps the request pending.
  await page.route(COST_CODE_PATH, () => undefined);
  await chooseCsvFile(page, [COST_CODE_HEADER]);
  await expect(page.locator(".import-progress")).toBeVisible();
  await saveScreenshot(page, "cost-codes-uploading");
});
