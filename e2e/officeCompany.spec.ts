import { expect, expectAccessiblePage, getData, pickPerson, readSignInCode, test } from "./support";

test("a project's new radius and crew reach the worker", async ({ company, openOffice }) => {
  const worker = await company.createUser();
  const { id } = await company.createProject();
  const page = await openOffice(company.admin, "/office/projects/");
  await expectAccessiblePage(page);

  await page.getByRole("link", { name: "Oak Street" }).press("Enter");
  await page.waitForURL(`**/${id}/`);
  await page.getByRole("button", { name: "Edit details" }).press("Enter");
  await page.getByLabel("Clock-in radius").fill("300");
  await page.keyboard.press("Enter");
  await expect(page.getByText("300 m")).toBeVisible();
  await expect(page.getByRole("button", { name: "Edit details" })).toBeFocused();
  await page.getByRole("button", { name: "Add to crew" }).press("Enter");
  await pickPerson(page.getByRole("combobox", { name: "People" }), "Ana Reyes");
  await page.getByRole("button", { name: "Save" }).press("Enter");
  await expect(page.getByRole("heading", { name: "Crew (2)" })).toBeVisible();

  await expectAccessiblePage(page);
  expect(await getData(worker.api.GET("/projects/{id}", { params: { path: { id } } }))).toMatchObject({ radiusM: 300 });
});

test("no-work dates are added as a range and removed singly", async ({ company, openOffice }) => {
  const { id } = await company.createProject();
  const page = await openOffice(company.admin, `/office/projects/${id}/`);

  await page.getByRole("button", { name: "Add dates" }).click();
  await page.getByLabel("First day").fill("2099-12-24");
  await page.getByLabel("Last day").fill("2099-12-25");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Remove Dec 24, 2099" }).click();

  await expect(page.getByRole("button", { name: /2099/ })).toHaveText([/Dec 25/]);
});

test("a rate class is added after its ambiguous rate is corrected", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/rates/");

  await page.getByRole("button", { name: "Add rate class" }).press("Enter");
  await page.getByLabel("Name").fill("Welder");
  await page.getByLabel("Dollars per hour").fill("1,250");
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Dollars per hour")).toHaveAccessibleDescription(/can be read in two ways/);
  await page.getByLabel("Dollars per hour").fill("125");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("row", { name: "Welder $125.00" })).toBeVisible();
  await expectAccessiblePage(page);
});

test("imported cost codes keep their leading zeros", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/rates/cost-codes/import/");
  const buffer = Buffer.from("Cost code;Description\n0100;Demolición");

  await page.getByLabel("Spreadsheet file").setInputFiles({ name: "codes.csv", mimeType: "text/csv", buffer });
  await page.getByRole("button", { name: "Import 1 row" }).click();

  await expect(page.getByRole("row", { name: "0100 Demolición In use Edit" })).toBeVisible();
  await expectAccessiblePage(page);
});

test("the California preset sets the daily overtime limit", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/settings/");
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Change overtime rules" }).press("Enter");
  await page.getByRole("button", { name: "California" }).press("Enter");
  await expect(page.getByLabel("Double time after")).toHaveValue("12");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Save" }).press("Enter");

  await expect(page.getByRole("row", { name: "40 h 8 h 12 h Yes In effect" })).toBeVisible();
  expect((await getData(company.admin.api.GET("/me"))).company).toMatchObject({ dailyOTHours: 8 });
});

test("a worker deletes their account from the privacy policy, by email code", async ({ company, openOffice }) => {
  const worker = await company.createUser();
  const page = await openOffice(null, "/privacy");
  await expectAccessiblePage(page);

  await page.getByRole("link", { name: "Delete your account" }).click();
  await page.getByLabel("Work email").fill(worker.email);
  await expectAccessiblePage(page);
  await page.keyboard.press("Enter");
  await page.getByLabel("6-digit code").fill(await readSignInCode(worker.email));
  await page.getByRole("checkbox").check();
  await page.getByRole("button", { name: "Delete permanently" }).click();

  await expect(page.getByRole("heading", { name: "Your account was deleted" })).toBeVisible();
  expect((await worker.api.GET("/me")).response.status).toBe(401);
});
