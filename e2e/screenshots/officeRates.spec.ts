import { openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

const PATH = "/office/rates/";

test("rate classes", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await openDialog(page, "/new/");
  await page.locator("#id_name").fill("Welder");
  await saveScreenshot(page, "rate-class-add");

  await submitDialog(page);
  await expect(page.getByRole("rowheader", { name: "Welder" })).toBeVisible();
  await saveScreenshot(page, "rate-classes");
});

test("cost codes", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", `${PATH}cost-codes/`);
  await saveScreenshot(page, "cost-codes");

  await page.locator("#results button").first().click();
  await page.locator("#id_code").fill("06-100");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "cost-code-invalid");

  await page.goto(`${PATH}cost-codes/?search=Roofing`);
  await saveScreenshot(page, "cost-codes-no-match");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "rate-classes-empty");

  await page.goto(`${PATH}cost-codes/`);
  await saveScreenshot(page, "cost-codes-empty");
});
