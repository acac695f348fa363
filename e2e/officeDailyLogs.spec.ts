import { expect, expectAccessiblePage, test } from "./support";
import { createProjectWithShift, getPastDate, sendFailedReport, sendSignedTicket } from "./support/fieldRecords";

test("each day's log holds that day's records and prints without the navigation", async ({ company, openOffice }) => {
  const { project, worker } = await createProjectWithShift(company);
  await sendSignedTicket(company.admin, project.id, worker, getPastDate(1));
  await sendFailedReport(company.admin, project.id);
  const page = await openOffice(company.admin, "/office/daily-logs/");
  await expect(page.getByRole("link", { name: "Report 1" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Wide spacing" })).toBeVisible();

  await page.getByRole("link", { name: "Previous day" }).press("Enter");
  await expect(page.getByRole("row", { name: "Ana Reyes" })).toContainText("8 h 03 m");
  await expectAccessiblePage(page);

  await page.emulateMedia({ media: "print" });
  await expect(page.getByRole("link", { name: "Ticket 1" })).toBeVisible();
  await expect(page.getByRole("main").getByText("Test Build Co")).toBeVisible();
  await expect(page.getByRole("navigation")).toBeHidden();
});
