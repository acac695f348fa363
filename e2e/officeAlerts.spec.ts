import { expect, expectAccessiblePage, pickPerson, test } from "./support";
import { sendOffSiteAttempt } from "./support/alerts";
import { createAssignedWorker } from "./support/clock";

test("a new alert appears in the open feed and can be marked as read", async ({ company, openOffice }) => {
  const { worker, project } = await createAssignedWorker(company);
  const page = await openOffice(company.admin, "/office/alerts/");
  await expect(page.getByText("No alerts yet")).toBeVisible();

  await sendOffSiteAttempt(worker.api, project.id);
  await expect(page.getByText("Ana Reyes tried to clock in 400 m from Oak Street.")).toBeVisible();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Mark all as read" }).press("Enter");

  await expect(page.getByText("0 unread alerts")).toBeVisible();
});

test("the person filter narrows the feed until it is removed", async ({ company, openOffice }) => {
  const { worker, project } = await createAssignedWorker(company);
  await sendOffSiteAttempt(worker.api, project.id);
  const page = await openOffice(company.admin, "/office/alerts/");

  await pickPerson(page.getByRole("combobox", { name: "Person" }), "Jo Marsh");
  await expect(page.getByText("No alerts match")).toBeVisible();

  await page.getByRole("button", { name: "Remove Jo Marsh" }).click();
  await expect(page.getByText("Ana Reyes tried to clock in")).toBeVisible();
});

test("a manager adds and deletes a project's rule", async ({ company, openOffice }) => {
  await company.createProject();
  const page = await openOffice(company.admin, "/office/alerts/rules/");
  const dialog = page.getByRole("dialog");
  const row = page.getByRole("listitem").filter({ hasText: "Oak Street" });

  await page.getByRole("region", { name: "Late clock-in" }).getByRole("button", { name: "Project rule" }).click();
  await dialog.getByLabel("Project").selectOption("Oak Street");
  await dialog.getByLabel("Minutes to wait").fill("15");
  await pickPerson(dialog.getByLabel("Send to"), "Jo Marsh");
  await expectAccessiblePage(page);
  await dialog.getByRole("button", { name: "Save rule" }).click();
  await expect(row).toContainText("15 min after the grace period · Jo Marsh");
  await expectAccessiblePage(page);

  await row.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(row).toBeHidden();
});
