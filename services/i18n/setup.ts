import { use as registerPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { z } from "zod";

import * as en from "@/locales/en";
import * as es from "@/locales/es";

import { getValidationMessage } from "./errorMessages";
import { DEFAULT_LANGUAGE } from "./language";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void registerPlugin(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Brien.
  interpolation: { escapeValue: false },
});

z.config({ customError: getValidationMessage });
