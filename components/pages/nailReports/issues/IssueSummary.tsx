import { useNavigation } from "@react-navigation/native";

import { ListCard, ListRow } from "@/components/common";

import { ItemCard } from "../ItemCard";
import { formatReportTitle } from "../labels";
import type { LocalIssue } from "../services/localChanges";

type IssueSummaryProps = {
  issue: LocalIssue;
};

export function IssueSummary({ issue: { item, location, reportId, reportNumber } }: IssueSummaryProps) {
  const navigation = useNavigation();

  return (
    <>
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
