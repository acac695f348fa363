import { useMemo } from "react";

import { useLanguage } from "@/services/i18n";
import { useCompany } from "@/services/session";
import { createDateFormatter, type DateFormatter } from "@/utils/format";

/** Formats in the user's language and the company's time zone. */
export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  const { timeZone } = useCompany();
  return useMemo(() => createDateFormatter(language, timeZone), [language, timeZone]);
}
