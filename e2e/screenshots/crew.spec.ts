import { createFixNearSite } from "../support";
import { extendConfirmations } from "../support/clock";
import { expect, test } from "../support/screenshots";

const LARGE_CREW_FIRST_NAMES = "Ana Ben Cruz Dee Eva Flor Gus Hugo Ivy Juan Kim Leo Mia".split(" ");

test("crew status and Record time", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openDemoApp("foreman", "/crew");
  await expect(page.getByText(t("crew.sections.attention"))).toBeVisible();
  await saveScreenshot(page, "status");

  await page.getByRole("button", { name: t("crew.changeProject") }).click();
  await saveScreenshot(page, "project-picker");
  await page.getByRole("radio", { checked: true }).click();
  await page.getByRole("button", { name: "Luis Ortega" }).first().click();
  await saveScreenshot(page, "member-help-request");
  await page.getByRole("button", { name: t("common.dismiss") }).press("Enter");
  await page.mouse.wheel(0, 10_000);
  await saveScreenshot(page, "status-end");

  await launchAt("/crew");
  await page.getByRole("button", { name: "Dana Whitt" }).click();
  await saveScreenshot(page, "member");
  await page.getByRole("button", { name: t("crew.record.title"), exact: true }).click();
  await page.getByRole("button", { name: t("crew.record.submit.clock_out") }).click();
  await saveScreenshot(page, "record-invalid");
  await page.getByRole("radio", { name: t("hours.fields.clock_in") }).click();
  await saveScreenshot(page, "record-conflict");
});

test("a help request, recorded offline", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device, launchAt } = await openDemoApp("foreman");
  await expect(page.getByRole("button", { name: "Luis Ortega" })).toBeVisible();
  await device.setConnected(false);
  await page.getByRole("button", { name: t("crew.title") }).click();
  await page.getByRole("button", { name: t("crew.record.titleFor", { name: "Luis Ortega" }) }).click();
  await saveScreenshot(page, "record");
  await page.getByText(t("crew.record.reviewHint")).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "record-end");
  await page.getByRole("button", { name: t("crew.record.submit.clock_in") }).click();
  await saveScreenshot(page, "recorded");
  await launchAt("/crew");
  await expect(page.getByText(t("crew.sections.attention"))).toBeVisible();
  await saveScreenshot(page, "status-offline");
  await page.getByRole("button", { name: t("sync.pendingCount", { count: 1 }) }).click();
  await saveScreenshot(page, "sync-list");
});

test("crew mode", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", "/crew");
  await page.getByRole("button", { name: t("crew.mode.start.clock_in") }).click();
  await expect(page.getByText(t("crew.mode.prompt"))).toBeVisible();
  await saveScreenshot(page, "mode");

  await extendConfirmations(page);
  await page.getByRole("button", { name: "Ana Reyes" }).click();
  await page.getByRole("status").getByText("Ana Reyes").waitFor();
  await saveScreenshot(page, "mode-confirmed");
  await expect(page.getByRole("button", { name: t("common.done") })).toBeVisible();
  await page.getByRole("button", { name: "Ana Reyes" }).click();
  await saveScreenshot(page, "mode-already-in");
  await page.getByRole("button", { name: t("common.cancel") }).click();

  await device.setFix(createFixNearSite({ distanceM: 0, accuracyM: 180 }));
  await page.getByRole("button", { name: "Luis Ortega" }).click();
  await saveScreenshot(page, "mode-locating");
  await device.setFix(createFixNearSite({ distanceM: 400 }));
  await expect(page.getByRole("button", { name: t("crew.record.title") })).toBeInViewport({ ratio: 1 });
  await saveScreenshot(page, "mode-off-site");
  await device.setFix(createFixNearSite({ distanceM: 80 }));
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("face.check.mismatchTitle"), { exact: true })).toBeVisible();
  await saveScreenshot(page, "mode-mismatch");
  await page.getByRole("button", { name: t("common.close") }).click();

  await page.getByRole("radio", { name: t("crew.mode.actions.clock_out") }).click();
  await saveScreenshot(page, "mode-clock-out");
  await page.getByRole("button", { name: "Eli Brandt" }).click();
  await saveScreenshot(page, "mode-not-enrolled");
});

test("crew breaks", async ({ openDemoApp, saveScreenshot, t }) => {
  const { page, device } = await openDemoApp("foreman", "/crew");
  await page.getByRole("button", { name: t("crew.mode.tabs.break"), exact: true }).click();
  await expect(page.getByText(t("crew.mode.prompt"))).toBeVisible();
  await saveScreenshot(page, "break");

  await extendConfirmations(page);
  await device.setConnected(false);
  await page.getByRole("button", { name: "Dana Whitt" }).click();
  await page.getByRole("status").getByText("Dana Whitt").waitFor();
  await saveScreenshot(page, "break-confirmed");
  await page.getByRole("radio", { name: t("clock.endBreak") }).click();
  await expect(page.getByRole("button", { name: t("common.done") })).toBeVisible();
  await saveScreenshot(page, "break-end");
});

test("a large crew", async ({ company, language, openApp, saveScreenshot, t }) => {
  const foreman = await company.createUser({ role: "foreman", firstName: "Frank", lastName: "Doyle", language });
  const workers = await Promise.all(LARGE_CREW_FIRST_NAMES.map((firstName) => company.createUser({ firstName })));
  await company.createProject({ assignedUserIds: [foreman, ...workers].map(({ id }) => id) });
  const { page } = await openApp(foreman, "/crew");
  await expect(page.getByRole("searchbox")).toBeVisible();
  await saveScreenshot(page, "search");

  await page.getByRole("searchbox").fill("Zebedee");
  await saveScreenshot(page, "search-no-matches");
  await page.getByRole("searchbox").fill("Frank");
  await page.getByRole("button", { name: "Frank Doyle" }).click();
  await saveScreenshot(page, "member-self");

  await page.getByRole("button", { name: t("common.dismiss") }).press("Enter");
  await page.getByRole("button", { name: t("crew.mode.start.clock_in") }).click();
  await expect(page.getByText(t("crew.mode.prompt"))).toBeVisible();
  await saveScreenshot(page, "mode-search");
});

test("empty and error states", async ({ company, openApp, saveScreenshot, t }) => {
  const { page, launchAt } = await openApp(company.admin, "/crew");
  await expect(page.getByText(t("crew.noProject.title"))).toBeVisible();
  await saveScreenshot(page, "no-project");

  await page.route("**/crew-status", (route) => route.abort());
  await company.createProject();
  await launchAt("/crew");
  await expect(page.getByText(t("common.noConnection"))).toBeVisible();
  await saveScreenshot(page, "error");

  await page.unrouteAll();
  await launchAt("/crew");
  await expect(page.getByText(t("crew.empty.title"))).toBeVisible();
  await saveScreenshot(page, "empty");
});
