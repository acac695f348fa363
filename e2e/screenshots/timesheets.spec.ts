import { randomUUID } from "node:crypto";

import { API_URL, getData } from "../support";
import { createAssignedWorker, getLastWeekShift, getLastWeekStart } from "../support/clock";
import { clickButton, fillTimeField } from "../support/forms";
import { expect, test } from "../support/screenshots";

test("the review list", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/timesheets");
  const pressButton = (name: string) => page.getByRole("button", { name }).first().click();
  await expect(page.getByText(t("hours.flags.short_meal.title"))).toBeVisible();
  await saveScreenshot(page, "review-flagged");

  await pressButton(t("hours.flags.short_meal.title"));
  await expect(page.getByRole("button", { name: t("timesheets.void.action") })).toBeVisible();
  await saveScreenshot(page, "review-entry");
  await pressButton(t("timesheets.void.action"));
  await saveScreenshot(page, "review-void");
  await pressButton(t("common.cancel"));
  await clickButton(page, t("timesheets.approval.action"));
  await expect(page.getByText(t("hours.statuses.approved"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "review-entry-approved");
  await clickButton(page, t("common.edit"));
  await expect(page.getByText(t("timesheets.approval.done", { count: 1 }))).not.toBeInViewport();
  await saveScreenshot(page, "editor-approved");
  await pressButton(t("common.back"));
  await pressButton(t("common.back"));

  await page.getByRole("radio", { name: t("timesheets.review.categories.requests") }).click();
  await expect(page.getByRole("button", { name: t("timesheets.request.action") })).toBeVisible();
  await saveScreenshot(page, "review-requests");
  await pressButton(t("timesheets.request.action"));
  await saveScreenshot(page, "review-answer");
  await pressButton(t("common.cancel"));
  await page.getByRole("radio", { name: t("timesheets.review.categories.rejected") }).click();
  await expect(page.getByText(t("sync.rejections.not_assigned"))).toBeVisible();
  await saveScreenshot(page, "review-rejected");
  await clickButton(page, t("timesheets.rejection.apply.action"));
  await saveScreenshot(page, "review-apply");
  await pressButton(t("common.cancel"));
  await clickButton(page, t("timesheets.rejection.dismiss.action"));
  await saveScreenshot(page, "review-dismiss");
});

test("a project manager's own time", async ({ company, language, openApp, saveScreenshot, t }) => {
  const pm = await company.createProjectManager();
  await getData(pm.api.PATCH("/me", { body: { language } }));
  const project = await company.createProject({ assignedUserIds: [pm.id] });
  await company.createEntry({ userId: pm.id, projectId: project.id, ...getLastWeekShift(1, "15:30") });
  const body = { date: getLastWeekStart(), message: "Monday is missing." };
  await getData(pm.api.POST("/correction-requests", { body }));

  const { page } = await openApp(pm);
  await page.route(`${API_URL}/review-count`, (route) => route.abort());
  await page.getByRole("tab", { name: t("more.title") }).click();
  await page.getByRole("button", { name: t("timesheets.title") }).click();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await saveScreenshot(page, "review-error");

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t("errors.own_time"))).toBeVisible();
  await saveScreenshot(page, "review-own-request");
  await page.getByRole("button", { name: body.message }).click();
  await expect(page.getByRole("button", { name: /AM – / })).toBeVisible();
  await saveScreenshot(page, "week-own");
});

test("people by week", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/timesheets");
  await page.getByRole("radio", { name: t("timesheets.week.title") }).click();
  await page.getByRole("button", { name: t("hours.previousWeek") }).click();
  await expect(page.getByText("Ana Reyes")).toBeVisible();
  await saveScreenshot(page, "week");

  await page.getByRole("button", { name: t("timesheets.approval.weekAction") }).click();
  await expect(page.getByRole("button", { name: t("common.cancel") })).toBeVisible();
  await saveScreenshot(page, "week-approval");
  await page.getByRole("button", { name: t("common.cancel") }).click();

  await page.getByRole("button", { name: "Frank Doyle" }).click();
  await expect(page.getByRole("button", { name: /AM – / }).first()).toBeVisible();
  await saveScreenshot(page, "week-person");
  await clickButton(page, t("timesheets.approval.weekAction"));
  await expect(page.getByRole("button", { name: t("common.cancel") })).toBeVisible();
  await saveScreenshot(page, "week-person-approval");
  await clickButton(page, t("timesheets.approval.action"));
  await expect(page.getByRole("button", { name: t("hours.statuses.approved") }).first()).toBeVisible();
  await saveScreenshot(page, "week-person-approved");

  await clickButton(page, t("hours.nextWeek"));
  await page.getByRole("button", { name: t("hours.statuses.open") }).click();
  await expect(page.getByRole("button", { name: t("timesheets.void.action") })).toBeVisible();
  await saveScreenshot(page, "entry-open");
  await clickButton(page, t("common.edit"));
  await page.getByText(t("timesheets.editor.openHint")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "editor-open");
});

