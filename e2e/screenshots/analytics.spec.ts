import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createCostCodeHours, createMinuteTotals, createProjectSummary } from "@/dev/server/analytics";

import { expect, test } from "../support/screenshots";

const SUMMARY_URL_PATTERN = /\/projects\/.*\/analytics\?/;
const ROWS_URL_PATTERN = /\/(analytics\/[\w-]+|photos)\?/;
const FIGURE_LABEL_KEYS = {
  overtime: "analytics.overtimeShare",
  late: "analytics.onTimeRate",
  billed: "analytics.billed.title",
  photos: "analytics.photos.title",
} as const;

/** Opens the rows behind each figure, and calls `onLoad` with the figure's key in FIGURE_LABEL_KEYS. */
async function visitFigures(page: Page, t: TFunction, onLoad: (figure: string) => Promise<void>): Promise<void> {
  for (const [figure, labelKey] of Object.entries(FIGURE_LABEL_KEYS)) {
    await page.getByRole("button", { name: t(labelKey) }).click();
    await expect(page.getByLabel(t("common.loading")).filter({ visible: true })).toHaveCount(0);
    await onLoad(figure);
    await page.getByRole("button", { name: t("common.back"), exact: true }).click();
  }
}

test("figures and rows", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/analytics");
  await page.getByRole("button", { name: t("common.filterByProject") }).click();
  await page.getByRole("radio", { name: "Oak Street" }).click();
  await expect(page.getByText(t("analytics.hoursByWeek"))).toBeVisible();
  await saveScreenshot(page, "summary");

  await page.getByRole("button", { name: t("analytics.photos.title") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "summary-tiles");
  await visitFigures(page, t, async (figure) => {
    if (figure === "photos") {
      await expect(page.getByRole("button").locator("img").nth(5)).toBeVisible();
    }
    await saveScreenshot(page, figure);
  });

  await page.getByRole("radio", { name: t("analytics.period", { days: 90 }) }).click();
  await expect(page.getByText(t("analytics.hoursByWeek"))).toBeVisible();
  await saveScreenshot(page, "summary-90-days");
  await page.mouse.wheel(0, 4000);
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

  await page.route(ROWS_URL_PATTERN, (route) => route.fulfill({ json: { results: [], nextCursor: null } }));
  await visitFigures(page, t, (figure) => saveScreenshot(page, `${figure}-empty`));
});

test("without a labor cost", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/more");
  const totals = createMinuteTotals(2400);
  const summary = createProjectSummary({
    totals,
    weeks: [{ startDate: "2026-10-05", endDate: "2026-10-08", ...totals }],
    laborCostCents: null,
    isLaborCostWithheld: true,
    unratedMinutes: 510,
  });
  await page.route(SUMMARY_URL_PATTERN, (route) => route.fulfill({ json: summary }));
  await page.getByRole("button", { name: t("analytics.title") }).click();
  await page.getByText(t("analytics.cost.unratedMessage")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "cost-withheld");
});

test("many cost codes", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/more");
  const summary = createProjectSummary({ totals: createMinuteTotals(2400), costCodes: createCostCodeHours(8) });
  await page.route(SUMMARY_URL_PATTERN, (route) => route.fulfill({ json: summary }));
  await page.getByRole("button", { name: t("analytics.title") }).click();
  await page.getByRole("button", { name: t("analytics.costCodes.showAll") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "cost-codes-collapsed");
});

test("without a project", async ({ company, openApp, saveScreenshot, t }) => {
  const { page } = await openApp(company.admin, "/analytics");
  await expect(page.getByText(t("analytics.noProjects.title"))).toBeVisible();
  await saveScreenshot(page, "no-projects");
});
