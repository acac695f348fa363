import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useCompany } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useToday } from "@/services/useNow";
import { addCalendarDays, type Instant, toCalendarDate } from "@/utils/calendar";

/** Formats a day as "Today", "Yesterday", "Thursday, October 8", or "Oct 8, 2025" in another year. */
export function useDayHeadingFormatter(): (instant: Instant) => string {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { formatDate, formatLongDate } = useDateFormatter();
  const today = useToday();

  return useCallback(
    (instant) => {
      const date = toCalendarDate(instant, timeZone);
      const relativeDayNames = { [today]: t("common.today"), [addCalendarDays(today, -1)]: t("common.yesterday") };
      const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
      return relativeDayNames[date] ?? (isCurrentYear ? formatLongDate(instant) : formatDate(instant));
    },
    [formatDate, formatLongDate, t, timeZone, today],
  );
}
