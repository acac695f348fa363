import { getData } from "../support";
import { getLastWeekShift } from "../support/clock";
import { executeSql } from "../support/database";
import { expect, showPreviousWeek, test } from "../support/screenshots";

const PATH = "/office/timesheets/";
const PAGE_SIZE = 50;

test("grid", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "current-week");

  await page.locator("[name=project]").selectOption({ index: 1 });
  await page.waitForURL(/project=\w/);
  await saveScreenshot(page, "project");

  await page.getByRole("searchbox").fill("Zacarías");
  await expect(page.locator(".empty-state")).toBeVisible();
  await saveScreenshot(page, "no-match");

  await page.goto(PATH);
  await showPreviousWeek(page);
  await page.locator("#select-all").check();
  await page.locator("[name=entry_ids]").first().uncheck();
  await saveScreenshot(page, "selected");

  await page.locator("#approve-selected").click();
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "approved");

  await page.emulateMedia({ media: "print" });
  await saveScreenshot(page, "print");
});

test("time card", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await page.getByRole("link", { name: "Tom Novak" }).click();
  await saveScreenshot(page, "time-card");

  await page.goto(PATH);
  await showPreviousWeek(page);
  await page.getByRole("link", { name: "Eli Brandt" }).click();
  await saveScreenshot(page, "time-card-empty");

  await page.goBack();
  await page.getByRole("link", { name: "Marcus Bell" }).click();
  await saveScreenshot(page, "time-card-signed-off");

  await page.emulateMedia({ media: "print" });
  await saveScreenshot(page, "time-card-print");
});

test("double time", async ({ openDemoOffice, saveScreenshot }) => {
  executeSql("UPDATE accounts_overtimerule SET daily_ot_hours = 8, daily_double_time_hours = 9");
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "double-time");

  await showPreviousWeek(page);
  await page.getByRole("link", { name: "Marcus Bell" }).click();
  await saveScreenshot(page, "time-card-double-time");
});

test("more people than one page holds", async ({ company, openOffice, saveScreenshot }) => {
  const page = await openOffice(company.admin, PATH);
  await saveScreenshot(page, "empty");

  const project = await company.createProject();
  for (let index = 0; index <= PAGE_SIZE; index++) {
    const body = { firstName: "Ana", lastName: `Reyes ${index + 10}`, role: "worker" } as const;
    const { id } = await getData(company.admin.api.POST("/users", { body }));
    await company.createEntry({ userId: id, projectId: project.id, ...getLastWeekShift(index % 5, "15:30") });
  }
  await showPreviousWeek(page);
  await page.locator("[rel=next]").click();
  await saveScreenshot(page, "last-page");

  await page.locator("[hx-post*='/approve-all/']").click();
  await saveScreenshot(page, "approve-all-confirmation");
});
