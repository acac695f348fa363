import { toApiError } from "@/services/api/errors";

/** A token or a base64 image, which native modules quote in their errors. */
const ENCODED_DATA_PATTERN = /[A-Za-z0-9+/=]{40,}/g;
const NUMBER_LIST_PATTERN = /(-?\d[\d.e-]*,\s*){8,}-?\d[\d.e-]*/g;

function redactSecrets(text: string): string {
  return text.replace(ENCODED_DATA_PATTERN, "[redacted]").replace(NUMBER_LIST_PATTERN, "[redacted]");
}

/** Returns a copy of `error` without attached requests, tokens, images or face templates. */
export function createCrashReport(error: unknown): Error {
  if (!(error instanceof Error)) {
    // An API error is reported by its code, because its detail can quote the user's input.
    return new Error(toApiError(error).code);
  }
  const message = redactSecrets(error.message);
  const stack = error.stack?.replace(error.message, () => message);
  return Object.assign(new Error(message), { name: error.name, stack });
}
