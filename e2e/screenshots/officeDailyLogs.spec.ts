import { createProjectWithShift, getPastDate, sendFailedReport, sendSignedTicket } from "../support/fieldRecords";
import { filterByProject, followLink } from "../support/officeNavigation";
import { expect, test } from "../support/screenshots";

const PATH = "/office/daily-logs/";

test("crew", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await filterByProject(page, "Oak Street");
  for (const image of await page.locator(".photo-tile img").all()) {
    await expect(image).toHaveJSProperty("complete", true);
  }
  await saveScreenshot(page, "today");

  await followLink(page, "[rel=prev]");
  await saveScreenshot(page, "yesterday");

  await page.emulateMedia({ media: "print" });
  await saveScreenshot(page, "print");
});

test("field records", async ({ company, openOffice, saveScreenshot }) => {
  const { project, worker } = await createProjectWithShift(company);
  await sendFailedReport(company.admin, project.id);
  await sendSignedTicket(company.admin, project.id, worker, getPastDate(0));
  await saveScreenshot(await openOffice(company.admin, PATH), "field-records");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  await company.createProject();
  await saveScreenshot(await openOffice(company.admin, PATH), "empty");
});
