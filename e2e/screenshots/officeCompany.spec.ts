import type { Page } from "@playwright/test";

import { submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

const PEOPLE_HEADER = "First name,Last name,Employee number,Email,Role,Trade,Pay rate,Shirt size";

async function openDialog(page: Page, pathSuffix: string): Promise<void> {
  await page.locator(`[hx-get$="${pathSuffix}"]`).click();
  await expect(page.getByRole("dialog")).toBeVisible();
}

async function uploadPeople(page: Page, rows: string[]): Promise<void> {
  await page.goto("/office/people/import/");
  const buffer = Buffer.from([PEOPLE_HEADER, ...rows].join("\n"));
  await page.locator("[name=file]").setInputFiles({ name: "people.csv", mimeType: "text/csv", buffer });
  await expect(page.locator("#import-result")).not.toBeEmpty();
}

test("people", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", "/office/people/");
  await saveScreenshot(page, "people");
  await openDialog(page, "/invite/");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "invite-error");
  await page.reload();
  await page.locator("#results a").first().click();
  await saveScreenshot(page, "person");
  await page.locator("[action$='/sign-in-code/'] button").click();
  await saveScreenshot(page, "code-slip");
  await page.goBack();
  await page.locator("[hx-post$='/deactivate/']").click();
  await page.locator("dialog[open] .button.primary").click();
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "person-deactivated");
  await page.goto("/office/people/sign-in-codes/");
  await saveScreenshot(page, "code-form");
});

test("import", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin");
  await uploadPeople(page, [
    "Luz,Peña,0907,luz@example.com,Foreman,Carpenter,41.50,M",
    "Ben,Ito,0908,ben@example.com,PM",
    "Ana,Reyes,,,,Lead carpenter,39",
  ]);
  await saveScreenshot(page, "import-preview");
  await uploadPeople(page, ["Luz,,0907,luz@,Boss", 'Ben,Ito,907,,,,"1,250"']);
  await saveScreenshot(page, "import-row-errors");
  await uploadPeople(page, []);
  await saveScreenshot(page, "import-file-error");
});

test("projects, rates and settings", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", "/office/projects/");
  await saveScreenshot(page, "projects");
  await page.locator("#results a").first().click();
  await saveScreenshot(page, "project");
  await openDialog(page, "/schedule/");
  await saveScreenshot(page, "project-schedule");
  await page.goto("/office/rates/");
  await saveScreenshot(page, "rate-classes");
  await page.goto("/office/rates/cost-codes/");
  await saveScreenshot(page, "cost-codes");
  await page.goto("/office/settings/");
  await saveScreenshot(page, "settings");
  await openDialog(page, "/overtime-rules/new/");
  await page.locator("[name=daily_ot_hours]").fill("30");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "overtime-error");
});

test("empty company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin);
  for (const path of ["people", "projects", "rates/cost-codes"]) {
    await page.goto(`/office/${path}/`);
    await saveScreenshot(page, `empty-${path.replace("/", "-")}`);
  }
});

test("public pages", async ({ openOffice, saveScreenshot, viewport }) => {
  const page = await openOffice(null, "/privacy");
  await saveScreenshot(page, "privacy");
  await page.setViewportSize(viewport!);
  await page.goto("/delete-account");
  await saveScreenshot(page, "deletion");
  await page.locator("[name=email]").fill("nobody@example.com");
  await page.getByRole("button").click();
  await page.locator("[name=code]").press("Enter");
  await saveScreenshot(page, "deletion-error");
});
