import { readSignInCode } from "../support";
import { submitField } from "../support/office";
import { test } from "../support/screenshots";

const WORKER_EMAIL = "ana@ridgeline.example";

test("email code", async ({ openOffice, saveScreenshot }) => {
  const page = await openOffice(null);
  await saveScreenshot(page, "email");

  await submitField(page, "email", "ana@ridgeline");
  await saveScreenshot(page, "email-invalid");

  await submitField(page, "email", WORKER_EMAIL);
  await saveScreenshot(page, "code");

  await submitField(page, "code", "12345");
  await saveScreenshot(page, "code-invalid");

  await submitField(page, "code", await readSignInCode(WORKER_EMAIL));
  await saveScreenshot(page, "worker-refused");
});

test("office code", async ({ openOffice, saveScreenshot }) => {
  const page = await openOffice(null, "/office/sign-in/office-code/");
  await saveScreenshot(page, "office-code");

  await submitField(page, "code", "K7M2P-9XQ4T");
  await saveScreenshot(page, "office-code-invalid");
});
