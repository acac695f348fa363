import type { Page } from "@playwright/test";

import { createUniqueEmail, expect, getData, readMail, test } from "./support";
import { signInByEmail } from "./support/signIn";

async function confirmAction(page: Page, name: string) {
  await page.getByRole("button", { name }).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

test("acceptance 1: a new account creates Test Build Co, is its admin and is prompted to create a project", async ({
  openApp,
}) => {
  const { page } = await openApp(null);
  await signInByEmail(page, createUniqueEmail());

  await page.getByLabel("Company name").fill("Test Build Co");
  await page.getByLabel("First name").fill("Jo");
  await page.getByLabel("Last name").fill("Marsh");
  await page.getByRole("button", { name: "Create company" }).click();

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText("Admin · Test Build Co")).toBeVisible();
  await page.getByRole("button", { name: "Projects" }).click();
  await expect(page.getByRole("heading", { name: "No projects yet" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Create project" })).toBeVisible();
});

test("an invited foreman gets a mail and joins the company by signing in", async ({ company, openApp }) => {
  const email = createUniqueEmail();
  const project = await company.createProject();
  await company.createProject({ name: "Elm Clinic" });
  const { page: adminPage } = await openApp(company.admin, "/people");
  await adminPage.getByRole("button", { name: "Invite person" }).click();
  await adminPage.getByLabel("First name").fill("Luis");
  await adminPage.getByLabel("Last name").fill("Ortega");
  await adminPage.getByLabel("Email").fill(email);
  await adminPage.getByRole("button", { name: "Role" }).click();
  await adminPage.getByRole("radio", { name: "Foreman" }).click();
  await adminPage.getByRole("button", { name: "Projects" }).click();
  await adminPage.getByRole("checkbox", { name: "Oak Street" }).click();
  await adminPage.getByRole("button", { name: "Done" }).click();
  await adminPage.getByRole("button", { name: "Send invite" }).click();

  const invitation = await readMail(email, /Install the Hourbeam app/);
  const { page } = await openApp(null);
  await signInByEmail(page, email);

  expect(invitation.subject).toBe("Test Build Co invited you to Hourbeam");
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText("Foreman · Test Build Co")).toBeVisible();
  const crew = await getData(company.admin.api.GET("/users", { params: { query: { projectId: project.id } } }));
  expect(crew.results.map(({ name }) => name)).toContain("Luis Ortega");
});

test("a worker with no email signs in with the code that the admin creates", async ({ company, openApp }) => {
  const body = { firstName: "Luis", lastName: "Ortega", role: "worker" } as const;
  const worker = await getData(company.admin.api.POST("/users", { body }));
  const { page: adminPage } = await openApp(company.admin, `/people/${worker.id}`);
  await adminPage.getByRole("button", { name: "Get an office code" }).click();
  await adminPage.getByRole("button", { name: "Create code" }).click();
  const code = await adminPage.getByText(/^\w{5}-\w{5}$/).innerText();

  const { page } = await openApp(null);
  await page.getByRole("button", { name: "I have a code from my office" }).click();
  await page.getByRole("textbox", { name: "10-character code" }).fill(code);

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText("Worker · Test Build Co")).toBeVisible();
});

test("revoking access signs the worker's open app out", async ({ company, openApp }) => {
  const worker = await company.createUser();
  const { page } = await openApp(worker, "/more");
  const { page: adminPage } = await openApp(company.admin, `/people/${worker.id}`);

  await confirmAction(adminPage, "Revoke access");

  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
});

test("a deactivated worker's open app says so", async ({ company, openApp }) => {
  const worker = await company.createUser();
  const { page } = await openApp(worker, "/more");
  const { page: adminPage } = await openApp(company.admin, `/people/${worker.id}`);

  await confirmAction(adminPage, "Deactivate");

  await expect(page.getByText("The hours you worked stay on record")).toBeVisible();
});

test("California rules scheduled for next week leave this week's rules in effect", async ({ company, openApp }) => {
  const { page } = await openApp(company.admin, "/company/overtime");
  await page.getByRole("button", { name: "Change rules" }).click();
  await page.getByRole("radio", { name: "California" }).click();
  await page.getByRole("button", { name: "First week" }).click();
  await page.getByRole("radio", { name: "Next week" }).click();

  await page.getByRole("button", { name: "Save rules" }).click();

  await expect(page.getByText("Scheduled", { exact: true })).toBeVisible();
  expect(await getData(company.admin.api.GET("/company"))).toMatchObject({
    dailyOTHours: null,
    overtimeRules: [{ dailyOTHours: null }, { dailyOTHours: 8, dailyDoubleTimeHours: 12, seventhDayRule: true }],
  });
});
