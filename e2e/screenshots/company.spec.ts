import { expect, test } from "../support/screenshots";

test("company settings", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/company");
  await expect(page.getByText(t("company.settings.title"))).toBeVisible();
  await saveScreenshot(page, "menu");

  await page.getByText(t("company.settings.title")).click();
  await saveScreenshot(page, "settings");
});

test("overtime rules", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/company/overtime");
  await page.getByRole("button", { name: t("company.overtime.change") }).click();
  await page.getByRole("radio", { name: "California" }).click();
  await saveScreenshot(page, "overtime-editor");

  await page.getByRole("button", { name: t("company.overtime.effectiveFrom") }).click();
  await page.getByRole("dialog").getByRole("radio").nth(1).click();
  await page.getByRole("button", { name: t("company.overtime.save") }).click();
  await expect(page.getByText(t("company.overtime.statuses.scheduled"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "overtime-history");
});

test("cost codes", async ({ openDemoApp, saveScreenshot }) => {
  const { page } = await openDemoApp("pm", "/company/cost-codes");
  const costCodeRow = page.getByRole("button", { name: /\d\d-\d/ }).first();
  await expect(costCodeRow).toBeVisible();
  await saveScreenshot(page, "cost-codes");

  await costCodeRow.click();
  await saveScreenshot(page, "cost-code-editor");
});

test("no cost codes", async ({ company, openApp, saveScreenshot, t }) => {
  const { page } = await openApp(company.admin, "/company/cost-codes");
  await expect(page.getByText(t("company.costCodes.emptyTitle"))).toBeVisible();
  await saveScreenshot(page, "cost-codes-empty");
});
