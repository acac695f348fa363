import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, Text } from "@/components/common";
import { formatCostCode } from "@/components/pages/hours";
import { formatDuration } from "@/utils/format";

import { FigureBar } from "./FigureBar";
import type { FigureProps } from "./figureProps";

const COLLAPSED_ROW_COUNT = 6;

export function CostCodeCard({ summary: { costCodes, totals }, period }: FigureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? costCodes : costCodes.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card>
      <Text role="heading" variant="bodyMedium">
        {t("analytics.costCodes.title")}
      </Text>
      {visibleRows.map(({ costCode, workedMinutes }) => {
        const title = costCode ? formatCostCode(costCode) : t("analytics.costCodes.none");
        const filter = costCode ? { costCodeId: costCode.id } : ({ subset: "no_cost_code" } as const);
        return (
          <FigureBar
            key={title}
            label={title}
            valueLabel={formatDuration(workedMinutes)}
            valueVariant="bodyBold"
            value={workedMinutes}
            maxValue={totals.workedMinutes}
            color={costCode ? "primary" : "inputBorder"}
            onPress={() => navigation.navigate("AnalyticsHours", { ...period, title, ...filter })}
          />
        );
      })}
      {visibleRows.length < costCodes.length && (
        <Button variant="link" label={t("analytics.costCodes.showAll")} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
