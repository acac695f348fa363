import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import {
  createFixNearSite,
  createUniqueEmail,
  expect,
  expectAccessiblePage,
  getData,
  readMail,
  test,
  type TestUser,
} from "./support";
import { createAssignedWorker, getLastWeekInstant, getLastWeekStart } from "./support/clock";
import { createApprovedDay, exportLastWeek } from "./support/exports";
import { sendItems } from "./support/sync";

/** Uploads the queued punches of a 483-minute day in last week. */
async function uploadPunches({ api }: TestUser, projectId: string, dayIndex: number): Promise<void> {
  const entryId = randomUUID();
  const evidence = { faceScore: 0.9, ...createFixNearSite({ distanceM: 80 }) };
  const createPunch = (time: string) => ({ entryId, deviceCreatedAt: getLastWeekInstant(dayIndex, time) });
  await sendItems(
    api,
    { ...createPunch("06:58:40"), type: "clock_in", projectId, ...evidence },
    { ...createPunch("12:00:10"), type: "break_start", breakType: "meal" },
    { ...createPunch("12:30:50"), type: "break_end" },
    { ...createPunch("15:31:05"), type: "clock_out", ...evidence },
  );
}

async function downloadLines(page: Page): Promise<string[]> {
  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: /^Download/ }).click();
  return (await readFile(await (await download).path(), "utf8")).trim().split("\r\n");
}

test("punches become a downloaded payroll file once they are approved", async ({ company, openOffice }) => {
  const { worker, project } = await createAssignedWorker(company);
  for (const dayIndex of [0, 1, 2, 3, 4]) {
    await uploadPunches(worker, project.id, dayIndex);
  }
  const page = await openOffice(company.admin, "/office/payroll/");
  await expect(page.getByRole("list", { name: "Held back" })).toContainText(/Ana Reyes.*5 entries not approved/s);
  await expectAccessiblePage(page);

  await page.getByRole("link", { name: "Open Timesheets" }).click();
  await page.getByRole("checkbox", { name: "Select Ana Reyes" }).check();
  await page.getByRole("button", { name: "Approve 1 selected" }).click();
  await expect(page.getByRole("row", { name: /Ana Reyes/ })).toContainText("Approved");
  await page.getByRole("link", { name: "Payroll" }).click();
  await expect(page.getByRole("row", { name: /Ana Reyes/ })).toContainText(/40\.00\s*0\.25/);
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Export payroll" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Export payroll" }).click();

  const [, ...rows] = await downloadLines(page);
  expect(rows).toEqual([`,Reyes,Ana,${getLastWeekStart()},Hours,40.00,0.25,0.00`]);
  await expectAccessiblePage(page);
});

test("an email destination is set up and tested by keyboard, and receives the file", async ({
  company,
  openOffice,
}) => {
  await createApprovedDay(company);
  const address = createUniqueEmail();
  const page = await openOffice(company.admin, "/office/integrations/");
  const card = page.getByRole("region", { name: "Project management" });

  await card.getByRole("button", { name: "Set up" }).press("Enter");
  await expect(page.getByLabel("Format")).toBeFocused();
  for (const key of ["Tab", "ArrowRight", "Tab"]) {
    await page.keyboard.press(key);
  }
  await page.keyboard.type(`${address}\n`);
  await card.getByRole("button", { name: "Send a test" }).press("Enter");
  expect((await readMail(address, /only a test/)).attachments).toEqual([]);
  await page.getByRole("button", { name: "Done" }).press("Enter");
  await card.getByRole("button", { name: "Export job cost" }).press("Enter");
  await page.getByRole("button", { name: "Export", exact: true }).press("Enter");

  const { attachments } = await readMail(address, /SHA-256/);
  expect(Buffer.from(attachments[0]!.content as ArrayBuffer).toString()).toContain("Reyes,Ana,8.00,0.00,0.00,8.00");
  await expect(page.getByRole("row", { name: /Project management/ })).toContainText("Sent");
});

test("a missing employee number fails ADP on the web and in the app, until it is fixed and retried", async ({
  company,
  openOffice,
  openApp,
}) => {
  const worker = await createApprovedDay(company);
  const office = await openOffice(company.admin, "/office/integrations/");
  await office.getByRole("region", { name: "Payroll" }).getByRole("button", { name: "Set up" }).click();
  await office.getByLabel("Format").selectOption("ADP Workforce Now");
  await office.getByLabel("Company code").fill("XYZ");
  await expectAccessiblePage(office);
  await office.getByRole("button", { name: "Save" }).click();
  await expect(office.getByRole("status")).toContainText("Integration saved");

  await exportLastWeek(company.admin.api, "payroll");

  const { page: phone } = await openApp(company.admin, "/more");
  await phone.getByRole("button", { name: /Integrations.*1 failed/ }).click();
  await expect(phone.getByText("Add an employee number for Ana Reyes.")).toBeVisible();
  await expect(office.getByText("Add an employee number for Ana Reyes.")).toBeVisible();
  await expectAccessiblePage(office);

  await getData(
    company.admin.api.PATCH("/users/{id}", { params: { path: { id: worker.id } }, body: { employeeNumber: "123" } }),
  );
  await office.getByRole("button", { name: "Retry" }).click();

  await expect(phone.getByText("Ready to download")).toBeVisible();
  expect((await downloadLines(office))[1]).toMatch(/^XYZ,\d{6},000123,8\.00,,,$/);
});
