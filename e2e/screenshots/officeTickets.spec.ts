import { randomUUID } from "node:crypto";

import { createProjectWithShift, getPastDate, sendSignedTicket } from "../support/fieldRecords";
import { openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { followLink } from "../support/officeNavigation";
import { expect, test } from "../support/screenshots";
import { sendItems } from "../support/sync";

const PATH = "/office/tickets/";

test("statuses", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "list");

  for (const status of ["draft", "submitted", "signed", "approved", "rejected"]) {
    await page.goto(`${PATH}?status=${status}`);
    await followLink(page, "tbody a");
    await saveScreenshot(page, `ticket-${status}`);
  }

  await page.goto(`${PATH}?min_age_days=60`);
  await saveScreenshot(page, "list-no-match");
});

test("decisions", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", `${PATH}?status=signed`);
  await followLink(page, "tbody a");
  await openDialog(page, "/reject/");
  await saveScreenshot(page, "rejection");
  await page.keyboard.press("Escape");

  await openDialog(page, "/approve/");
  await saveScreenshot(page, "pricing");

  await page.locator("[name=labor_markup_percent]").fill("150");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "pricing-invalid");
});

test("email", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", `${PATH}?status=approved`);
  await followLink(page, "tbody a");
  await openDialog(page, "/email/");
  await saveScreenshot(page, "email");

  await submitDialog(page);
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "email-sent");
});

test("labor without a rate or clocked time", async ({ company, openOffice, saveScreenshot }) => {
  const { project, worker } = await createProjectWithShift(company);
  await sendSignedTicket(company.admin, project.id, worker, getPastDate(9));
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "list-unpriced");

  await followLink(page, "tbody a");
  await saveScreenshot(page, "ticket-unpriced");

  await openDialog(page, "/approve/");
  await saveScreenshot(page, "pricing-unpriced");
});

test("voided ticket", async ({ company, openOffice, saveScreenshot }) => {
  const ticketId = randomUUID();
  const { id: projectId } = await company.createProject();
  await sendItems(
    company.admin.api,
    { type: "ticket_create", ticketId, projectId, date: getPastDate(2) },
    { type: "ticket_void", ticketId },
  );
  await saveScreenshot(await openOffice(company.admin, `${PATH}${ticketId}/`), "ticket-voided");
});

test("new company", async ({ company, openOffice, saveScreenshot }) => {
  await saveScreenshot(await openOffice(company.admin, PATH), "list-empty");
});
