import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common";
import { GroupedList, QueryContent, ScreenContainer } from "@/components/layout";
import { usePdfSharing } from "@/components/pages/fieldRecords";

import { ItemCard } from "../ItemCard";
import { formatReportTitle } from "../labels";
import { ReportSummary } from "./ReportSummary";
import type { NailItem } from "../services/api";
import { useNailReport } from "../services/queries";

type NailReportDetailsProps = {
  reportId: string;
};

export function NailReportDetails({ reportId }: NailReportDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNailReport(reportId);
  const { number, projectName, status } = query.currentData ?? {};
  const title = formatReportTitle(number);
  const { shareAction, isSharing } = usePdfSharing({ url: `/nail-reports/${reportId}/pdf`, title });

  const shareButton = status === "submitted" && (
    <Button {...shareAction} isLoading={isSharing} disabled={number === null} />
  );

  function renderItem([index, item]: [number, NailItem]) {
    const hasOpenIssue = status === "submitted" && item.result === "fail" && item.resolution === null;
    return (
      <ItemCard item={item} index={index}>
        {hasOpenIssue && (
          <Button
            variant="tonal"
            icon="hammer"
            label={t("nailReports.issues.resolve")}
            onPress={() => navigation.navigate("NailIssue", { issueId: item.id })}
          />
        )}
      </ItemCard>
    );
  }

  return (
    <ScreenContainer title={title} subtitle={projectName} footer={shareButton} isScrollable={false}>
      <QueryContent query={query}>
        {(report) => (
          <GroupedList
            items={[...report.items.entries()]}
            variant="cards"
            header={<ReportSummary report={report} />}
            getKey={([, item]) => item.id}
            renderItem={renderItem}
            emptyState={null}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
