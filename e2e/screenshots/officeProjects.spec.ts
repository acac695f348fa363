import { getData } from "../support/api";
import { executeSql } from "../support/database";
import { getPastDate } from "../support/fieldRecords";
import { confirmAction, openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { followLink } from "../support/officeNavigation";
import { expect, test } from "../support/screenshots";

const PATH = "/office/projects/";

test("list", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "list");

  await page.goto(`${PATH}?search=Harbor`);
  await saveScreenshot(page, "list-no-match");
});

test("site, schedule, billing and crew", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await followLink(page, "a:has-text('Oak Street')");
  await saveScreenshot(page, "project");

  for (const name of ["site", "schedule", "billing"]) {
    await openDialog(page, `/${name}/`);
    await saveScreenshot(page, name);
    await page.keyboard.press("Escape");
  }

  await openDialog(page, "/crew/");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "crew-invalid");
  await page.reload();

  await page.locator("#results button").first().click();
  await saveScreenshot(page, "crew-remove-confirmation");
});

test("large crew", async ({ openDemoOffice, saveScreenshot }) => {
  executeSql(`INSERT INTO projects_project_assigned_users (project_id, user_id)
    SELECT projects_project.id, accounts_user.id FROM projects_project JOIN accounts_user USING (company_id)
    ON CONFLICT DO NOTHING`);
  const page = await openDemoOffice("pm", PATH);
  await followLink(page, "#results a");
  await saveScreenshot(page, "crew-large");

  await page.locator("[name=search]").fill("Reyes");
  await expect(page.locator("#results .row")).toHaveCount(1);
  await saveScreenshot(page, "crew-search");

  await page.locator("[name=search]").fill("Zoe");
  await expect(page.locator("#results .empty-state")).toBeVisible();
  await saveScreenshot(page, "crew-no-match");
});

test("no-work dates", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await followLink(page, "#results a");
  await openDialog(page, "/no-work-dates/");
  await page.locator("#id_first_date").fill(getPastDate(3));
  await page.locator("#id_last_date").fill(getPastDate(-3));
  await saveScreenshot(page, "no-work-dates-add");

  await submitDialog(page);
  await page.locator("main summary").click();
  await saveScreenshot(page, "no-work-dates");
});

test("closing", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await followLink(page, "#results a");
  await page.locator("#change-status").click();
  await saveScreenshot(page, "close-confirmation");

  await confirmAction(page);
  await expect(page.locator(".notice")).toBeVisible();
  await saveScreenshot(page, "project-closed");

  await page.goto(`${PATH}?status=closed`);
  await saveScreenshot(page, "list-closed");
});

test("first project", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "list-empty");

  const project = await company.createProject({ code: "OAK" });
  await page.goto(`${PATH}${project.id}/`);
  await page.locator("#results button").click();
  await confirmAction(page);
  await expect(page.locator(".empty-state")).toBeVisible();
  await saveScreenshot(page, "project-no-crew");

  await getData(company.admin.api.POST("/projects/{id}/close", { params: { path: { id: project.id } } }));
  await page.goto(PATH);
  await saveScreenshot(page, "list-all-closed");
});
