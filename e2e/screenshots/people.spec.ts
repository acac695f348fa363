import { expect, test } from "../support/screenshots";

test("people list", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("admin", "/people");
  await expect(page.getByText("Ana Reyes")).toBeVisible();
  await saveScreenshot(page, "list");

  await page.getByRole("searchbox").fill("Zebedee");
  await expect(page.getByText(t("people.empty.noMatchesTitle"))).toBeVisible();
  await saveScreenshot(page, "no-matches");

  await device.setConnected(false);
  await page.getByRole("searchbox").fill("Ana");
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await saveScreenshot(page, "offline");

  await page.getByRole("button", { name: t("people.invite") }).click();
  await saveScreenshot(page, "invite");

  await page.getByRole("button", { name: `${t("people.fields.role")}:` }).click();
  await saveScreenshot(page, "roles");
});

test("person", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/people");
  const pressButton = (name: string) => page.getByRole("button", { name }).last().click();
  await pressButton("Ana Reyes");
  await expect(page.getByText(t("people.pay.title"))).toBeVisible();
  await saveScreenshot(page, "person");

  await pressButton(t("people.pay.title"));
  await saveScreenshot(page, "pay-rate");
  await pressButton(t("common.cancel"));

  await pressButton(t("people.code.action"));
  await pressButton(t("people.code.create"));
  await expect(page.getByText(t("people.code.share"))).toBeVisible();
  await saveScreenshot(page, "sign-in-code");
  await pressButton(t("common.done"));

  await pressButton(t("people.actions.revokeAccess.label"));
  await saveScreenshot(page, "revoke-access");
  await pressButton(t("common.cancel"));

  await pressButton(t("people.actions.deactivate.label"));
  await saveScreenshot(page, "deactivate");
  await pressButton(t("people.actions.deactivate.label"));
  await expect(page.getByText(t("people.deactivatedNotice"))).toBeVisible();
  await saveScreenshot(page, "deactivated");
});

test("duplicate face", async ({ company, openApp, saveScreenshot, t }) => {
  await company.createUser({ face: "collins" });
  await company.createUser({ face: "collins", firstName: "María de los Ángeles", lastName: "Hernández Villanueva" });
  const { page } = await openApp(company.admin, "/people");
  const notice = page.getByText(t("people.face.duplicateCount", { count: 1 }));
  await expect(notice).toBeVisible();
  await saveScreenshot(page, "duplicate-notice");

  await notice.click();
  await expect(page.getByText(t("people.face.duplicateMessage"))).toBeVisible();
  await saveScreenshot(page, "duplicate-face");
});
