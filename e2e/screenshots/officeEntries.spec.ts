import type { TestCompany } from "../support";
import { createAssignedWorker, getLastWeekShift } from "../support/clock";
import { openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

const REVIEW_PATH = "/office/review/";

/** Returns the path of a new entry that has no punches. */
async function createManualEntry(company: TestCompany): Promise<string> {
  const { worker, project } = await createAssignedWorker(company);
  const shift = getLastWeekShift(0, "15:30");
  const { id } = await company.createEntry({ userId: worker.id, projectId: project.id, ...shift });
  return `/office/timesheets/entries/${id}/`;
}

test("adding", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/timesheets/?search=Reyes");
  await openDialog(page, "/add/");
  await saveScreenshot(page, "add");

  await page.locator("[data-add-row]").press("Enter");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "add-invalid");
});

test("editing", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", REVIEW_PATH);
  await page.getByRole("link", { name: "Sam Okafor" }).click();
  await saveScreenshot(page, "flagged");

  await openDialog(page, "/edit/");
  await saveScreenshot(page, "edit");

  await page.locator("#id_edit_reason").fill("Stayed to unload the truss delivery");
  await page.locator("#id_out_time").fill("04:30");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "edit-invalid");

  await page.locator("#id_out_time").fill("16:30");
  await submitDialog(page);
  await expect(page.locator(".revision")).toHaveCount(1);
  await page.locator("[hx-post*='/approve/']").click();
  await expect(page.locator(".revision")).toHaveCount(2);
  await saveScreenshot(page, "approved");
});

test("concurrent edit", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", REVIEW_PATH);
  const otherPage = await openDemoOffice("admin", REVIEW_PATH);
  await page.locator("[hx-get$='/edit/']").last().click();
  await page.locator("#id_edit_reason").fill("Left to pick up fasteners");
  await otherPage.locator("[hx-post*='/approve/']").last().click();
  await expect(otherPage.locator(".toast")).toBeVisible();

  await submitDialog(page);
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "edit-conflict");
});

test("repeated time", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, await createManualEntry(company));
  await openDialog(page, "/edit/");
  await page.locator("#id_edit_reason").fill("Worked the night pour");
  await page.locator("#id_in_date").fill("2023-11-05");
  await page.locator("#id_in_time").fill("01:30");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "edit-repeated-time");
});

test("voiding", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, await createManualEntry(company));
  await openDialog(page, "/void/");
  await page.locator("#id_edit_reason").fill("Entered for the wrong person");
  await saveScreenshot(page, "void");

  await submitDialog(page);
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "voided");

  await page.locator(".breadcrumb a").click();
  await saveScreenshot(page, "voided-time-card");
});
