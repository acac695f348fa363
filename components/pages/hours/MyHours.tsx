import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "@/components/common";
import { ScreenContainer, SyncBanner } from "@/components/layout";
import { useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";

import { useWeek } from "./week/useWeek";
import { WeekHours } from "./week/WeekHours";
import { WeekSignOff } from "./week/WeekSignOff";

export function MyHours() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const week = useWeek(useCurrentUser().id, useToday());
  const { weekStart, countedEntries, timesheet } = week;

  return (
    <ScreenContainer
      title={t("hours.title")}
      banner={<SyncBanner />}
      footer={
        countedEntries.length > 0 && (
          <WeekSignOff weekStart={weekStart} entries={countedEntries} workedMinutes={timesheet.workedMinutes} />
        )
      }
      onRefresh={week.refetch}
    >
      <WeekHours
        week={week}
        emptyState={
          <EmptyState icon="calendar-week" title={t("hours.empty.title")} message={t("hours.empty.message")} />
        }
      >
        <Button
          variant="link"
          icon="flag"
          label={t("hours.report.title")}
          onPress={() => navigation.navigate("ReportProblem", { date: week.defaultDate })}
        />
      </WeekHours>
    </ScreenContainer>
  );
}
