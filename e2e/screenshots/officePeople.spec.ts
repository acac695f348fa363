import { getData } from "../support/api";
import { getPastDate } from "../support/fieldRecords";
import { confirmAction, openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { followLink } from "../support/officeNavigation";
import { expect, test } from "../support/screenshots";

const PATH = "/office/people/";

test("directory", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  await saveScreenshot(page, "list");

  await openDialog(page, "/invite/");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "invite-invalid");

  await page.goto(`${PATH}?search=Zoe`);
  await saveScreenshot(page, "list-no-match");
});

test("editing", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  await followLink(page, "#results a");
  await saveScreenshot(page, "person");

  for (const name of ["edit", "projects", "pay-rate"]) {
    await openDialog(page, `/${name}/`);
    await saveScreenshot(page, `person-${name}`);
    await page.keyboard.press("Escape");
  }

  await openDialog(page, "/pay-rate/");
  await page.locator("[name=hourly_rate_cents]").fill("35");
  await page.locator("[name=effective_from]").fill(getPastDate(-14));
  await submitDialog(page);
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "person-scheduled-rate");
});

test("deactivation", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", PATH);
  await followLink(page, "#results a");
  await page.locator("#revoke-access").click();
  await saveScreenshot(page, "revoke-confirmation");
  await page.keyboard.press("Escape");

  await page.locator("#deactivate").click();
  await saveScreenshot(page, "deactivate-confirmation");

  await confirmAction(page);
  await expect(page.locator("#reactivate")).toBeVisible();
  await saveScreenshot(page, "person-deactivated");
});

test("project manager", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "list-pm");

  await followLink(page, "#results a");
  await saveScreenshot(page, "person-pm");
});

test("office codes", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", `${PATH}sign-in-codes/`);
  await saveScreenshot(page, "code-form");

  await page.locator("[value=no_email]").check();
  await page.locator("main .button.primary").click();
  await expect(page.locator(".code-slip")).toHaveCount(2);
  await saveScreenshot(page, "code-slips");

  await page.emulateMedia({ media: "print" });
  await saveScreenshot(page, "code-slips-print");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "list-empty");

  await followLink(page, "#results a");
  await saveScreenshot(page, "person-new");

  await openDialog(page, "/pay-rate/");
  await page.locator("[name=hourly_rate_cents]").fill("0");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "person-first-pay-rate-invalid");
  await page.reload();

  await openDialog(page, "/projects/");
  await saveScreenshot(page, "person-projects-empty");

  await page.goto(`${PATH}sign-in-codes/`);
  await page.locator("main .button.primary").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "code-form-no-match");
});

test("duplicate face", async ({ company, openOffice, saveScreenshot }) => {
  await company.createUser({ face: "collins" });
  const colleague = await company.createUser({ firstName: "Luz", lastName: "Peña de la Fuente", face: "collins" });
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "list-duplicate-face");

  await page.goto(`${PATH}${colleague.id}/`);
  await saveScreenshot(page, "person-duplicate-face");

  await page.locator("#withdraw-consent").click();
  await confirmAction(page);
  await expect(page.locator("#withdraw-consent")).toBeHidden();
  await saveScreenshot(page, "person-consent-withdrawn");
});

test("former employees", async ({ company, openOffice, saveScreenshot }) => {
  const { id } = await company.createUser({ firstName: "Luz", lastName: "Peña de la Fuente" });
  await getData(company.admin.api.POST("/users/{id}/deactivate", { params: { path: { id } } }));
  const worker = await company.createUser();
  await worker.api.DELETE("/me");
  const page = await openOffice(company.admin, `${PATH}?status=deactivated`);
  await saveScreenshot(page, "list-deactivated");

  await page.goto(`${PATH}${worker.id}/`);
  await saveScreenshot(page, "person-deleted");
});
