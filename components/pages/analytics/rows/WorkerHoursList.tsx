import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar, EmptyState, ListRow, Text } from "@/components/common";
import { PaginatedList } from "@/components/layout";
import { listOvertimeLabels } from "@/components/pages/hours";
import type { Schemas } from "@/services/api/types";
import { useToday } from "@/services/useNow";
import { formatDuration } from "@/utils/format";

import { PeriodScreen } from "./PeriodScreen";
import { useGetWorkerHoursInfiniteQuery, type WorkerHoursQuery } from "../services/api";

type WorkerHoursListProps = WorkerHoursQuery & { title: string };

export function WorkerHoursList({ title, ...filter }: WorkerHoursListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useGetWorkerHoursInfiniteQuery(filter, { refetchOnMountOrArgChange: true });

  function renderWorker(worker: Schemas["WorkerHours"]) {
    const { userId, userName, trade, workedMinutes } = worker;
    const details = [trade, ...listOvertimeLabels(worker)];
    return (
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={details.filter(Boolean).join("\n")}
        trailing={<Text variant="bodyBold">{formatDuration(workedMinutes)}</Text>}
        onPress={() => navigation.navigate("PersonTimesheet", { userId, userName, date: filter.week ?? today })}
      />
    );
  }

  return (
    <PeriodScreen title={title} period={filter}>
      <PaginatedList
        query={query}
        getKey={({ userId }) => userId}
        renderItem={renderWorker}
        emptyState={
          <EmptyState icon="clock" title={t("analytics.noWorkers")} message={t("analytics.tryOtherPeriod")} />
        }
      />
    </PeriodScreen>
  );
}
