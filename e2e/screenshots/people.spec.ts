import { clickButton } from "../support/forms";
import { expect, test } from "../support/screenshots";

test("people list", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("admin", "/people");
  await expect(page.getByText("Ana Reyes")).toBeVisible();
  await saveScreenshot(page, "list");

  await page.getByRole("radio", { name: t("people.filters.deactivated") }).click();
  await expect(page.getByText(t("people.empty.noDeactivatedTitle"))).toBeVisible();
  await saveScreenshot(page, "no-deactivated");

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
  await page.getByRole("radio", { name: t("common.roles.foreman") }).click();

  await page.getByRole("button", { name: `${t("people.fields.projects")}:` }).click();
  await page.getByRole("checkbox", { name: "Oak Street" }).click();
  await saveScreenshot(page, "projects");
  await clickButton(page, t("common.done"));

  await page.getByLabel(t("people.form.phone")).fill("303 555 0142");
  await saveScreenshot(page, "invite-end");

  await clickButton(page, t("people.addWithoutEmail"));
  await saveScreenshot(page, "invite-invalid");

  await device.setConnected(true);
  await page.getByLabel(t("auth.firstName")).fill("Noah");
  await page.getByLabel(t("auth.lastName")).fill("Kim");
  await clickButton(page, t("people.addWithoutEmail"));
  await expect(page.getByText(t("people.code.neededTitle"))).toBeVisible();
  await saveScreenshot(page, "added");

  await page.getByRole("button", { name: t("people.pay.title") }).click();
  await clickButton(page, t("common.save"));
  await saveScreenshot(page, "pay-rate-invalid");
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

  await pressButton(t("people.edit"));
  await saveScreenshot(page, "editor");
  await pressButton(t("common.back"));

  await page.getByRole("button", { name: t("people.actions.deactivate.label") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "person-end");

  await pressButton(t("people.actions.resetFace.label"));
  await saveScreenshot(page, "reset-face");
  await pressButton(t("common.cancel"));

  await pressButton(t("people.code.action"));
  await saveScreenshot(page, "office-code-confirmation");
  await pressButton(t("people.code.create"));
  await expect(page.getByText(t("people.code.share"))).toBeVisible();
  await saveScreenshot(page, "office-code");
  await pressButton(t("common.done"));

  await pressButton(t("people.actions.revokeAccess.label"));
  await saveScreenshot(page, "revoke-access");
  await pressButton(t("common.cancel"));

  await pressButton(t("people.actions.deactivate.label"));
  await saveScreenshot(page, "deactivate");
  await pressButton(t("people.actions.deactivate.label"));
  await page.getByText(t("people.deactivatedNotice")).scrollIntoViewIfNeeded();
  await expect(page.getByText(t("people.actions.deactivate.done"))).toBeHidden();
  await saveScreenshot(page, "deactivated");

  await pressButton(t("people.actions.reactivate.label"));
  await saveScreenshot(page, "reactivate");
});

test("duplicate face", async ({ company, openApp, saveScreenshot, t }) => {
  const worker = await company.createUser({ face: "collins" });
  await company.createUser({ face: "collins", firstName: "María de los Ángeles", lastName: "Hernández Villanueva" });
  const { page } = await openApp(company.admin, "/people");
  const notice = page.getByText(t("people.face.duplicateCount", { count: 1 }));
  await expect(notice).toBeVisible();
  await saveScreenshot(page, "duplicate-notice");

  await notice.click();
  await expect(page.getByText(t("people.face.duplicateMessage"))).toBeVisible();
  await saveScreenshot(page, "duplicate-face");

  await clickButton(page, t("people.actions.dismissDuplicate.label"));
  await saveScreenshot(page, "duplicate-dismissal");
  await clickButton(page, t("common.cancel"));
  await clickButton(page, t("common.back"));

  await worker.api.DELETE("/users/{id}/face-profile", { params: { path: { id: worker.id } } });
  const workerRow = page.getByRole("button", { name: t("people.statuses.resetRequired") });
  await expect(workerRow).toBeVisible();
  await saveScreenshot(page, "list-consent-withdrawn");

  await workerRow.click();
  await page.getByText(t("people.actions.resetFace.label")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "consent-withdrawn");
});

test("deleted account", async ({ company, openApp, saveScreenshot, t }) => {
  const worker = await company.createUser();
  await worker.api.DELETE("/me");
  const { page } = await openApp(company.admin, "/people");
  await page.getByRole("radio", { name: t("people.filters.deactivated") }).click();
  const personRow = page.getByRole("button", { name: t("people.statuses.deleted") });
  await expect(personRow).toBeVisible();
  await saveScreenshot(page, "list-deactivated");

  await personRow.click();
  await expect(page.getByText(t("people.deletedNotice"))).toBeVisible();
  await saveScreenshot(page, "deleted");
});
