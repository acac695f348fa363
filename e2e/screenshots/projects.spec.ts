import { createFixNearSite } from "../support";
import { clickButton } from "../support/forms";
import { expect, test } from "../support/screenshots";

test("first project", async ({ company, openApp, saveScreenshot, t }) => {
  const { page, device } = await openApp(company.admin, "/projects");
  await expect(page.getByText(t("projects.empty.title"))).toBeVisible();
  await saveScreenshot(page, "empty");

  await device.setLocationPermission("blocked");
  await page.getByRole("button", { name: t("projects.create") }).click();
  await saveScreenshot(page, "new");

  await page.getByRole("button", { name: t("projects.save") }).click();
  await saveScreenshot(page, "invalid");

  await clickButton(page, t("projects.site.useMyLocation"));
  await page.getByLabel(t("projects.site.radius")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "location-denied");

  await device.setLocationPermission("granted");
  await device.setLocationServiceEnabled(false);
  await clickButton(page, t("projects.site.useMyLocation"));
  await page.getByText(t("projects.locationFailures.serviceDisabled")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "location-disabled");

  await device.setFix(null);
  await device.setLocationServiceEnabled(true);
  await clickButton(page, t("projects.site.useMyLocation"));
  await page.getByText(t("projects.locationFailures.noFix")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "location-no-fix");

  await device.setFix(createFixNearSite({ distanceM: 0 }));
  await clickButton(page, t("projects.site.useMyLocation"));
  await page.getByLabel(t("projects.name")).fill("Mesa Clinic");
  await page.getByLabel(t("projects.code")).fill("2417");
  await clickButton(page, t("projects.save"));
  await expect(page.getByText(t("projects.sections.active"))).toBeVisible();
  await saveScreenshot(page, "saved");
});

test("project editor", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/projects");
  const projectRow = page.getByRole("button", { name: /Oak Street.*AM/ });
  await expect(projectRow).toBeVisible();
  await saveScreenshot(page, "list");

  await projectRow.click();
  await saveScreenshot(page, "editor");

  await page.getByRole("button", { name: t("projects.crew.label") }).click();
  await saveScreenshot(page, "crew");
  await page.getByRole("button", { name: t("common.done") }).click();

  await page.getByText(t("projects.schedule.noWorkDatesHint")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "schedule");

  await page.getByRole("button", { name: `${t("projects.schedule.workdays")}:` }).click();
  await saveScreenshot(page, "workdays");
  await clickButton(page, t("common.done"));

  await page.getByRole("button", { name: t("projects.close.action") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "billing");

  await page.getByRole("button", { name: t("projects.close.action") }).click();
  await saveScreenshot(page, "close");

  await clickButton(page, t("projects.close.action"));
  await page.getByText(t("projects.closedNotice")).scrollIntoViewIfNeeded();
  await expect(page.getByText(t("projects.close.done"))).toBeHidden();
  await saveScreenshot(page, "closed");

  await clickButton(page, t("projects.reopen.action"));
  await saveScreenshot(page, "reopen");
  await clickButton(page, t("common.cancel"));

  await clickButton(page, t("common.back"));
  await page.getByRole("heading", { name: t("projects.sections.closed") }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "list-closed");
});

test("project manager", async ({ company, language, openApp, saveScreenshot, t }) => {
  const { page } = await openApp(await company.createUser({ role: "pm", language }), "/projects");
  await expect(page.getByText(t("projects.empty.askAdmin"))).toBeVisible();
  await saveScreenshot(page, "empty-pm");

  const project = await company.createProject({ noWorkDates: ["2099-11-26", "2099-12-24", "2099-12-25"] });
  await page.getByRole("button", { name: project.code }).click();
  await page.getByText(t("projects.schedule.noWorkDatesHint")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "no-work-dates");
});
