import "./setup";

export { getErrorCodeMessage, getErrorMessage, translateFormError } from "./errorMessages";
export { type Language, LANGUAGE_NAMES, LANGUAGES, restoreLanguage, saveLanguage, useLanguage } from "./language";
