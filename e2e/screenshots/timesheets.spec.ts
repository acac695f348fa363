import { getData } from "../support";
import { createAssignedWorker } from "../support/clock";
import { fillTimeField } from "../support/forms";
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
  await pressButton(t("common.back"));

  await page.getByRole("radio", { name: t("timesheets.review.categories.requests") }).click();
  await expect(page.getByRole("button", { name: t("timesheets.request.action") })).toBeVisible();
  await saveScreenshot(page, "review-requests");
  await page.getByRole("radio", { name: t("timesheets.review.categories.rejected") }).click();
  await expect(page.getByText(t("sync.rejections.not_assigned"))).toBeVisible();
  await saveScreenshot(page, "review-rejected");
  await pressButton(t("timesheets.rejection.apply.action"));
  await saveScreenshot(page, "review-apply");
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
  await saveButton.click();
  await saveScreenshot(page, "editor-add-invalid");
  await page.getByRole("button", { name: `${t("hours.fields.clock_in")}:` }).click();
  await saveScreenshot(page, "editor-time");

  await launchAt(`/entries/${entry.id}`);
  await page.getByRole("button", { name: t("common.edit") }).click();
  await saveScreenshot(page, "editor");
  await page.getByLabel(t("common.reason")).fill("Sent home early");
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
