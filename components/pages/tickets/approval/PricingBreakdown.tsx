import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeading, Text } from "@/components/common";
import { formatMoney } from "@/utils/format";

import type { TicketPricing } from "../services/api";
import { LINE_KINDS } from "../ticket";

type PricingBreakdownProps = { pricing: TicketPricing };

/** For `pricing` whose labor is all priced. */
export function PricingBreakdown({ pricing }: PricingBreakdownProps) {
  const { t } = useTranslation();
  const amounts = LINE_KINDS.flatMap((kind) => [
    { label: t(`tickets.lines.${kind}.title`), cents: pricing[`${kind}Cents`] },
    {
      label: `${t(`projects.billing.${kind}MarkupPercent`)} (${pricing[`${kind}MarkupPercent`]}%)`,
      cents: pricing[`${kind}MarkupCents`],
    },
  ]);

  return (
    <>
      <SectionHeading title={t("tickets.approval.billing")} />
      <ListCard>
        {pricing.labor.map(({ lineId, name, rateClassName, hours, hourlyRateCents, amountCents }) => (
          <ListRow
            key={lineId}
            title={name}
            subtitle={`${rateClassName} · ${hours} h × ${formatMoney(hourlyRateCents ?? 0)}`}
            trailing={<Text variant="bodyMedium">{formatMoney(amountCents ?? 0)}</Text>}
          />
        ))}
      </ListCard>
      <ListCard>
        {amounts
          .filter(({ cents }) => cents > 0)
          .map(({ label, cents }) => (
            <ListRow key={label} title={label} trailing={<Text variant="bodyMedium">{formatMoney(cents)}</Text>} />
          ))}
      </ListCard>
    </>
  );
}
