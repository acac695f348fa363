import { expect, test } from "../support/screenshots";

const ENCRYPTION_KEY_NAME = "fake/keychain/encryptionKey.v1";

test("unreadable encryption key", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openDemoApp("worker");
  await page.evaluate((keyName) => localStorage.setItem(keyName, "invalid"), ENCRYPTION_KEY_NAME);
  await launchAt("/");
  await expect(page.getByText(t("startup.failed.title"))).toBeVisible();
  await saveScreenshot(page, "failed");

  await page.evaluate((keyName) => localStorage.removeItem(keyName), ENCRYPTION_KEY_NAME);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("startup.keyLost.title"))).toBeVisible();
  await saveScreenshot(page, "key-lost");
});

test("revoked token", async ({ company, language, openApp, saveScreenshot, t }) => {
  const worker = await company.createUser({ language });
  const { page, launchAt } = await openApp(worker);
  await company.admin.api.POST("/users/{id}/revoke-access", { params: { path: { id: worker.id } } });
  await launchAt("/");
  await expect(page.getByText(t("startup.sessionExpired.title"))).toBeVisible();
  await saveScreenshot(page, "session-expired");
});
