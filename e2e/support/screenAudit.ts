import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { theme } from "@/constants/theme";
import * as en from "@/locales/en";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "searchbox", "switch", "tab", "textbox"] as const;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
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

/** A word that is wider than its container wraps between two letters. Email addresses and URLs may. */
function findSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const violations: string[] = [];
    const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (textNodes.nextNode()) {
      const node = textNodes.currentNode;
      const text = node.textContent?.replace(/\S*[@/]\S*/g, (address) => " ".repeat(address.length)) ?? "";
      for (const { 0: word, index } of text.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1) {
          violations.push(`word split across lines: ${word}`);
        }
      }
    }
    return violations;
  });
}

async function findAxeViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(-200)}`));
}

async function findHorizontalOverflow(page: Page): Promise<string[]> {
  const overflowWidth = await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
  return overflowWidth > 0 ? [`page is ${overflowWidth} px wider than the viewport`] : [];
}

/** Lists unnamed controls, targets below `theme.heights.touchTarget`, translation keys, split words and low contrast. */
export async function findAppViolations(page: Page): Promise<string[]> {
  return [
    ...(await findUnnamedControls(page)),
    ...(await findSmallTargets(page)),
    ...(await findTranslationKeys(page)),
    ...(await findSplitWords(page)),
    ...(await findAxeViolations(new AxeBuilder({ page }).withRules("color-contrast"))),
  ];
}

/** Lists WCAG 2.2 AA violations, split words and horizontal overflow. */
export async function findOfficeViolations(page: Page): Promise<string[]> {
  return [
    ...(await findAxeViolations(new AxeBuilder({ page }).withTags(WCAG_TAGS))),
    ...(await findSplitWords(page)),
    ...(await findHorizontalOverflow(page)),
  ];
}
