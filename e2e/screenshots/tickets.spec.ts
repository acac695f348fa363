import type { Page } from "@playwright/test";

import { API_URL, getData } from "../support";
import {
  createProjectWithShift,
  getPastDate,
  rejectSyncItems,
  sendDraftTicket,
  sendSignedTicket,
} from "../support/fieldRecords";
import { expect, test } from "../support/screenshots";
import { drawSignature } from "../support/tickets";

const LIST_PATH = "/reports?section=tickets";

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name }).last().click();
}

test("editor", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman", LIST_PATH);
  await expect(page.getByText("Patch slab")).toBeVisible();
  await saveScreenshot(page, "list");

  await pressButton(page, "Patch slab");
  await expect(page.getByText(t("tickets.lines.covered")).first()).toBeVisible();
  await saveScreenshot(page, "editor");
  await page.getByText(t("tickets.signature.notSigned")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "editor-end");
  await pressButton(page, t("tickets.details.actions"));
  await saveScreenshot(page, "editor-menu-saved");
  await pressButton(page, t("tickets.editor.void"));
  await saveScreenshot(page, "editor-voiding");
  await pressButton(page, t("common.cancel"));

  await pressButton(page, "Ana Reyes");
  await saveScreenshot(page, "editor-labor");
  await pressButton(page, t("common.cancel"));

  await pressButton(page, t("tickets.lines.labor.add"));
  await pressButton(page, t("common.add"));
  await saveScreenshot(page, "editor-labor-invalid");
  await pressButton(page, t("common.choose"));
  await saveScreenshot(page, "editor-labor-workers");
  await page.getByRole("radio", { name: "Ana Reyes" }).click();
  await pressButton(page, t("common.cancel"));

  await pressButton(page, t("tickets.lines.material.add"));
  await page.getByRole("radio", { name: "Concrete mix" }).click();
  await page.getByLabel(t("tickets.lines.quantity")).fill("1,250");
  await pressButton(page, t("common.add"));
  await saveScreenshot(page, "editor-material");
  await pressButton(page, t("common.cancel"));

  await pressButton(page, t("tickets.lines.equipment.add"));
  await saveScreenshot(page, "editor-equipment");
  await pressButton(page, t("common.cancel"));

  await pressButton(page, t("tickets.editor.fillLabor"));
  await saveScreenshot(page, "editor-clocked-time");
  await pressButton(page, t("common.done"));
  await pressButton(page, t("tickets.details.actions"));
  await saveScreenshot(page, "editor-menu");
  await pressButton(page, t("tickets.editor.discard"));
  await saveScreenshot(page, "editor-discarding");
  await pressButton(page, t("common.discard.cancel"));
  await pressButton(page, t("common.back"));
  await saveScreenshot(page, "list-unsaved");
});

test("new ticket", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman", LIST_PATH);
  await page.getByRole("radio", { name: t("tickets.statuses.voided") }).click();
  await expect(page.getByText(t("tickets.list.empty.filtered.title"))).toBeVisible();
  await saveScreenshot(page, "list-no-matches");
  await page.getByRole("radio", { name: t("reports.allStatuses") }).click();

  await pressButton(page, t("tickets.new"));
  await saveScreenshot(page, "editor-new");
  await pressButton(page, t("reports.submit"));
  await saveScreenshot(page, "editor-no-lines");

  await pressButton(page, t("common.choose"));
  await page.getByRole("radio", { name: "Oak Street" }).click();
  await page.getByLabel(t("tickets.description")).fill("Written twice");
  await pressButton(page, t("photos.field.add"));
  await pressButton(page, t("photos.takePhoto"));
  await page.getByText(t("reports.projectFixed")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "editor-project-fixed");
  await pressButton(page, t("reports.saveDraft"));
  await pressButton(page, "Written twice");
  await pressButton(page, t("tickets.details.actions"));
  await pressButton(page, t("tickets.editor.void"));
  await pressButton(page, t("tickets.editor.void"));
  await saveScreenshot(page, "list-voided");
  await expect(page.getByText(t("tickets.details.voided"))).toBeHidden();
  await pressButton(page, "Written twice");
  await saveScreenshot(page, "details-voided");
});

