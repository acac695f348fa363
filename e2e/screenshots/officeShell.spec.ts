import { executeSql } from "../support/database";
import { openDialog, submitDialog } from "../support/office";
import { expect, test } from "../support/screenshots";

test("navigation", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", "/office/near-overtime/");
  await page.keyboard.press("Tab");
  await saveScreenshot(page, "skip-link");

  await page.locator(".account-button").click();
  await saveScreenshot(page, "account-menu");

  await page.routeWebSocket("**/office/live", (socket) => socket.close());
  await page.reload();
  await expect(page.locator(".live-status-disconnected")).toBeVisible();
  await saveScreenshot(page, "reconnecting");
});

test("dialog states", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/review/requests/");
  await openDialog(page, "/add/");
  await page.locator("#id_person").fill("Zacarías");
  await expect(page.getByRole("listbox").getByRole("option", { disabled: true })).toBeVisible();
  await saveScreenshot(page, "picker-no-match");

  await page.locator("#id_edit_reason").fill("Paper timesheet");
  await page.keyboard.press("Escape");
  await saveScreenshot(page, "discard-confirmation");
  await page.keyboard.press("Escape");

  await page.context().setOffline(true);
  await submitDialog(page);
  await saveScreenshot(page, "dialog-offline");
  await page.context().setOffline(false);

  await page.route("**/entries/add/*", () => {});
  await submitDialog(page);
  await saveScreenshot(page, "dialog-saving");
});

test("error toasts", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("admin", "/office/people/import/");
  const uploadFile = () =>
    page
      .locator("[name=file]")
      .setInputFiles({ name: "people.csv", mimeType: "text/csv", buffer: Buffer.from("First name") });

  // A reverse proxy sends these responses, so they have no X-Error-Code header.
  for (const status of [413, 502]) {
    await page.route("**/people/import/", (route) => route.fulfill({ status }), { times: 1 });
    await uploadFile();
    await expect(page.locator(".toast")).toBeVisible();
    await saveScreenshot(page, `toast-${status}`);
    await page.reload();
  }

  await page.context().setOffline(true);
  await uploadFile();
  await expect(page.locator(".toast")).toBeVisible();
  await saveScreenshot(page, "toast-offline");
});

test("error pages", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", "/office/payroll/");
  await saveScreenshot(page, "access-denied");

  await page.goto("/office/missing/");
  await saveScreenshot(page, "not-found");

  await page.goto("/office/alerts/read-all/");
  await saveScreenshot(page, "method-not-allowed");

  executeSql("ALTER TABLE alerts_alert RENAME COLUMN occurred_at TO renamed_column");
  expect((await page.goto("/office/alerts/"))?.status()).toBe(500);
  await saveScreenshot(page, "server-error");

  await page.goto("/delete-account");
  await page.context().clearCookies();
  await page.getByRole("button").click();
  await saveScreenshot(page, "csrf-failure");

  await page.goto("/office/sign-out/");
  await saveScreenshot(page, "signed-out-error");
});
