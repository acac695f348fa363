import { expect, test } from "../support/screenshots";

test("time", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/projects");
  await page.getByRole("button", { name: "Oak Street" }).click();
  await page.getByRole("button", { name: t("projects.schedule.shiftStart") }).click();
  await saveScreenshot(page, "time");

  await page.getByRole("textbox", { name: t("forms.hour") }).fill("13");
  await page.getByRole("button", { name: t("common.done") }).click();
  await saveScreenshot(page, "time-invalid");
});

test("options", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/projects");
  await page.getByRole("button", { name: "Oak Street" }).click();
  await page.getByRole("button", { name: `${t("projects.crew.label")}:` }).click();
  await saveScreenshot(page, "searchable-options");

  await page.getByRole("searchbox").fill("Zeb");
  await expect(page.getByText(t("common.noMatches"))).toBeVisible();
  await saveScreenshot(page, "no-matches");
});

test("date", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("worker", "/hours");
  await page.getByRole("button", { name: t("hours.report.title") }).click();
  await page.getByRole("button", { name: `${t("hours.report.date")}:` }).click();
  await saveScreenshot(page, "date");
});

test("date with a minimum", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/projects");
  await page.getByRole("button", { name: "Oak Street" }).click();
  await page.getByRole("button", { name: t("projects.schedule.addDate") }).click();
  await saveScreenshot(page, "date-from-today");
});
