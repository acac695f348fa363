import { getLocales, type Locale } from "expo-localization";
import i18next from "i18next";

import { createMemoryStore } from "@/dev/fakes/keyValueStores";
import { restoreLanguage, saveLanguage } from "@/services/i18n";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

function setDeviceLanguage(languageCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode } as Locale]);
}

test("the first start uses the device's language", async () => {
  setDeviceLanguage("es");

  await restoreLanguage(createMemoryStore());

  expect(i18next.language).toBe("es");
});

test("an unsupported device language falls back to English", async () => {
  setDeviceLanguage("pl");

  await restoreLanguage(createMemoryStore());

  expect(i18next.language).toBe("en");
});

test("a saved language overrides the device's", async () => {
  const storage = createMemoryStore();
  setDeviceLanguage("es");
  await saveLanguage(storage, "en");

  await restoreLanguage(storage);

  expect(i18next.language).toBe("en");
});
