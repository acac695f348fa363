import { t } from "i18next";

/** Words a rejection `code` of `POST /sync` for any reader: the worker, a foreman or the reviewing PM. */
export function getRejectionMessage(code: string): string {
  const messages: Record<string, string> = t("sync.rejections", { returnObjects: true });
  return messages[code] ?? t("sync.rejections.processing_failed");
}
