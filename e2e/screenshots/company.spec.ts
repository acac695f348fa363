import { clickButton } from "../support/forms";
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
  await expect(page.getByText(t("company.overtime.fromStart"))).toBeVisible();
  await saveScreenshot(page, "overtime");

  await clickButton(page, t("company.overtime.change"));
  await page.getByRole("radio", { name: "California" }).click();
  await saveScreenshot(page, "overtime-editor");

  await page.getByRole("button", { name: t("company.overtime.effectiveFrom") }).click();
  await saveScreenshot(page, "overtime-weeks");
  await page.getByRole("dialog").getByRole("radio").nth(1).click();
  await saveScreenshot(page, "overtime-editor-end");

  const doubleTimeInput = page.getByRole("textbox", { name: t("company.overtime.dailyDoubleTimeHours") });
  await doubleTimeInput.fill("6");
  await clickButton(page, t("company.overtime.save"));
  await expect(page.getByText(t("errors.double_time_too_low"))).toBeVisible();
  await saveScreenshot(page, "overtime-invalid");

  await doubleTimeInput.fill("12");
  await clickButton(page, t("company.overtime.save"));
  await expect(page.getByText(t("company.overtime.statuses.scheduled"), { exact: true })).toBeVisible();
  await expect(page.getByText(t("company.overtime.saved"))).toBeHidden();
  await saveScreenshot(page, "overtime-history");

  await clickButton(page, t("company.overtime.cancel.action"));
  await saveScreenshot(page, "overtime-removal");
});

test("cost codes", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/company");
  const menuRow = page.getByRole("button", { name: t("company.costCodes.title") });
  await expect(menuRow).toBeVisible();
  await saveScreenshot(page, "menu-pm");

  await menuRow.click();
  const costCodeRow = page.getByRole("button", { name: /\d\d-\d/ }).first();
  await expect(costCodeRow).toBeVisible();
  await saveScreenshot(page, "cost-codes");

  await costCodeRow.click();
  await saveScreenshot(page, "cost-code-editor");

  await page.getByRole("switch").click();
  await clickButton(page, t("common.save"));
  await expect(page.getByText(t("company.costCodes.hidden"))).toBeVisible();
  await expect(page.getByText(t("common.saved"), { exact: true })).toBeHidden();
  await saveScreenshot(page, "cost-code-hidden");

  await clickButton(page, t("company.costCodes.add"));
  await clickButton(page, t("common.save"));
  await saveScreenshot(page, "cost-code-invalid");
});

test("no cost codes", async ({ company, openApp, saveScreenshot, t }) => {
  const { page } = await openApp(company.admin, "/company/cost-codes");
  await expect(page.getByText(t("company.costCodes.emptyTitle"))).toBeVisible();
  await saveScreenshot(page, "cost-codes-empty");
});

test("new company", async ({ company, openApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openApp(company.admin);
  await expect(page.getByText(t("company.setup.title"))).toBeVisible();
  await saveScreenshot(page, "setup-checklist");

  await launchAt("/company/settings");
  await page.getByRole("button", { name: t("company.settings.weekStartDay") }).click();
  await saveScreenshot(page, "settings-week-start");

  await page.getByRole("radio", { checked: true }).click();
  await page.getByLabel(t("company.settings.lateGraceMin")).fill("500");
  await clickButton(page, t("common.save"));
  await saveScreenshot(page, "settings-invalid");
});
