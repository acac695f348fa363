import type { Page } from "@playwright/test";

import { expect, expectAccessiblePage, pickPerson, test, type TestCompany } from "./support";
import { createAssignedWorker, getLastWeekShift, getLastWeekStart } from "./support/clock";

const LAST_WEEK_PATH = `/office/timesheets/?week=${getLastWeekStart()}`;

/** Gives Ana Reyes 8 hours on last week's Monday. */
async function createShift(company: TestCompany) {
  const { worker, project } = await createAssignedWorker(company);
  return company.createEntry({ userId: worker.id, projectId: project.id, ...getLastWeekShift(0, "15:30") });
}

async function enterClockOut(page: Page, time: string) {
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByLabel("Clock-out").fill(time);
  await page.getByLabel("Reason").fill("Stayed late");
}

test("a manager adds a shift with a meal", async ({ company, openOffice }) => {
  const { worker } = await createAssignedWorker(company);
  const page = await openOffice(company.admin, LAST_WEEK_PATH);
  const dialog = page.getByRole("dialog");

  await page.getByRole("button", { name: "Add time" }).press("Enter");
  await expect(dialog.getByRole("combobox", { name: "Person" })).toBeFocused();
  await page.keyboard.type("rey");
  await expect(dialog.getByRole("option", { name: worker.name, selected: true })).toBeVisible();
  await expectAccessiblePage(page);
  await page.keyboard.press("Enter");
  await dialog.getByLabel("Project").selectOption("Oak Street");
  await dialog.getByLabel("Clock-in").fill("07:00");
  await dialog.getByLabel("Clock-out").fill("16:00");
  await dialog.getByRole("button", { name: "Add break" }).press("Enter");
  await dialog.getByLabel("Break start").fill("12:00");
  await dialog.getByLabel("Break end").fill("12:30");
  await page.keyboard.press("Enter");
  await expect(dialog.getByLabel("Reason")).toBeFocused();
  await page.keyboard.type("Phone was dead");
  await dialog.getByRole("button", { name: "Save" }).press("Enter");

  await expect(page.getByRole("status")).toHaveText("Added 8 h 30 m for Ana Reyes");
  await expect(page.getByRole("row", { name: worker.name })).toContainText("8.50");
});

test("the editor asks which of two repeated times is meant", async ({ company, openOffice }) => {
  const { worker } = await createAssignedWorker(company);
  const page = await openOffice(company.admin, LAST_WEEK_PATH);
  const dialog = page.getByRole("dialog");

  await page.getByRole("button", { name: "Add time" }).click();
  await pickPerson(dialog.getByRole("combobox", { name: "Person" }), worker.name);
  await dialog.getByLabel("Project").selectOption("Oak Street");
  await dialog.getByLabel("Date", { exact: true }).fill("2023-11-05");
  await dialog.getByLabel("Clock-in").fill("01:30");
  await dialog.getByLabel("Clock-out").fill("05:30");
  await dialog.getByLabel("Reason").fill("Night pour");
  await dialog.getByRole("button", { name: "Save" }).click();
  await dialog.getByLabel("The first time (MDT)").check();
  await dialog.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("status")).toHaveText("Added 5 h 00 m for Ana Reyes");
});

test("a manager finds a person and approves the selection", async ({ company, openOffice }) => {
  await createShift(company);
  const page = await openOffice(company.admin, LAST_WEEK_PATH);
  await expectAccessiblePage(page);

  await page.getByRole("searchbox").fill("reyes");
  await expect(page.getByRole("row", { name: "Jo Marsh" })).toBeHidden();
  await page.getByLabel("Select everyone on this page").press("Space");
  await page.getByRole("button", { name: "Approve 1 selected" }).press("Enter");

  await expect(page.getByRole("row", { name: "Ana Reyes" })).toContainText("Approved");
  await expect(page.getByRole("searchbox")).toHaveValue("reyes");
});

test("the status filter carries over to another week", async ({ company, openOffice }) => {
  await createShift(company);
  const page = await openOffice(company.admin, "/office/timesheets/");
  await page.getByRole("radio", { name: "Ready" }).check();
  await expect(page.getByText("No timesheets match")).toBeVisible();

  await page.getByRole("link", { name: "Previous week" }).click();

  await expect(page.getByRole("rowheader")).toHaveText([/Ana Reyes/, "Total"]);
});

test("removing a break from an entry pays its minutes", async ({ company, openOffice }) => {
  const entry = await createShift(company);
  const page = await openOffice(company.admin, `/office/timesheets/entries/${entry.id}/`);

  await enterClockOut(page, "15:30");
  await page.getByRole("button", { name: "Remove break" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("8 h 30 m (was 8 h 00 m)")).toBeVisible();
  await expectAccessiblePage(page);
});

test("the second of two concurrent edits shows the first before it saves", async ({ company, openOffice }) => {
  const path = `/office/timesheets/entries/${(await createShift(company)).id}/`;
  const firstPage = await openOffice(company.admin, path);
  const secondPage = await openOffice(company.admin, path);
  await enterClockOut(firstPage, "16:30");
  await enterClockOut(secondPage, "17:30");
  await firstPage.getByRole("button", { name: "Save" }).click();
  await expect(firstPage.getByRole("status")).toHaveText("Saved 9 h 00 m for Ana Reyes");

  await secondPage.getByRole("button", { name: "Save" }).click();
  await expect(secondPage.getByRole("alert")).toContainText("4:30 PM");
  await secondPage.getByRole("button", { name: "Save" }).click();

  await expect(secondPage.getByText("10 h 00 m (was 9 h 00 m)")).toBeVisible();
});

test("a voided entry leaves the time card's total", async ({ company, openOffice }) => {
  await createShift(company);
  const page = await openOffice(company.admin, LAST_WEEK_PATH);
  const totalRow = page.getByRole("row", { name: "Week total" });
  await page.getByRole("link", { name: "Ana Reyes" }).click();
  await expect(totalRow).toContainText("8.00");

  await page.getByRole("link", { name: "7:00 AM" }).click();
  await page.getByRole("button", { name: "Void" }).click();
  await page.getByLabel("Reason").fill("Entered twice");
  await page.getByRole("button", { name: "Void entry" }).click();
  await expect(page.getByText("Voided by Jo Marsh")).toBeVisible();
  await page.getByRole("link", { name: "Time card" }).click();

  await expect(totalRow).not.toContainText("8.00");
});

test("a printed time card has signature lines and no navigation", async ({ company, openOffice }) => {
  const { userId } = await createShift(company);
  const page = await openOffice(company.admin, `/office/timesheets/people/${userId}/?week=${getLastWeekStart()}`);
  await expectAccessiblePage(page);

  await page.emulateMedia({ media: "print" });

  await expect(page.getByText("Worker’s signature and date")).toBeVisible();
  await expect(page.getByRole("navigation", { name: "Main" })).toBeHidden();
});
