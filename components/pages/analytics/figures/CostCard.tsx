import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card, Notice, Text } from "@/components/common";
import { formatDuration, formatMoney } from "@/utils/format";

import { FigureBar } from "./FigureBar";
import type { FigureProps } from "./figureProps";

export function CostCard({ summary, period }: FigureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { laborCostCents, isLaborCostWithheld, unratedMinutes, billedCents } = summary;
  const maxCents = Math.max(laborCostCents ?? 0, billedCents);
  const missingCostLabel = t(isLaborCostWithheld ? "analytics.cost.withheld" : "analytics.cost.noRates");

  function openUnratedHours() {
    navigation.navigate("AnalyticsHours", {
      ...period,
      title: t("analytics.cost.unratedTitle"),
      subset: "no_pay_rate",
    });
  }

  return (
    <Card>
      <Text role="heading" variant="bodyMedium">
        {t("analytics.cost.title")}
      </Text>
      <FigureBar
        label={t("analytics.cost.labor")}
        valueLabel={laborCostCents === null ? missingCostLabel : formatMoney(laborCostCents)}
        valueVariant={laborCostCents === null ? "bodyMedium" : "amount"}
        value={laborCostCents ?? 0}
        maxValue={maxCents}
        onPress={() => navigation.navigate("AnalyticsHours", { ...period, title: t("analytics.allHours") })}
      />
      <FigureBar
        label={t("analytics.billed.title")}
        valueLabel={formatMoney(billedCents)}
        value={billedCents}
        maxValue={maxCents}
        color="success"
        onPress={() => navigation.navigate("AnalyticsTickets", period)}
      />
      <Text variant="caption" color="textSecondary">
        {t(isLaborCostWithheld ? "analytics.cost.withheldReason" : "analytics.cost.estimate")}
      </Text>
      {unratedMinutes > 0 && (
        <Notice
          tone="warning"
          title={t("analytics.cost.unrated", { duration: formatDuration(unratedMinutes) })}
          message={t("analytics.cost.unratedMessage")}
          onPress={openUnratedHours}
        />
      )}
    </Card>
  );
}
