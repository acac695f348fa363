import { API_URL } from "../support";
import { expect, test } from "../support/screenshots";

const USERS_URL = `${API_URL}/users*`;

test("a screen above the user's role", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("worker", "/people");
  await expect(page.getByText(t("common.accessDenied.title"))).toBeVisible();
  await saveScreenshot(page, "access-denied");
});

test("a query that fails on the server", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/more");
  await page.route(USERS_URL, (route) => route.fulfill({ status: 500 }));
  await page.getByRole("button", { name: t("people.title") }).click();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await saveScreenshot(page, "server-error");
});

test("an action that fails on the server", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("pm", "/alerts");
  await page.route(`${API_URL}/alerts/**`, (route) =>
    route.request().method() === "POST" ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await page.getByRole("button", { name: t("alerts.markAllRead") }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "error-toast");
});

test("a render error", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/more");
  await page.route(USERS_URL, (route) => route.fulfill({ json: { results: [null], nextCursor: null } }));
  await page.getByRole("button", { name: t("people.title") }).click();
  await expect(page.getByText(t("common.crash.title"))).toBeVisible();
  await saveScreenshot(page, "crash", { expectsCrash: true });
});
