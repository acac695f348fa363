import { t } from "i18next";
import type { z } from "zod";

import { errors } from "@/locales/en";
import { toApiError } from "@/services/api/errors";

type ErrorCode = keyof typeof errors;

export function getErrorCodeMessage(code: string, fallbackCode: ErrorCode = "unexpected_error"): string {
  return t(`errors.${isErrorCode(code) ? code : fallbackCode}`);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(toApiError(error).code);
}

export function translateFormError(error: unknown): { message: string; fieldMessages: Record<string, string> } {
  const { code, fields } = toApiError(error);
  const fieldEntries = Object.entries(fields).map(([name, fieldCode]) => [
    name,
    getErrorCodeMessage(fieldCode, "invalid"),
  ]);
  return { message: getErrorCodeMessage(code), fieldMessages: Object.fromEntries(fieldEntries) };
}

/** The message for a Zod issue whose schema sets none. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === "" || issue.input === null || issue.input === undefined) {
    return t("errors.required");
  }
  if (issue.code === "too_small" && issue.origin === "array") {
    return t("common.validation.chooseAtLeastOne");
  }
  if (issue.code === "too_big" && issue.origin === "string") {
    return t("common.validation.maxLength", { maxLength: Number(issue.maximum) });
  }
  if (issue.code === "invalid_format" && issue.format === "email") {
    return t("common.validation.email");
  }
  return t("errors.invalid");
}

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errors, code);
}
