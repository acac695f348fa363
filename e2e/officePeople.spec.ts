import type { Page } from "@playwright/test";

import { createApiClient, createUniqueEmail, expect, expectAccessiblePage, getData, readMail, test } from "./support";
import { confirmAction } from "./support/office";

async function chooseCsvFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByLabel("Spreadsheet file").click();
  await (await fileChooser).setFiles({ name: "people.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

test("an admin invites a person with the keyboard alone", async ({ company, openOffice }) => {
  await company.createProject();
  const email = createUniqueEmail();
  const page = await openOffice(company.admin, "/office/people/");
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Invite person" }).press("Enter");
  await expect(page.getByLabel("First name")).toBeFocused();
  // In tab order: names, email, role, language, trade, employee number. The only project is preselected.
  for (const text of ["Luz", "Peña", email, "F", "", "Carpenter", "007"]) {
    await page.keyboard.type(text);
    await page.keyboard.press("Tab");
  }
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Add person" }).press("Enter");

  await expect(page.getByText("Foreman · Carpenter")).toBeVisible();
  await expect(page.getByRole("link", { name: "Oak Street" })).toBeVisible();
  await readMail(email, /Hi Luz/);
});

test("an admin finds a person and sets their pay rate", async ({ company, openOffice }) => {
  await company.createUser();
  const page = await openOffice(company.admin, "/office/people/");

  await page.getByRole("searchbox").fill("reyes");
  await expect(page.getByRole("rowheader")).toHaveCount(1);
  await page.getByRole("link", { name: "Ana Reyes" }).click();
  await page.getByRole("button", { name: "Set pay rate" }).click();
  await page.getByLabel("Dollars per hour").fill("32,5");
  await page.keyboard.press("Enter");

  await expect(page.getByText("$32.50 per hour")).toBeVisible();
});

test("deactivating a person blocks their phone", async ({ company, openOffice }) => {
  const worker = await company.createUser({ face: "collins" });
  const page = await openOffice(company.admin, `/office/people/${worker.id}/`);
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Deactivate" }).click();
  await confirmAction(page);

  await expect(page.getByRole("button", { name: "Reactivate" })).toBeVisible();
  expect((await worker.api.GET("/me")).response.status).toBe(403);
});

test("a file is corrected and imported, and a printed code signs its person in", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/people/import/");

  await chooseCsvFile(page, "Nombre;Apellido;Rol\nJosé;Núñez;Jefe");
  await expect(page.getByRole("row", { name: /2 Rol Jefe Use Worker/ })).toBeVisible();
  await expectAccessiblePage(page);
  await chooseCsvFile(page, "Nombre;Apellido;Rol\nJosé;Núñez;Capataz");
  await expect(page.getByRole("row", { name: /José Núñez Role Foreman To add/ })).toBeVisible();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Import 1 row" }).press("Enter");
  await expect(page.getByText("People added: 1. Updated: 0.")).toBeVisible();

  await page.getByRole("link", { name: "Office codes" }).click();
  await page.getByRole("button", { name: "Create codes" }).click();
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  await expectAccessiblePage(page);

  const { token } = await getData(createApiClient().POST("/auth/verify", { body: { code } }));
  expect(await getData(createApiClient(token).GET("/me"))).toMatchObject({ name: "José Núñez", role: "foreman" });
});

test("a file over 5 MB is refused without an upload", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/people/import/");
  await page.context().setOffline(true);

  await chooseCsvFile(page, "x".repeat(5 * 1024 * 1024 + 1));

  await expect(page.getByRole("alert")).toContainText("The file is larger than 5 MB");
});
