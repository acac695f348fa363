import { expect, test } from "../support/screenshots";

test("demo company", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin");
  await expect(page.locator(".week-chart")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await saveScreenshot(page, "overview");

  await page.locator(".attendance-list").getByRole("link", { name: "Oak Street" }).click();
  await saveScreenshot(page, "on-site");

  await page.goto("/office/near-overtime/");
  await saveScreenshot(page, "near-overtime");
});

test("week chart", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm");
  await page.route("**/week-chart/", (route) => route.abort());
  await page.reload();
  await saveScreenshot(page, "chart-error");

  await page.route("**/week-chart/", () => {});
  await page.reload();
  await saveScreenshot(page, "chart-loading");
});

test("duplicate face", async ({ company, openOffice, saveScreenshot }) => {
  await company.createUser({ face: "collins" });
  const colleague = await company.createUser({ firstName: "Luz", lastName: "Peña de la Fuente", face: "collins" });
  const page = await openOffice(company.admin);
  await expect(page.getByText(colleague.name).first()).toBeVisible();
  await saveScreenshot(page, "duplicate-face");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin);
  await expect(page.locator(".htmx-request")).toHaveCount(0);
  await saveScreenshot(page, "setup");

  await page.goto("/office/near-overtime/");
  await saveScreenshot(page, "near-overtime-empty");

  const project = await company.createProject();
  await page.goto(`/office/on-site/${project.id}/`);
  await saveScreenshot(page, "on-site-empty");
});
