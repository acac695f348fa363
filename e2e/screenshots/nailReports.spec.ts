import type { Page } from "@playwright/test";

import { API_URL, getData } from "../support";
import { rejectSyncItems, sendFailedReport } from "../support/fieldRecords";
import { expect, test } from "../support/screenshots";

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first().click();
}

test("report list", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", "/reports");
  await expect(page.getByText("Level 2, grid C4")).toBeVisible();
  await saveScreenshot(page, "list");

  await clickButton(page, /grid C4/);
  await saveScreenshot(page, "report");
  await page
    .getByRole("button", { name: t("nailReports.issues.resolve") })
    .first()
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, "report-items");
  await clickButton(page, t("common.back"));

  await clickButton(page, /west wall/);
  await page.getByLabel(t("nailReports.fields.notes")).fill("Sheet S3.1");
  await saveScreenshot(page, "editor-end");
  await clickButton(page, t("reports.submit"));
  await saveScreenshot(page, "editor-submission-passed");
  await clickButton(page, t("common.discard.cancel"));
  await clickButton(page, t("common.back"));
  await saveScreenshot(page, "list-unsaved");

  await device.setConnected(false);
  await clickButton(page, t("common.filterByProject"));
  await saveScreenshot(page, "list-projects");
  await page.getByRole("radio", { name: "Oak Street" }).click();
  await saveScreenshot(page, "list-offline");
});

test("report list without data", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/reports");
  const listUrl = `${API_URL}/nail-*`;
  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(listUrl, (route) => release.then(() => route.abort()));
  await clickButton(page, t("common.filterByProject"));
  await page.getByRole("radio", { name: "Cherry Creek" }).click();
  await page.getByRole("radio", { name: t("nailReports.statuses.draft") }).click();
  await saveScreenshot(page, "list-loading");

  releaseRequest();
  await saveScreenshot(page, "list-error");

  await page.route(listUrl, (route) => route.fulfill({ json: { results: [], nextCursor: null } }));
  await clickButton(page, t("common.retry"));
  await saveScreenshot(page, "list-empty");
});

test("more than one page of open issues", async ({ company, openApp, saveScreenshot, t }) => {
  const project = await company.createProject();
  await sendFailedReport(company.admin, project.id, 51);
  const { page } = await openApp(company.admin, "/reports");
  await expect(page.getByText(t("nailReports.issues.moreThanCount", { count: 50 }))).toBeVisible();
  await saveScreenshot(page, "list-many-issues");
});

test("draft", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", "/reports");
  await clickButton(page, /west wall/);
  await saveScreenshot(page, "editor");
  await clickButton(page, t("nailReports.editor.chooseFastener"));
  await saveScreenshot(page, "editor-fasteners");
  await page.getByRole("radio", { name: "10d common" }).click();

  await device.setConnected(false);
  await page.getByLabel(t("nailReports.fields.observedSpacingIn")).fill("14 1/2");
  await page.getByRole("radio", { name: t("nailReports.results.pass"), exact: true }).click();
  await page.getByText(t("nailReports.editor.widerThanSpecified")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "editor-warning");
  await page.getByRole("radio", { name: t("nailReports.results.fail") }).click();
  await clickButton(page, t("reports.submit"));
  await saveScreenshot(page, "editor-photo-required");

  await clickButton(page, t("photos.field.add"));
  await clickButton(page, t("photos.takePhoto"));
  await expect(page.getByText(t("nailReports.errors.photo"))).toHaveCount(0);
  await saveScreenshot(page, "editor-photo");
  await clickButton(page, t("reports.submit"));
  await saveScreenshot(page, "editor-submission");
  await clickButton(page, t("nailReports.editor.submission.confirm"));
  await saveScreenshot(page, "report-pending");
  await clickButton(page, t("common.back"));
  await saveScreenshot(page, "list-pending");

  await rejectSyncItems(page);
  await device.setConnected(true);
  await expect(page.getByText(t("reports.rejected"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "list-rejected");
  await clickButton(page, /west wall/);
  await saveScreenshot(page, "editor-rejected");
});

test("new report", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/reports");
  await clickButton(page, /west wall/);
  await saveScreenshot(page, "report-draft");
  await clickButton(page, t("common.back"));

  await clickButton(page, t("nailReports.list.newReport"));
  await saveScreenshot(page, "editor-new");
  await clickButton(page, t("reports.submit"));
  await saveScreenshot(page, "editor-invalid");
  await page.getByText(t("common.choose"), { exact: true }).click();
  await page.getByRole("radio", { name: "Oak Street" }).click();
  await clickButton(page, t("nailReports.editor.addItem"));
  await saveScreenshot(page, "editor-second-item");
  await page.getByLabel(t("nailReports.fields.location")).fill("Level 3");
  await clickButton(page, t("reports.submit"));
  await page.getByLabel(t("nailReports.fields.specSpacingIn")).fill("200");
  await page.getByText(t("nailReports.errors.spacingFormat")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "editor-spacing-invalid");
  await page.getByText(t("nailReports.errors.itemSpacing")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "editor-item-invalid");
  await clickButton(page, t("nailReports.editor.removal.action"));
  await saveScreenshot(page, "editor-item-removal");
  await clickButton(page, t("common.cancel"));
  await clickButton(page, t("nailReports.editor.deletion.action"));
  await saveScreenshot(page, "editor-deletion");
  await clickButton(page, t("common.delete"));
  await saveScreenshot(page, "list-deleted");
});

test("foreman without a project", async ({ company, language, openApp, saveScreenshot, t }) => {
  const foreman = await company.createUser({ role: "foreman" });
  await getData(foreman.api.PATCH("/me", { body: { language } }));
  const { page, launchAt } = await openApp(foreman, "/reports");
  await clickButton(page, t("nailReports.list.newReport"));
  await saveScreenshot(page, "editor-no-project");

  await launchAt("/nail-issues");
  await expect(page.getByText(t("nailReports.issues.emptyTitles.open"))).toBeVisible();
  await saveScreenshot(page, "issues-empty");
});

test("issues", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("foreman", "/nail-issues");
  await expect(page.getByText("north slope")).toBeVisible();
  await saveScreenshot(page, "issues");

  await clickButton(page, /north slope/);
  await saveScreenshot(page, "issue");
  await clickButton(page, t("nailReports.issues.markResolved"));
  await saveScreenshot(page, "issue-invalid");
  await page.getByLabel(t("nailReports.issues.note")).fill("Added nails at 6 in");
  await clickButton(page, t("photos.field.add"));
  await clickButton(page, t("photos.takePhoto"));
  await expect(page.getByText(t("nailReports.errors.resolutionPhoto"))).toHaveCount(0);
  await saveScreenshot(page, "issue-filled");
  await clickButton(page, t("nailReports.issues.markResolved"));

  await page.getByRole("radio", { name: t("nailReports.issues.filters.resolved") }).click();
  await expect(page.getByText("garage wall")).toBeVisible();
  await saveScreenshot(page, "issues-resolved");
  await expect(page.getByText(t("nailReports.issues.resolved"))).toBeHidden();
  await clickButton(page, /garage wall/);
  await saveScreenshot(page, "issue-resolved");
  await page.getByText("hold-downs").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "issue-resolved-end");
});
