import { createExport } from "@/dev/server/exports";

import { API_URL } from "../support";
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
