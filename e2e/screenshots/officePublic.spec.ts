import type { Page } from "@playwright/test";

import { readSignInCode } from "../support";
import { submitField } from "../support/office";
import { test } from "../support/screenshots";

async function deleteAccount(page: Page, email: string): Promise<void> {
  await page.goto("/delete-account");
  await submitField(page, "email", email);
  await page.getByRole("checkbox").check();
  await submitField(page, "code", await readSignInCode(email));
}

test("privacy policy", async ({ openOffice, saveScreenshot, viewport }) => {
  const page = await openOffice(null, "/privacy");
  await saveScreenshot(page, "privacy");

  await page.setViewportSize(viewport!);
  await saveScreenshot(page, "privacy-phone");
});

test("account deletion on a phone", async ({ openOffice, saveScreenshot, viewport }) => {
  const page = await openOffice(null, "/delete-account");
  await page.setViewportSize(viewport!);
  await saveScreenshot(page, "deletion");

  await submitField(page, "email", "frank@ridgeline.example");
  await saveScreenshot(page, "deletion-code");

  await submitField(page, "code", "");
  await saveScreenshot(page, "deletion-invalid");

  await deleteAccount(page, "jo@ridgeline.example");
  await saveScreenshot(page, "deletion-last-admin");

  await deleteAccount(page, "nobody@example.com");
  await saveScreenshot(page, "deletion-no-account");

  await deleteAccount(page, "ana@ridgeline.example");
  await saveScreenshot(page, "deletion-complete");
});
