import { readdirSync } from "node:fs";
import path from "node:path";

import * as en from "@/locales/en";
import * as es from "@/locales/es";

function flattenMessages(node: object, prefix = ""): [key: string, message: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" ? [[`${prefix}${name}`, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(messages: object): Record<string, Set<string>> {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, message]) => [key, new Set(message.match(/{{.+?}}/g))]),
  );
}

test("English and Spanish have the same keys and placeholders", () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test("no message is blank", () => {
  expect(flattenMessages({ en, es }).filter(([, message]) => message.trim() === "")).toEqual([]);
});

test("every locale file is exported by its index", () => {
  const fileNames = readdirSync(path.join(__dirname, "../../../locales/en")).filter((name) => name.endsWith(".json"));

  expect(
    Object.keys(en)
      .map((name) => `${name}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});