test("line limit", async ({ company, openApp, saveScreenshot, t }) => {
  const project = await company.createProject();
  const ticketId = await sendDraftTicket(company.admin, project.id, 200);
  const { page } = await openApp(company.admin, `/tickets/${ticketId}`);
  await pressButton(page, t("tickets.lines.labor.add"));
  await expect(page.getByText(t("tickets.validation.tooManyLines", { maxCount: 200 }))).toBeVisible();
  await saveScreenshot(page, "editor-line-limit");
});

test("offline signature", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", LIST_PATH);
  await pressButton(page, "Move two outlets");
  await saveScreenshot(page, "editor-submitted");
  await device.setConnected(false);

  await pressButton(page, t("tickets.editor.getSignature"));
  await saveScreenshot(page, "signature-review");
  await pressButton(page, t("tickets.signature.continue"));
  await saveScreenshot(page, "signature-no-name");
  await page.getByLabel(t("tickets.signature.name")).fill("Morgan Ellis");
  await pressButton(page, t("tickets.signature.continue"));
  await saveScreenshot(page, "signature-empty");
  await page.getByTestId("signature-pad").click();
  await pressButton(page, t("tickets.signature.confirm"));
  await saveScreenshot(page, "signature-dot");

  await pressButton(page, t("tickets.signature.clear"));
  await drawSignature(page);
  await saveScreenshot(page, "signature-pad");
  await pressButton(page, t("tickets.signature.confirm"));
  await saveScreenshot(page, "signature-offline");
  await pressButton(page, t("common.back"));
  await saveScreenshot(page, "list-offline");
  await pressButton(page, "Move two outlets");
  await pressButton(page, t("tickets.details.actions"));
  await saveScreenshot(page, "details-menu-offline");
});

test("queued changes", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", LIST_PATH);
  await pressButton(page, "Patch slab");
  await device.setConnected(false);
  await pressButton(page, t("reports.submit"));
  await saveScreenshot(page, "list-submitted");
  await expect(page.getByText(t("tickets.editor.submitted"))).toBeHidden();
  await pressButton(page, "Patch slab");
  await saveScreenshot(page, "editor-pending");

  await rejectSyncItems(page);
  await device.setConnected(true);
  await expect(page.getByText(t("tickets.sync.rejected"))).toBeVisible();
  await saveScreenshot(page, "editor-rejected");
});

test("approval", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", LIST_PATH);
  await pressButton(page, "Reframe the opening");
  await saveScreenshot(page, "details-signed");
  await page.getByText(t("tickets.signature.title")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "details-signature");
  await pressButton(page, t("tickets.approval.reject"));
  await saveScreenshot(page, "approval-rejection");
  await pressButton(page, t("common.cancel"));

  await pressButton(page, t("tickets.approval.open"));
  await expect(page.getByRole("button", { name: t("tickets.approval.confirm") })).toBeEnabled();
  await saveScreenshot(page, "approval");
  await page.getByText("(10%)").last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, "approval-end");
  const markupField = page.getByRole("textbox", { name: t("projects.billing.laborMarkupPercent") });
  await markupField.fill("-5");
  await pressButton(page, t("tickets.approval.confirm"));
  await saveScreenshot(page, "approval-invalid");
  await markupField.fill("15");
  await pressButton(page, "Ana Reyes");
  await saveScreenshot(page, "approval-rate-picker");
  await page.getByRole("radio", { name: /^Carpenter/ }).click();
  await pressButton(page, t("tickets.approval.editRateClasses"));
  await saveScreenshot(page, "approval-rate-classes");
  await pressButton(page, "Apprentice carpenter");
  await saveScreenshot(page, "approval-rate-class");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("common.back"));

  await pressButton(page, t("tickets.approval.confirm"));
  await page.getByText(t("tickets.approval.grandTotalScope")).scrollIntoViewIfNeeded();
  await expect(page.getByText(t("tickets.approval.approved"))).toBeHidden();
  await saveScreenshot(page, "details-approved");
  await page.getByText("(10%)").last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, "details-billing");
  await pressButton(page, t("tickets.details.actions"));
  await pressButton(page, t("tickets.email.title"));
  await saveScreenshot(page, "details-email-rates");
  await page.getByLabel(t("tickets.email.address")).fill("morgan.ellis@example.com");
  await pressButton(page, t("tickets.email.send"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await saveScreenshot(page, "details-email-sent");
});

