import { test } from "../support/screenshots";

test("pickers", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page } = await openDemoApp("admin", "/projects");
  const doneButton = page.getByRole("button", { name: t("common.done") });
  await page.getByRole("button", { name: "Oak Street" }).click();

  await page.getByRole("button", { name: t("projects.schedule.shiftStart") }).click();
  await saveScreenshot(page, "time");
  await doneButton.click();

  await page.getByRole("button", { name: `${t("projects.crew.label")}:` }).click();
  await saveScreenshot(page, "searchable-options");
  await doneButton.click();

  await page.getByRole("button", { name: t("projects.schedule.addDate") }).click();
  // react-native-paper-dates has fixed targets of 40 to 46 points, and no prop that names its text input.
  await saveScreenshot(page, "date", { isAudited: false });
});
