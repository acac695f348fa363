import { getData } from "../support/api";
import { createProjectWithShift } from "../support/fieldRecords";
import { filterByProject, followLink } from "../support/officeNavigation";
import { test } from "../support/screenshots";

const PATH = "/office/analytics/";
const DETAIL_PAGES = ["hours", "late-arrivals", "billed-tickets"];

test("summary and details", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await filterByProject(page, "Oak Street");
  await saveScreenshot(page, "summary");

  await page.locator("[name=days][value='90']").check();
  await page.waitForURL(/days=90/);
  await saveScreenshot(page, "summary-90-days");

  for (const name of DETAIL_PAGES) {
    await followLink(page, `a[href*="/${name}/"]`);
    await saveScreenshot(page, name);
    await page.goBack();
  }
});

test("hours without a pay rate", async ({ company, openOffice, saveScreenshot }) => {
  await createProjectWithShift(company);
  await saveScreenshot(await openOffice(company.admin, `${PATH}?days=7`), "summary-no-pay-rate");
});

test("labor cost of one person", async ({ company, language, openOffice, saveScreenshot }) => {
  const { worker } = await createProjectWithShift(company);
  const params = { path: { id: worker.id } };
  await getData(company.admin.api.POST("/users/{id}/pay-rates", { params, body: { hourlyRateCents: 3250 } }));
  const manager = await company.createUser({ role: "pm", firstName: "Priya", lastName: "Nair", language });
  await saveScreenshot(await openOffice(manager, PATH), "summary-cost-withheld");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "no-projects");

  const project = await company.createProject();
  await page.reload();
  await saveScreenshot(page, "summary-empty");

  for (const name of DETAIL_PAGES) {
    await page.goto(`${PATH}${project.id}/${name}/`);
    await saveScreenshot(page, `${name}-empty`);
  }
});
