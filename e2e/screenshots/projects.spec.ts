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

  await page.getByRole("button", { name: t("projects.site.useMyLocation") }).click();
  await page.getByLabel(t("projects.site.radius")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "location-denied");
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

  await page.getByRole("button", { name: t("projects.close.action") }).click();
  await saveScreenshot(page, "close");

  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("projects.close.action") })
    .click();
  await page.getByText(t("projects.closedNotice")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "closed");

  await page.getByRole("button", { name: t("projects.schedule.addDate") }).click();
  await saveScreenshot(page, "no-work-date", { isAudited: false });
});
