import { showToast } from "@/components/common";
import { getErrorMessage } from "@/services/i18n";

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "error");
}
