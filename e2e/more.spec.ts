import { expect, test } from "./support";

test("the language chosen in Profile follows the user to another phone", async ({ company, openApp }) => {
  const { page } = await openApp(company.admin, "/profile");
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Español" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("tab", { name: "Más" })).toBeVisible();

  const otherPhone = await openApp(company.admin);

  await expect(otherPhone.page.getByRole("tab", { name: "Más" })).toBeVisible();
});

test("signing out revokes the token", async ({ company, openApp }) => {
  const { page } = await openApp(company.admin, "/more");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByLabel("Work email")).toBeVisible();
  await expect.poll(async () => (await company.admin.api.GET("/me")).response.status).toBe(401);
});

test("a worker deletes their account", async ({ company, openApp }) => {
  const worker = await company.createUser();
  const { page } = await openApp(worker, "/profile");

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete permanently" }).click();

  await expect(page.getByText("Your account was deleted")).toBeVisible();
  const { data } = await company.admin.api.GET("/users/{id}", { params: { path: { id: worker.id } } });
  expect(data).toMatchObject({ email: null, active: false });
});

test("the last admin of a company with workers cannot delete their account", async ({ company, openApp }) => {
  await company.createUser();
  const { page } = await openApp(company.admin, "/delete-account");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete permanently" }).click();

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("admin");
});
