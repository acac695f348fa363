import { expect, expectAccessiblePage, test } from "./support";
import { createProjectWithShift, sendFailedReport } from "./support/fieldRecords";

test("the app's figures open their rows", async ({ company, openApp }) => {
  const { project } = await createProjectWithShift(company);
  await sendFailedReport(company.admin, project.id);
  const { page } = await openApp(await company.createProjectManager(), "/analytics");

  await expect(page.getByText("8 h 03 m with no pay rate")).toBeVisible();
  await page.getByRole("button", { name: /\d: 8 h 03 m$/ }).click();
  await expect(page.getByRole("button", { name: "Ana Reyes" })).toContainText("8 h 03 m");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "1 Open issues" }).click();
  await expect(page.getByText("Level 2, grid C4")).toBeVisible();
});

test("a bar of the web chart opens its week by keyboard", async ({ company, openOffice }) => {
  await createProjectWithShift(company);
  const page = await openOffice(company.admin, "/office/analytics/");
  const bars = page.getByRole("group", { name: "Hours by week" }).getByRole("link");

  await page.getByRole("radio", { name: "30 days" }).press("ArrowRight");
  await expect(bars.nth(12)).toBeVisible();
  await expectAccessiblePage(page);

  await page.getByRole("link", { name: /: 8 h 03 m, with/ }).press("Enter");
  await expect(page.getByRole("row", { name: "Ana Reyes" })).toContainText("8 h 03 m");
  await expectAccessiblePage(page);

  await page.getByRole("main").getByRole("link", { name: "Analytics" }).press("Enter");
  await expect(page.getByRole("radio", { name: "90 days" })).toBeChecked();
});
