import { createExport } from "@/dev/server/exports";

import { API_URL, getData } from "../support";
import { expect, test } from "../support/screenshots";

test("status list", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("admin", "/more");
  const menuRow = page.getByRole("button", { name: t("integrations.failedCount", { count: 1 }) });
  await menuRow.scrollIntoViewIfNeeded();
  await saveScreenshot(page, "menu");

  await menuRow.click();
  await expect(page.getByText(t("integrations.targets.accounting"))).toBeAttached();
  await saveScreenshot(page, "list");

  await device.setConnected(false);
  await page.getByRole("button", { name: t("integrations.targets.pm") }).click();
  await saveScreenshot(page, "retry-offline");
});

test("queued and incomplete exports", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/more");
  const results = [
    createExport({ target: "accounting", format: "quickbooks_online" }),
    createExport({ format: "adp", status: "sent", heldWorkerCount: 2, manualAdjustmentCount: 1 }),
  ];
  await page.route(`${API_URL}/exports`, (route) => route.fulfill({ json: { results, nextCursor: null } }));
  await page.getByRole("button", { name: t("integrations.title") }).click();
  await expect(page.getByText(t("integrations.statuses.queued"))).toBeVisible();
  await saveScreenshot(page, "list-incomplete");
});

test("a download-only export and a scheduled retry", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, api } = await openDemoApp("admin", "/more");
  const failedExports = await getData(api.GET("/exports", { params: { query: { status: "failed" } } }));
  const results = [
    createExport({ status: "sent", isDownloadOnly: true }),
    createExport({ ...failedExports.results[0], nextRetryAt: new Date().toISOString() }),
  ];
  await page.route(`${API_URL}/exports`, (route) => route.fulfill({ json: { results, nextCursor: null } }));
  await page.getByRole("button", { name: t("integrations.title") }).click();
  await expect(page.getByText(t("integrations.statuses.downloadOnly"))).toBeVisible();
  await saveScreenshot(page, "list-download-only");
  await page.getByText(t("integrations.nextRetry", { time: "" })).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "list-next-retry");
});

test("status list without data", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/more");
  await page.route(`${API_URL}/exports`, (route) => route.abort());
  await page.getByRole("button", { name: t("integrations.title") }).click();
  const retryButton = page.getByRole("button", { name: t("common.retry") });
  await expect(retryButton).toBeVisible();
  await saveScreenshot(page, "error");

  await page.route(`${API_URL}/exports`, (route) => route.fulfill({ json: { results: [], nextCursor: null } }));
  await retryButton.click();
  await expect(page.getByText(t("integrations.empty.title"))).toBeVisible();
  await saveScreenshot(page, "empty");
});
