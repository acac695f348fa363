import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, Notice } from "@/components/common";

import { ItemCard } from "../ItemCard";
import { formatReportTitle } from "../labels";
import type { LocalIssue } from "../services/localChanges";

type IssueSummaryProps = {
  issue: LocalIssue;
};

export function IssueSummary({ issue: { item, location, reportId, reportNumber } }: IssueSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {item.resolution !== null && <Notice tone="success" message={t("nailReports.issues.resolved")} />}
      <ListCard>
        <ListRow
          icon="location-dot"
          title={location}
          subtitle={formatReportTitle(reportNumber)}
          onPress={() => navigation.navigate("NailReport", { reportId }, { pop: true })}
        />
      </ListCard>
      <ItemCard item={item} />
    </>
  );
}
