import type { Page } from "@playwright/test";

import { API_URL } from "../support";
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

  await pressButton(page, "Ana Reyes");
  await saveScreenshot(page, "editor-labor");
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
  await pressButton(page, t("tickets.editor.void"));
  await saveScreenshot(page, "editor-voiding");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("common.back"));
  await saveScreenshot(page, "list-unsaved");

  await pressButton(page, t("tickets.new"));
  await saveScreenshot(page, "editor-new");
  await pressButton(page, t("reports.submit"));
  await saveScreenshot(page, "editor-no-lines");

  await pressButton(page, t("common.choose"));
  await page.getByRole("radio", { name: "Oak Street" }).click();
  await page.getByLabel(t("tickets.description")).fill("Written twice");
  await pressButton(page, t("reports.saveDraft"));
  await pressButton(page, "Written twice");
  await pressButton(page, t("tickets.details.actions"));
  await pressButton(page, t("tickets.editor.void"));
  await pressButton(page, t("tickets.editor.void"));
  await saveScreenshot(page, "list-voided");
  await pressButton(page, "Written twice");
  await saveScreenshot(page, "details-voided");
});

test("offline signature", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", LIST_PATH);
  await pressButton(page, "Move two outlets");
  await saveScreenshot(page, "editor-submitted");
  await device.setConnected(false);

  await pressButton(page, t("tickets.editor.getSignature"));
  await saveScreenshot(page, "signature-review");
  await page.getByLabel(t("tickets.signature.name")).fill("Morgan Ellis");
  await pressButton(page, t("tickets.signature.continue"));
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
  await pressButton(page, t("tickets.approval.editRateClasses"));
  await saveScreenshot(page, "approval-rate-classes");
  await pressButton(page, "Apprentice carpenter");
  await saveScreenshot(page, "approval-rate-class");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("common.back"));

  await pressButton(page, t("tickets.approval.confirm"));
  await page.getByText(t("tickets.approval.grandTotalScope")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "details-approved");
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
});

test("worker", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openDemoApp("worker", LIST_PATH);
  await pressButton(page, "Patch slab");
  await saveScreenshot(page, "editor-worker");

  await launchAt("/tickets/00000000-0000-4000-8000-000000000000");
  await expect(page.getByText(t("common.accessDenied.title"))).toBeVisible();
  await saveScreenshot(page, "details-denied");
});

test("list without data", async ({ company, openApp, saveScreenshot, t }) => {
  const { page } = await openApp(company.admin, LIST_PATH);
  await expect(page.getByText(t("tickets.list.empty.foreman.title"))).toBeVisible();
  await saveScreenshot(page, "list-empty");

  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/tickets?*`, (route) => release.then(() => route.abort()));
  await page.getByRole("radio", { name: t("tickets.statuses.draft") }).click();
  await saveScreenshot(page, "list-loading");
  releaseRequest();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await saveScreenshot(page, "list-error");
});
