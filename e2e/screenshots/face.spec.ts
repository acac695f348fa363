import type { Page } from "@playwright/test";

import { API_URL } from "../support";
import { clickButton } from "../support/forms";
import { test as baseTest, expect } from "../support/screenshots";

const test = baseTest.extend<{ saveWhenVisible: (page: Page, text: string, name: string) => Promise<void> }>({
  saveWhenVisible: async ({ saveScreenshot }, provideFixture) => {
    await provideFixture(async (page, text, name) => {
      await expect(page.getByText(text, { exact: true })).toBeVisible();
      await saveScreenshot(page, name);
    });
  },
});

test("enrollment and settings", async ({ company, language, openApp, saveWhenVisible, t }) => {
  const worker = await company.createUser({ language });
  await company.createProject({ assignedUserIds: [worker.id] });
  const { page, device, launchAt } = await openApp(worker, "/face");
  await saveWhenVisible(page, t("face.settings.notEnrolled"), "settings-not-enrolled");

  await device.setFaceCondition("no_head_turn");
  await clickButton(page, t("face.settings.enroll"));
  await saveWhenVisible(page, t("face.consent.heading"), "consent");
  await page.getByText(t("face.consent.choice.text")).last().scrollIntoViewIfNeeded();
  await saveWhenVisible(page, t("face.consent.agree"), "consent-end");
  await clickButton(page, t("face.consent.agree"));
  await saveWhenVisible(page, t("face.capture.hints.turn_left"), "selfie");

  await device.setFacePerson("hopper");
  await device.setFaceCondition("normal");
  await saveWhenVisible(page, t("face.enrollment.inconsistent.title"), "selfies-inconsistent");

  await device.setConnected(false);
  await clickButton(page, t("face.enrollment.retake"));
  await saveWhenVisible(page, t("face.enrollment.saveFailedTitle"), "save-failed");
  await device.setConnected(true);
  await clickButton(page, t("common.retry"));
  await saveWhenVisible(page, t("face.enrollment.savedTitle"), "saved");
  await clickButton(page, t("common.done"));
  await saveWhenVisible(page, t("face.settings.withdraw"), "settings-enrolled");

  await device.setFacePerson("collins");
  await clickButton(page, t("face.settings.reenroll"));
  await clickButton(page, t("face.consent.agree"));
  await saveWhenVisible(page, t("face.enrollment.different_face.title"), "different-face");
  await clickButton(page, t("common.close"));

  await clickButton(page, t("face.settings.withdraw"));
  await saveWhenVisible(page, t("face.settings.withdrawTitle"), "withdraw");
  await clickButton(page, t("face.settings.withdrawConfirm"));
  await saveWhenVisible(page, t("face.enrollment.resetRequiredTitle"), "settings-withdrawn");
  await launchAt("/");
  await clickButton(page, t("clock.clockIn"));
  await saveWhenVisible(page, t("clock.refusals.reset_required.title"), "punch-after-withdrawal");
});

test("enrollment on an admin's phone", async ({ openDemoApp, saveWhenVisible, t }) => {
  const { page, device } = await openDemoApp("admin", "/people");
  await page.getByRole("searchbox").fill("Eli");
  await page.getByRole("button", { name: "Eli Brandt" }).click();
  await page.getByRole("button", { name: t("people.face.enroll") }).click();
  await saveWhenVisible(page, t("face.consent.heading"), "consent-for-worker");
  await device.setConnected(false);
  await saveWhenVisible(page, t("face.consent.offline"), "consent-offline");
  await device.setConnected(true);

  const { promise: release, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/users/*/face-profile`, (route) => release.then(() => route.continue()));
  await clickButton(page, t("face.consent.agree"));
  await saveWhenVisible(page, t("face.enrollment.saving"), "saving");
  releaseRequest();
  await saveWhenVisible(page, t("face.enrollment.savedTitle"), "saved-for-worker");
});

test("face check", async ({ company, language, openApp, saveWhenVisible, t }) => {
  const worker = await company.createUser({ face: "collins", language });
  await company.createProject({ assignedUserIds: [worker.id] });
  const { page, device } = await openApp(worker);

  await device.setCameraPermission("blocked");
  await clickButton(page, t("clock.clockIn"));
  await saveWhenVisible(page, t("face.camera.title"), "camera-denied");
  await clickButton(page, t("common.close"));

  await device.setCameraPermission("granted");
  await device.setFaceCondition("nobody");
  await clickButton(page, t("clock.clockIn"));
  for (const [condition, hint] of [
    ["nobody", "no_face"],
    ["two_faces", "multiple_faces"],
    ["no_blink", "blink"],
    ["eyes_closed", "open_eyes"],
    ["turned_away", "face_camera"],
    ["too_far", "too_far"],
    ["too_dark", "too_dark"],
  ] as const) {
    await device.setFaceCondition(condition);
    await saveWhenVisible(page, t(`face.capture.hints.${hint}`), `hint-${hint}`);
  }

  await device.setFaceModelFault("nan");
  await device.setFaceCondition("normal");
  await saveWhenVisible(page, t("face.technicalError.title"), "technical-error");

  await device.setFaceModelFault("none");
  await device.setFacePerson("hopper");
  await clickButton(page, t("common.retry"));
  await saveWhenVisible(page, t("face.check.mismatchTitle"), "mismatch");
  await clickButton(page, t("common.retry"));
  await clickButton(page, t("common.retry"));
  await saveWhenVisible(page, t("face.check.blockedMessage", { count: 10, attemptCount: 3 }), "blocked");
  await clickButton(page, t("common.close"));
  await saveWhenVisible(page, t("clock.faceBlocked", { count: 10 }), "blocked-notice");
});
