import "./setup";

export { getErrorCodeMessage, getErrorMessage } from "./errorMessages";
export { type Language, LANGUAGE_NAMES, LANGUAGES, restoreLanguage, saveLanguage, useLanguage } from "./language";
