import { createProjectSummary } from "@/dev/server/analytics";

import { expect, test } from "../support/screenshots";

const SUMMARY_URL_PATTERN = /\/projects\/.*\/analytics\?/;

test("figures and rows", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/analytics");
  await page.getByRole("button", { name: t("common.filterByProject") }).click();
  await page.getByRole("radio", { name: "Oak Street" }).click();
  await expect(page.getByText(t("analytics.hoursByWeek"))).toBeVisible();
  await saveScreenshot(page, "summary");

  const figureNames = {
    overtime: t("analytics.overtimeShare"),
    late: t("analytics.onTimeRate"),
    billed: t("analytics.billed.title"),
    photos: t("analytics.photos.title"),
  };
  for (const [screenshotName, name] of Object.entries(figureNames)) {
    await page.getByRole("button", { name }).click();
    await expect(page.getByLabel(t("common.loading")).filter({ visible: true })).toHaveCount(0);
    await saveScreenshot(page, screenshotName);
    await page.getByRole("button", { name: t("common.back"), exact: true }).click();
  }

  await page.getByRole("radio", { name: t("analytics.period", { days: 90 }) }).click();
  await expect(page.getByText(t("analytics.hoursByWeek"))).toBeVisible();
  await saveScreenshot(page, "summary-90-days");
  await page.mouse.wheel(0, 2000);
  await saveScreenshot(page, "summary-end");
});

test("without data", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/more");
  await page.route(SUMMARY_URL_PATTERN, (route) => route.abort());
  await page.getByRole("button", { name: t("analytics.title") }).click();
  const retryButton = page.getByRole("button", { name: t("common.retry") });
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, "error");

  await page.route(SUMMARY_URL_PATTERN, (route) => route.fulfill({ json: createProjectSummary() }));
  await retryButton.click();
  await expect(page.getByText(t("analytics.noHours"))).toBeVisible();
  await saveScreenshot(page, "empty");
});
