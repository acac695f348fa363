import type { Page } from "@playwright/test";

import { API_URL } from "../support";
import { sendOffSiteAttempt } from "../support/alerts";
import { getData } from "../support/api";
import { expect, test } from "../support/screenshots";

/** The feed is virtualized, so a row exists only after it has been scrolled near the viewport. */
async function openAlert(page: Page, name: string): Promise<void> {
  const row = page.getByRole("button", { name }).first();
  await page.mouse.move(160, 320);
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });
  await row.click();
}

test("feed", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("pm", "/alerts");
  await expect(page.getByLabel(t("alerts.unread")).first()).toBeVisible();
  await saveScreenshot(page, "feed");

  await openAlert(page, t("alerts.types.outside_fence_attempt.title", { name: "" }));
  await expect(page.getByRole("button", { name: /AM – / })).toBeVisible();
  await saveScreenshot(page, "details");
  await page.getByRole("button", { name: t("crew.title") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "details-end");
  await page.getByRole("button", { name: t("common.back") }).click();
  await openAlert(page, "Guadalupe");
  await saveScreenshot(page, "details-resolved");
  await page.getByRole("button", { name: t("common.back") }).click();

  await page.getByRole("button", { name: t("alerts.markAllRead") }).click();
  await expect(page.getByLabel(t("alerts.unread"))).toHaveCount(0);
  await saveScreenshot(page, "feed-read");

  await device.setConnected(false);
  await page.reload();
  await expect(page.getByRole("heading", { name: t("common.today") })).toBeVisible();
  await saveScreenshot(page, "feed-offline");
});

test("feed without data", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm");
  const feedUrl = `${API_URL}/alerts`;
  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(feedUrl, (route) => release.then(() => route.abort()));
  await page.getByRole("tab", { name: t("alerts.title") }).click();
  await saveScreenshot(page, "feed-loading");

  releaseRequest();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await saveScreenshot(page, "feed-error");

  await page.route(feedUrl, (route) => route.fulfill({ json: { results: [], nextCursor: null } }));
  await page.getByRole("button", { name: t("alerts.markAllRead") }).click();
  await expect(page.getByText(t("alerts.empty.title"))).toBeVisible();
  await saveScreenshot(page, "feed-empty");
});

test("banner", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, api } = await openDemoApp("pm", "/more");
  await expect(page.getByRole("tab", { name: t("alerts.title") })).toContainText(/\d/);
  const { results: projects } = await getData(api.GET("/projects"));
  await sendOffSiteAttempt(api, projects.find(({ code }) => code === "OAK")!.id);
  const banner = page.getByText(t("alerts.types.outside_fence_attempt.title", { name: "" }));
  await expect(banner).toBeVisible();
  await saveScreenshot(page, "banner");

  await banner.click();
  await expect(page.getByText(t("alerts.details.noPunch"))).toBeVisible();
  await saveScreenshot(page, "details-no-punch");
});

test("rules", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/alerts");
  await page.getByRole("radio", { name: t("alerts.rules.title") }).click();
  await expect(page.getByText(t("alerts.types.approaching_overtime.name"))).toBeVisible();
  await saveScreenshot(page, "rules");
  await page.getByRole("button", { name: t("alerts.types.approaching_overtime.name") }).click();
  await saveScreenshot(page, "rule-company");
  await page.getByRole("button", { name: t("common.back") }).click();

  await page.getByRole("button", { name: "Priya Nair" }).click();
  await saveScreenshot(page, "rule");
  await page.getByRole("button", { name: t("alerts.deletion.action") }).click();
  await saveScreenshot(page, "rule-deletion");
  await page.getByRole("button", { name: t("common.cancel") }).click();
  await page.getByRole("button", { name: t("alerts.editor.recipients") }).click();
  await saveScreenshot(page, "rule-recipients");
  await page.getByRole("button", { name: t("common.done") }).click();
  await page.getByText(t("alerts.editor.enabled")).click();
  await page.getByRole("button", { name: t("alerts.editor.save") }).click();
  await expect(page.getByText(t("alerts.editor.saved"))).toBeVisible();
  await saveScreenshot(page, "rule-saved");
});

test("new rule", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/alerts");
  await page.getByRole("radio", { name: t("alerts.rules.title") }).click();
  await page.getByRole("button", { name: t("alerts.rules.add") }).click();
  await page.getByRole("button", { name: t("alerts.editor.save") }).click();
  await saveScreenshot(page, "rule-new-invalid");

  await page.getByRole("button", { name: t("alerts.editor.type") }).click();
  await saveScreenshot(page, "rule-types");
  await page.getByRole("radio", { name: t("alerts.types.late_clock_in.name") }).click();
  await page.getByRole("button", { name: `${t("alerts.project")}:` }).click();
  await page.getByRole("radio", { name: "Lakewood" }).click();
  await page.getByRole("button", { name: t("alerts.editor.save") }).click();
  await expect(page.getByText(t("errors.alert_rule_exists"))).toBeVisible();
  await saveScreenshot(page, "rule-duplicate");
});
