import { API_URL } from "../support";
import { expect, test } from "../support/screenshots";

for (const role of ["worker", "foreman", "pm"] as const) {
  test(`menu of the ${role}`, async ({ openDemoApp, saveScreenshot, t }) => {
    const { page } = await openDemoApp(role);
    await page.getByRole("tab", { name: t("more.title") }).click();
    await saveScreenshot(page, `menu-${role}`);
  });
}

test("menu of the admin", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin");
  await page.getByRole("tab", { name: t("more.title") }).click();
  await saveScreenshot(page, "menu-admin");
  const signOutRow = page.getByRole("button", { name: t("auth.signOut.action") });
  await signOutRow.scrollIntoViewIfNeeded();
  await saveScreenshot(page, "menu-admin-end");
  await signOutRow.click();
  await saveScreenshot(page, "sign-out");
});

test("sign-out without an email", async ({ company, language, openApp, saveScreenshot, t }) => {
  const worker = await company.createUser({ language });
  await company.admin.api.PATCH("/users/{id}", { params: { path: { id: worker.id } }, body: { email: null } });
  const { page } = await openApp(worker);
  await page.getByRole("tab", { name: t("more.title") }).click();
  await page.getByRole("button", { name: t("auth.signOut.action") }).click();
  await expect(page.getByText(t("auth.signOut.needsOfficeCode"))).toBeVisible();
  await saveScreenshot(page, "sign-out-no-email");
});

test("profile", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("worker");
  await page.getByRole("tab", { name: t("more.title") }).click();
  await page.getByRole("button", { name: "Ana Reyes" }).click();
  await page.getByLabel(t("more.profile.phone")).fill("303 555 0142");
  await saveScreenshot(page, "profile");
  await page.getByRole("button", { name: t("more.deleteAccount.title") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "profile-end");
  await page.getByRole("button", { name: t("more.profile.language") }).click();
  await saveScreenshot(page, "language");
  await page.getByRole("radio", { checked: true }).click();
  await page.getByRole("button", { name: t("common.back") }).click();
  await saveScreenshot(page, "discard");
  await page.getByRole("button", { name: t("common.discard.cancel") }).click();
  await page.getByRole("button", { name: t("common.save") }).click();
  await expect(page.getByText(t("more.profile.saved"))).toBeVisible();
  await saveScreenshot(page, "profile-saved");
});

test("pending items", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openDemoApp("worker");
  await page.route(`${API_URL}/sync`, (route) => route.abort());
  await page.getByRole("button", { name: t("clock.clockIn") }).click();
  await expect(page.getByText(t("sync.pendingCount", { count: 1 }))).toBeVisible();
  await page.getByRole("tab", { name: t("more.title") }).click();
  await page.getByRole("button", { name: t("auth.signOut.action") }).click();
  await saveScreenshot(page, "sign-out-pending");
  await launchAt("/delete-account");
  await expect(page.getByText(t("more.deleteAccount.pending"))).toBeVisible();
  await saveScreenshot(page, "delete-account-pending");
});

test("delete account", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/delete-account");
  await expect(page.getByText(t("more.deleteAccount.removed"))).toBeVisible();
  await saveScreenshot(page, "delete-account");
  await page.getByText(t("more.deleteAccount.projectRecordsDetail")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "delete-account-end");
  await page.getByRole("button", { name: t("more.deleteAccount.action") }).click();
  await saveScreenshot(page, "delete-account-confirmation");
  await page.getByRole("button", { name: t("more.deleteAccount.confirm") }).click();
  await expect(page.getByText(t("errors.last_admin"))).toBeVisible();
  await saveScreenshot(page, "delete-account-last-admin");
});
