import type { Page } from "@playwright/test";

import { theme } from "@/constants/theme";
import * as en from "@/locales/en";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "searchbox", "switch", "tab", "textbox"] as const;
const TRANSLATION_KEY_PATTERN = new RegExp(
  `(?<![\\w./@-])(?:${Object.keys(en).join("|")})(?:\\.\\w+)+|\\{\\{\\w+`,
  "g",
);

function locateControls(page: Page, name?: RegExp) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((union, locator) => union.or(locator))
    .filter({ visible: true });
}

function findUnnamedControls(page: Page): Promise<string[]> {
  return locateControls(page, /^$/).evaluateAll((elements) =>
    elements.map((element) => `no accessible name: ${element.outerHTML.slice(0, 200)}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return locateControls(page).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        // A switch has the platform's size; SwitchRow extends its target with hitSlop and a pressable label.
        .filter((element) => element.role !== "switch")
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map(
          (element) =>
            `${element.offsetWidth}x${element.offsetHeight} target: ${element.ariaLabel ?? element.innerText}`,
        ),
    theme.heights.touchTarget,
  );
}

async function findTranslationKeys(page: Page): Promise<string[]> {
  const accessibleText = await page.locator("body").ariaSnapshot();
  return (accessibleText.match(TRANSLATION_KEY_PATTERN) ?? []).map((key) => `untranslated text: ${key}`);
}

/** Lists the app screen's unnamed controls, targets below `theme.heights.touchTarget`, and raw translation keys. */
export async function findScreenViolations(page: Page): Promise<string[]> {
  return (await Promise.all([findUnnamedControls(page), findSmallTargets(page), findTranslationKeys(page)])).flat();
}
