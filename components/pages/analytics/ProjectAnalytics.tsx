import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl, Text } from "@/components/common";
import { ProjectFilterScreen, QueryContent } from "@/components/layout";
import { useDateFormatter } from "@/services/useDateFormatter";

import { CostCard } from "./figures/CostCard";
import { CostCodeCard } from "./figures/CostCodeCard";
import { SummaryTiles } from "./figures/SummaryTiles";
import { WeeklyHoursCard } from "./figures/WeeklyHoursCard";
import { type DayCount, useGetProjectSummaryQuery } from "./services/api";

const DAY_COUNTS: DayCount[] = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

type ProjectAnalyticsProps = {
  projectId: string;
  onProjectChange: (projectId: string | undefined) => unknown;
};

export function ProjectAnalytics({ projectId, onProjectChange }: ProjectAnalyticsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useDateFormatter();
  const [days, setDays] = useState<DayCount>(DEFAULT_DAY_COUNT);
  const period = { projectId, days };
  const query = useGetProjectSummaryQuery(period, { refetchOnMountOrArgChange: true });
  const { refetch } = query;

  // A record opened from a figure may have been edited.
  useEffect(() => navigation.addListener("focus", () => void refetch()), [navigation, refetch]);

  return (
    <ProjectFilterScreen
      title={t("analytics.title")}
      projectId={projectId}
      onProjectChange={onProjectChange}
      hasAllProjectsOption={false}
      onRefresh={refetch}
    >
      <SegmentedControl
        options={DAY_COUNTS.map((value) => ({ value, label: t("analytics.period", { days: value }) }))}
        value={days}
        onChange={setDays}
      />
      <QueryContent query={query}>
        {(summary) => (
          <>
            <WeeklyHoursCard summary={summary} period={period} />
            <CostCard summary={summary} period={period} />
            <SummaryTiles summary={summary} period={period} />
            {summary.costCodes.length > 0 && <CostCodeCard summary={summary} period={period} />}
            <Text variant="caption" color="textSecondary" align="center">
              {t("analytics.footnote", { range: formatDateRange(summary.startDate, summary.endDate) })}
            </Text>
          </>
        )}
      </QueryContent>
    </ProjectFilterScreen>
  );
}
