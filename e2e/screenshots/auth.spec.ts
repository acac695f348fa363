import { addMinutes } from "date-fns";

import type { Language } from "@/services/i18n";

import { API_URL, createApiClient, createUniqueEmail, getData, requestToken } from "../support";
import { expect, test } from "../support/screenshots";

async function createNewUserToken(language: Language): Promise<string> {
  const token = await requestToken(createUniqueEmail());
  await getData(createApiClient(token).PATCH("/me", { body: { language } }));
  return token;
}

test("sign-in", async ({ openApp, saveScreenshot, t }) => {
  const { page, device } = await openApp(null);
  const sendButton = page.getByRole("button", { name: t("auth.signIn.sendCode") });
  await page.getByLabel(t("auth.signIn.email")).fill("ana@example");
  await saveScreenshot(page, "sign-in");
  await sendButton.click();
  await saveScreenshot(page, "sign-in-invalid");

  await page.getByLabel(t("auth.signIn.email")).fill(createUniqueEmail());
  await device.setConnected(false);
  await sendButton.click();
  await saveScreenshot(page, "sign-in-offline");

  await device.setConnected(true);
  await sendButton.click();
  await page.getByLabel(t("auth.emailCode.label")).fill("481");
  await saveScreenshot(page, "email-code");
  await page.getByLabel(t("auth.emailCode.label")).fill("481516");
  await expect(page.getByText(t("errors.invalid_code"))).toBeVisible();
  await saveScreenshot(page, "email-code-wrong");
  await page.clock.setSystemTime(addMinutes(Date.now(), 1));
  await page.getByRole("button", { name: t("auth.emailCode.resend") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "email-code-resend");

  await page.getByRole("button", { name: t("common.back") }).click();
  await page.getByRole("button", { name: t("auth.signIn.haveOfficeCode") }).click();
  await page.getByLabel(t("auth.officeCode.label")).fill("K7MWQ-4XHM");
  await saveScreenshot(page, "office-code");
  await page.getByRole("button", { name: t("auth.signIn.submit") }).click();
  await saveScreenshot(page, "office-code-incomplete");
});

test("create company", async ({ openApp, saveScreenshot, language, t }) => {
  const { page } = await openApp({ token: await createNewUserToken(language) });
  await expect(page.getByLabel(t("auth.createCompany.name"))).toBeVisible();
  await saveScreenshot(page, "create-company");
  await page.getByRole("button", { name: t("auth.createCompany.title") }).click();
  await saveScreenshot(page, "create-company-invalid");
  await page.getByRole("button", { name: t("auth.createCompany.timeZone") }).click();
  await saveScreenshot(page, "time-zone");
  await page.getByRole("radio", { name: t("common.timeZones.central") }).click();
  await page.getByLabel(t("auth.lastName")).fill("Marsh");
  await saveScreenshot(page, "create-company-admin");
  await page.getByRole("button", { name: t("auth.account") }).click();
  await saveScreenshot(page, "account");
  await page.getByRole("button", { name: t("more.deleteAccount.title") }).click();
  await saveScreenshot(page, "delete-account");
  await page.getByRole("button", { name: t("more.deleteAccount.action") }).click();
  await page.getByRole("button", { name: t("more.deleteAccount.confirm") }).click();
  await expect(page.getByText(t("more.deleteAccount.deleted"))).toBeVisible();
  await saveScreenshot(page, "account-deleted");
});

test("invite required", async ({ openApp, saveScreenshot, language, t }) => {
  const { page, device } = await openApp(null);
  // The test server allows additional companies.
  await page.route(`${API_URL}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), canCreateCompany: false } });
  });
  await device.signInWithToken(await createNewUserToken(language));
  await expect(page.getByText(t("auth.invite.title"))).toBeVisible();
  await saveScreenshot(page, "invite-required");
  await page.getByRole("button", { name: t("auth.invite.check") }).click();
  await expect(page.getByText(t("auth.invite.notFound"))).toBeVisible();
  await saveScreenshot(page, "invite-not-found");
});

test("deactivated", async ({ company, openApp, saveScreenshot, language, t }) => {
  const worker = await company.createUser({ language });
  await company.createProject({ assignedUserIds: [worker.id] });
  const { page, launchAt } = await openApp(worker, "/photos");
  await page.route(`${API_URL}/sync`, (route) => route.abort());
  await page.getByRole("button", { name: t("photos.takePhoto") }).click();
  await page.getByLabel(t("photos.fields.category")).getByRole("radio").first().click();
  await page.getByRole("button", { name: t("photos.savePhoto", { count: 1 }) }).click();
  await expect(page.getByText(t("photos.saved", { count: 1 }))).toBeVisible();

  await company.admin.api.POST("/users/{id}/deactivate", { params: { path: { id: worker.id } } });
  await launchAt("/");
  const pendingNotice = page.getByText(t("auth.deactivated.pending"));
  await expect(pendingNotice).toBeVisible();
  await saveScreenshot(page, "deactivated-pending");

  await page.unrouteAll();
  await launchAt("/");
  await expect(page.getByText(t("auth.deactivated.title"))).toBeVisible();
  await expect(pendingNotice).toBeHidden();
  await saveScreenshot(page, "deactivated");
});
