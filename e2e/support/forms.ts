import { expect, type Page } from "@playwright/test";

/** Enters `time`, such as "4:30 PM", in the first time field named `label`. `doneLabel` is for other languages. */
export async function fillTimeField(page: Page, label: string, time: string, doneLabel = "Done"): Promise<void> {
  const [hour = "", minute = "", period = ""] = time.split(/[: ]/);
  await page
    .getByRole("button", { name: `${label}:` })
    .first()
    .click();
  const sheet = page.getByRole("dialog", { name: label });
  await sheet.getByRole("textbox").first().fill(hour);
  await sheet.getByRole("textbox").last().fill(minute);
  await sheet.getByRole("radio", { name: period }).click();
  await sheet.getByRole("button", { name: doneLabel }).click();
  await expect(sheet).toBeHidden();
}

/** A sheet renders after the screen, where the button that opened it can have the same name. */
export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}
