import { expect, expectAccessiblePage, getData, test } from "./support";

test("an office code signs a project manager in, and signing out ends the session", async ({ company, openOffice }) => {
  const pm = await company.createUser({ role: "pm" });
  const { code } = await getData(company.admin.api.POST("/users/{id}/sign-in-code", { params: { path: pm } }));
  const page = await openOffice(null, "/office/review/");
  await expectAccessiblePage(page);

  await page.getByRole("link", { name: "I have an office code" }).click();
  await page.getByLabel("Office code").fill(code);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("heading", { name: "Review" })).toBeVisible();

  await page.getByRole("button", { name: pm.name }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("revoking access takes an open page to the sign-in form", async ({ company, openOffice }) => {
  const pm = await company.createUser({ role: "pm" });
  const page = await openOffice(pm);
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  await getData(company.admin.api.POST("/users/{id}/revoke-access", { params: { path: pm } }));

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("the account menu switches the language", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin);

  await page.getByRole("button", { name: company.admin.name }).click();
  await page.getByRole("button", { name: "Español" }).click();

  await expect(page.getByRole("heading", { name: "Hoy", exact: true })).toBeVisible();
});

test("a request that fails shows a message and keeps the input", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/timesheets/");
  await page.getByRole("button", { name: "Add time" }).click();
  await page.getByLabel("Reason").fill("Paper timesheet");

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("alert")).toContainText("Hourbeam could not be reached");
  await expect(page.getByLabel("Reason")).toHaveValue("Paper timesheet");
});

test("a dialog asks before it discards input, and returns the focus", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/timesheets/");
  await page.getByRole("button", { name: "Add time" }).press("Enter");
  await page.getByLabel("Reason").fill("Paper timesheet");

  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Go back" }).press("Enter");
  await expect(page.getByLabel("Reason")).toBeFocused();

  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Discard" }).press("Enter");
  await expect(page.getByRole("button", { name: "Add time" })).toBeFocused();
});

test("the skip link passes the navigation", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/missing/");

  for (const key of ["Tab", "Enter", "Tab"]) {
    await page.keyboard.press(key);
  }

  await expect(page.getByRole("link", { name: "Go to Today" })).toBeFocused();
  await expectAccessiblePage(page);
});
