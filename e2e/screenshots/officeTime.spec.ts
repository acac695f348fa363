import { createAssignedWorker, getLastWeekShift } from "../support/clock";
import { submitInvalidDialog } from "../support/office";
import { expect, showPreviousWeek, test } from "../support/screenshots";

const PATHS = {
  today: "/office/",
  "near-overtime": "/office/near-overtime/",
  review: "/office/review/",
  rejections: "/office/review/rejections/",
  requests: "/office/review/requests/",
  timesheets: "/office/timesheets/",
  alerts: "/office/alerts/",
  rules: "/office/alerts/rules/",
};

test("pages with data", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin");
  await page.locator(".attendance-list a").first().click();
  await saveScreenshot(page, "on-site");
  for (const [name, path] of Object.entries(PATHS)) {
    await page.goto(path);
    await expect(page.locator(".htmx-request")).toHaveCount(0);
    await saveScreenshot(page, name);
  }

  await page.locator('[hx-get$="/override/"]').first().click();
  await submitInvalidDialog(page);
  await page.locator("#id_recipients").click();
  await saveScreenshot(page, "rule-errors");
});

test("pages of a new company", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin);
  for (const [name, path] of Object.entries({ ...PATHS, "not-found": "/office/missing/" })) {
    await page.goto(path);
    await saveScreenshot(page, `${name}-empty`);
  }
});

test("time card and entry", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATHS.timesheets);
  await showPreviousWeek(page);
  await page.locator("#select-all").check();
  await saveScreenshot(page, "timesheets-selected");

  await page.locator("tbody a").first().click();
  await saveScreenshot(page, "time-card");
  await page.emulateMedia({ media: "print" });
  await saveScreenshot(page, "time-card-print");
  await page.emulateMedia({ media: "screen" });

  await page.locator("tbody a").first().click();
  await page.locator('[hx-get$="/edit/"]').click();
  await page.locator("#id_edit_reason").fill("Stayed to unload the truss delivery");
  await page.locator("#id_out_time").fill("04:30");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "editor-errors");

  await page.locator("#id_out_time").fill("16:30");
  await page.keyboard.press("Enter");
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "entry");

  await page.context().setOffline(true);
  await page.locator('[hx-get$="/void/"]').click();
  await saveScreenshot(page, "entry-offline");
});

test("concurrent edit", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATHS.review);
  const otherPage = await openDemoOffice("admin", PATHS.review);
  await page.locator('[hx-get$="/edit/"]').last().click();
  await page.locator("#id_edit_reason").fill("Left to pick up fasteners");
  await otherPage.locator('[hx-post*="/approve/"]').last().click();
  await expect(otherPage.locator(".toast")).toBeVisible();

  await page.locator("#id_in_time").press("Enter");
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "editor-conflict");
});

test("repeated time", async ({ company, openOffice, saveScreenshot }) => {
  const { worker, project } = await createAssignedWorker(company);
  const entry = await company.createEntry({
    userId: worker.id,
    projectId: project.id,
    ...getLastWeekShift(0, "15:30"),
  });
  const page = await openOffice(company.admin, `${PATHS.timesheets}entries/${entry.id}/`);
  await page.locator('[hx-get$="/edit/"]').click();
  await page.locator("#id_edit_reason").fill("Worked the night pour");
  await page.locator("#id_in_date").fill("2023-11-05");
  await page.locator("#id_in_time").fill("01:30");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "editor-repeated-time");
});

test("error pages", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/payroll/");
  await saveScreenshot(page, "access-denied");

  await page.goto("/delete-account");
  await page.context().clearCookies();
  await page.getByRole("button").click();
  await saveScreenshot(page, "csrf-failure");
});

test("sign-in", async ({ openOffice, saveScreenshot }) => {
  const page = await openOffice(null);
  await page.locator("[name=email]").fill("jo@ridgeline.example");
  await saveScreenshot(page, "sign-in");

  await page.keyboard.press("Enter");
  await page.locator("[name=code]").fill("12345");
  await page.keyboard.press("Enter");
  await expect(page.locator(".field-error")).toBeVisible();
  await saveScreenshot(page, "sign-in-error");
});
