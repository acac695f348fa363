import { t } from "i18next";

import { formatMoney } from "@/utils/format";

import type { RateClass } from "../services/api";

export function formatRate({ hourlyRateCents }: RateClass): string {
  return hourlyRateCents === null ? t("tickets.rateClasses.unpriced") : `${formatMoney(hourlyRateCents)}/h`;
}