test("approval without rate classes", async ({ company, openApp, saveScreenshot, t }) => {
  const { worker, project } = await createProjectWithShift(company);
  const ticketId = await sendSignedTicket(company.admin, project.id, worker, getPastDate(1));
  const { page, device } = await openApp(company.admin, `/tickets/${ticketId}`);
  await pressButton(page, t("tickets.approval.open"));
  await expect(page.getByText(t("errors.unpriced_rate_class"))).toBeVisible();
  await saveScreenshot(page, "approval-unpriced");

  await pressButton(page, t("tickets.approval.editRateClasses"));
  await saveScreenshot(page, "approval-rate-classes-empty");
  await pressButton(page, t("tickets.rateClasses.add"));
  await saveScreenshot(page, "approval-rate-class-new");
  await page.getByLabel(t("tickets.lines.hourlyRate")).fill("68.505");
  await pressButton(page, t("common.save"));
  await saveScreenshot(page, "approval-rate-class-invalid");

  await getData(company.admin.api.POST("/rate-classes", { body: { name: "Welder", isActive: false } }));
  await page.getByLabel(t("tickets.rateClasses.name")).fill("Carpenter");
  await page.getByLabel(t("tickets.lines.hourlyRate")).fill("68");
  await pressButton(page, t("common.save"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await saveScreenshot(page, "approval-rate-classes-hidden");

  await pressButton(page, t("common.back"));
  await expect(page.getByRole("button", { name: t("tickets.approval.confirm") })).toBeEnabled();
  await device.setConnected(false);
  await page.getByRole("textbox", { name: t("projects.billing.laborMarkupPercent") }).fill("12");
  await expect(page.getByText(t("tickets.approval.totalFailed"))).toBeVisible();
  await saveScreenshot(page, "approval-offline");
});

test("rejected ticket", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman", LIST_PATH);
  await page.getByRole("radio", { name: t("tickets.statuses.rejected") }).click();
  await pressButton(page, "Move lumber");
  await saveScreenshot(page, "details-rejected");
  await pressButton(page, t("tickets.details.actions"));
  await saveScreenshot(page, "details-menu");
  await pressButton(page, t("tickets.email.title"));
  await saveScreenshot(page, "details-email");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("tickets.details.copy"));
  await saveScreenshot(page, "editor-copy");
});

test("PDF sharing", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman", LIST_PATH);
  await pressButton(page, "Reframe the opening");
  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/tickets/*/pdf`, (route) => release.then(() => route.abort()));
  await pressButton(page, t("reports.sharePdf"));
  await saveScreenshot(page, "details-sharing");
  releaseRequest();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "details-sharing-error");
});

test("worker", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openDemoApp("worker", LIST_PATH);
  await expect(page.getByText("Patch slab")).toBeVisible();
  await saveScreenshot(page, "list-worker");
  await pressButton(page, "Patch slab");
  await saveScreenshot(page, "editor-worker");
  await pressButton(page, t("tickets.lines.labor.add"));
  await saveScreenshot(page, "editor-worker-labor");
  await page.getByLabel(t("tickets.lines.hours")).fill("2");
  await pressButton(page, t("common.add"));

  const { page: foremanPage } = await openDemoApp("foreman", LIST_PATH);
  await pressButton(foremanPage, "Patch slab");
  await pressButton(foremanPage, t("reports.submit"));
  await page.getByText(t("tickets.editor.closed")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "editor-closed");
  await pressButton(page, t("tickets.details.actions"));
  await pressButton(page, t("tickets.editor.discard"));
  await pressButton(page, t("common.discard.confirm"));
  await expect(page.getByText(t("tickets.list.empty.worker.title"))).toBeVisible();
  await saveScreenshot(page, "list-worker-empty");

  await launchAt("/tickets/00000000-0000-4000-8000-000000000000");
  await expect(page.getByText(t("common.accessDenied.title"))).toBeVisible();
  await saveScreenshot(page, "details-denied");
});

test("list without data", async ({ company, openApp, saveScreenshot, t }) => {
  const { page } = await openApp(company.admin, LIST_PATH);
  await expect(page.getByText(t("tickets.list.empty.foreman.title"))).toBeVisible();
  await saveScreenshot(page, "list-empty");
  await pressButton(page, t("tickets.new"));
  await saveScreenshot(page, "editor-no-project");
  await pressButton(page, t("common.back"));

  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/tickets?*`, (route) => release.then(() => route.abort()));
  await page.getByRole("radio", { name: t("tickets.statuses.draft") }).click();
  await saveScreenshot(page, "list-loading");
  releaseRequest();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await saveScreenshot(page, "list-error");
});