test("a partial approval", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/timesheets");
  const json = { approvedIds: [randomUUID(), randomUUID()], skipped: [] };
  await page.route(`${API_URL}/time-entries/approve`, (route) => route.fulfill({ json }));
  await page.getByRole("radio", { name: t("timesheets.week.title") }).click();
  await clickButton(page, t("hours.previousWeek"));
  await clickButton(page, t("timesheets.approval.weekAction"));
  await clickButton(page, t("timesheets.approval.action"));
  await expect(page.getByRole("alert")).toBeInViewport();
  await saveScreenshot(page, "week-approval-partial");
});

test("the project filter", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/timesheets");
  await page.getByRole("radio", { name: t("timesheets.week.title") }).click();
  await clickButton(page, t("common.filterByProject"));
  await saveScreenshot(page, "week-projects");
  await page.getByRole("radio", { name: "Oak Street" }).click();
  await expect(page.getByText("Ana Reyes")).toBeVisible();
  await saveScreenshot(page, "week-filtered");
  await clickButton(page, t("timesheets.approval.weekAction"));
  await expect(page.getByText(t("timesheets.approval.skippedOpen"))).toBeVisible();
  await saveScreenshot(page, "week-approval-skipped");
});

test("the name search", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/timesheets");
  await page.getByRole("radio", { name: t("timesheets.week.title") }).click();
  await page.getByLabel(t("common.search"), { exact: true }).fill("Zoe");
  await expect(page.getByText(t("timesheets.week.noMatches"))).toBeVisible();
  await saveScreenshot(page, "week-no-matches");
  await page.getByLabel(t("common.search"), { exact: true }).fill("Brandt");
  await expect(page.getByText("Eli Brandt")).toBeVisible();
  await clickButton(page, t("timesheets.approval.weekAction"));
  await expect(page.getByText(t("timesheets.approval.emptyMessage"))).toBeVisible();
  await saveScreenshot(page, "week-approval-empty");
  await clickButton(page, t("common.close"));

  await page.getByRole("button", { name: "Eli Brandt" }).click();
  await clickButton(page, t("hours.previousWeek"));
  await expect(page.getByText(t("hours.empty.title"))).toBeVisible();
  await saveScreenshot(page, "week-person-empty");
});

test("the editor", async ({ company, openApp, saveScreenshot, t }) => {
  const { worker, project } = await createAssignedWorker(company);
  // Daylight saving ends during this shift.
  const entry = await company.createEntry({
    userId: worker.id,
    projectId: project.id,
    inAt: "2025-11-01T22:00:00-06:00",
    outAt: "2025-11-02T06:00:00-07:00",
    breaks: [{ start: "2025-11-02T03:00:00-07:00", end: "2025-11-02T03:30:00-07:00" }],
  });
  const { page, launchAt } = await openApp(company.admin, "/timesheets");
  const saveButton = page.getByRole("button", { name: t("common.save") });
  await expect(page.getByText(t("timesheets.review.emptyTitle"))).toBeVisible();
  await saveScreenshot(page, "review-empty");
  await page.getByRole("button", { name: t("timesheets.editor.addTitle") }).click();
  await saveScreenshot(page, "editor-add");
  await saveButton.click();
  await saveScreenshot(page, "editor-add-invalid");
  await page.getByRole("button", { name: `${t("hours.fields.clock_in")}:` }).click();
  await saveScreenshot(page, "editor-time");

  await launchAt(`/entries/${entry.id}`);
  await page.getByRole("button", { name: t("common.edit") }).click();
  await saveScreenshot(page, "editor");
  await page.getByLabel(t("common.reason")).fill("Sent home early");
  await saveScreenshot(page, "editor-end");
  await fillTimeField(page, t("hours.fields.clock_out"), "1:30 AM", t("common.done"));
  await saveButton.click();
  await saveScreenshot(page, "editor-repeated-time");

  await page.getByRole("button", { name: t("forms.repeatedTime.label", { time: "1:30 AM" }) }).click();
  await page.getByRole("radio", { name: t("forms.repeatedTime.second") }).click();
  await saveButton.click();
  await expect(page.getByText(t("errors.break_outside_entry"))).toBeVisible();
  await saveScreenshot(page, "editor-break-invalid");

  const body = { ...entry, outAt: "2025-11-02T05:00:00-07:00", editReason: "Gate log" };
  await getData(company.admin.api.PUT("/time-entries/{id}", { params: { path: { id: entry.id } }, body }));
  await page.getByRole("button", { name: t("timesheets.editor.removeBreak", { number: 1 }) }).click();
  await saveButton.click();
  await expect(page.getByText(t("errors.changed_concurrently"))).toBeVisible();
  await saveScreenshot(page, "editor-conflict");
});
