import { expect, expectAccessiblePage, test } from "./support";
import { createJpeg, sendFailedReport } from "./support/fieldRecords";

test.beforeEach(async ({ company }) => {
  const project = await company.createProject();
  await sendFailedReport(company.admin, project.id);
});

test("a report opens by keyboard and downloads as a PDF", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/nail-reports/");
  await expectAccessiblePage(page);

  await page.getByRole("link", { name: "Report 1" }).press("Enter");
  await expect(page.getByText("Not corrected yet")).toBeVisible();
  await expectAccessiblePage(page);
  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: "Download PDF" }).press("Enter");

  expect((await download).suggestedFilename()).toMatch(/nail-report-1\.pdf$/);
});

test("resolving an issue keeps the chosen photo while the note is corrected", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/nail-reports/issues/");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Resolve" }).press("Enter");
  const file = { name: "correction.jpg", mimeType: "image/jpeg", buffer: await createJpeg("tan") };

  await page.getByLabel("Photo of the correction").setInputFiles(file);
  await page.getByRole("button", { name: "Resolve issue" }).press("Enter");
  await expect(page.getByText("This field is required.")).toBeVisible();
  await expectAccessiblePage(page);
  await page.keyboard.type("Added nails at 3 in");
  await page.getByRole("button", { name: "Resolve issue" }).press("Enter");

  await expect(page.getByText("No open issues")).toBeVisible();
  await page.getByLabel("Status").selectOption("Resolved");
  await expect(page.getByText("Jo Marsh: Added nails at 3 in")).toBeVisible();
});
