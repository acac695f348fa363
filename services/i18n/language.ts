import { getLocales } from "expo-localization";
import { changeLanguage } from "i18next";
import { useTranslation } from "react-i18next";

import type { KeyValueStore } from "@/services/device";

export const LANGUAGES = ["en", "es"] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = "en";

/** Each language is named in itself, so these are not translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", es: "Español" };

const STORAGE_KEY = "language";

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return findSupportedLanguage([i18n.language]);
}

/** Applies the saved language or, when none is saved, the device's first supported one. */
export async function restoreLanguage(storage: KeyValueStore): Promise<void> {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  await changeLanguage(findSupportedLanguage([await storage.getItem(STORAGE_KEY), ...deviceLanguages]));
}

export async function saveLanguage(storage: KeyValueStore, language: Language): Promise<void> {
  await changeLanguage(language);
  await storage.setItem(STORAGE_KEY, language);
}

function findSupportedLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
