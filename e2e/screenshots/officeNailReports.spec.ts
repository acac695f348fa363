import { randomUUID } from "node:crypto";

import { openDialog, submitInvalidDialog } from "../support/office";
import { followLink } from "../support/officeNavigation";
import { test } from "../support/screenshots";
import { sendItems } from "../support/sync";

const PATH = "/office/nail-reports/";

test("reports and issues", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "list");

  for (const status of ["resolved", "open"]) {
    await page.goto(`${PATH}issues/?status=${status}`);
    await saveScreenshot(page, `issues-${status}`);
    await followLink(page, ".row a");
    await saveScreenshot(page, `report-${status}`);
  }

  await openDialog(page, "/resolve/");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "resolution-invalid");
});

test("draft", async ({ company, openOffice, saveScreenshot }) => {
  const reportId = randomUUID();
  const { id: projectId } = await company.createProject();
  await sendItems(company.admin.api, {
    type: "nail_report_save",
    reportId,
    projectId,
    location: "",
    notes: "",
    items: [],
  });
  await saveScreenshot(await openOffice(company.admin, `${PATH}${reportId}/`), "report-draft");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "list-empty");

  await page.goto(`${PATH}?status=draft`);
  await saveScreenshot(page, "list-no-match");

  for (const status of ["resolved", "open"]) {
    await page.goto(`${PATH}issues/?status=${status}`);
    await saveScreenshot(page, `issues-${status}-empty`);
  }
});
