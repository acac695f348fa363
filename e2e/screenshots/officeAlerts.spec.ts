import { pickPerson } from "../support";
import { openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

const PATH = "/office/alerts/";

test("feed", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "feed");

  await pickPerson(page.locator("#filter_user"), "Jo Marsh");
  await expect(page.locator(".empty-state")).toBeVisible();
  await saveScreenshot(page, "feed-no-match");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  await saveScreenshot(await openOffice(company.admin, PATH), "feed-empty");
});

test("rules", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", `${PATH}rules/`);
  await page.locator("[hx-post$='/delete/']").click();
  await saveScreenshot(page, "rule-delete");
  await page.keyboard.press("Escape");

  await openDialog(page, "/edit/");
  await page.locator("#id_enabled").uncheck();
  await pickPerson(page.locator("#id_recipients"), "Priya Nair");
  await page.locator("#id_threshold_min").focus();
  await saveScreenshot(page, "rule-edit");

  await submitDialog(page);
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "rules");

  await page.reload();
  await openDialog(page, "/override/");
  await submitInvalidDialog(page);
  await page.locator("#id_recipients").click();
  await saveScreenshot(page, "rule-invalid");
});
