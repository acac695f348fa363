import { openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

const PATH = "/office/settings/";

test("company", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  await saveScreenshot(page, "admin");

  await openDialog(page, "/company/");
  await saveScreenshot(page, "company-locked");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await openDialog(page, "/company/");
  await saveScreenshot(page, "company-edit");
});

test("project manager", async ({ openDemoOffice, saveScreenshot }) => {
  await saveScreenshot(await openDemoOffice("pm", PATH), "pm");
});

test("overtime rules", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  const dailyLimit = page.locator("[name=daily_ot_hours]");
  await openDialog(page, "/overtime-rules/");
  await dailyLimit.fill("30");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "overtime-invalid");

  await page.locator("#preset-california").click();
  await expect(dailyLimit).toHaveValue("8");
  await page.locator("[name=effective_from]").selectOption({ index: 2 });
  await saveScreenshot(page, "overtime-preset");

  await submitDialog(page);
  await expect(page.locator("tbody tr")).toHaveCount(2);
  await saveScreenshot(page, "overtime-scheduled");
});
