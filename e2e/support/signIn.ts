import type { Page } from "@playwright/test";

import { readSignInCode } from "./mail";

/** Submits the app's sign-in form and returns the code that was mailed. */
export async function requestEmailCode(page: Page, email: string): Promise<string> {
  await page.getByLabel("Work email").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  return readSignInCode(email);
}

export async function signInByEmail(page: Page, email: string): Promise<void> {
  const code = await requestEmailCode(page, email);
  await page.getByRole("textbox", { name: "6-digit code" }).fill(code);
}
