import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, EmptyState, ListCard } from "@/components/common";
import { QueryContent, ScreenContainer } from "@/components/layout";
import { SyncBanner } from "@/components/layout/SyncBanner";
import { useCompany, useCurrentUser } from "@/services/session";
import { useNow, useToday } from "@/services/useNow";
import { getWeekEnd, getWeekStart } from "@/utils/calendar";

import { CorrectionList } from "./corrections/CorrectionList";
import { isCountedEntry } from "./localEntries";
import { useGetCorrectionRequestsQuery } from "./services/api";
import { useLocalEntries } from "./useLocalEntries";
import { useTimesheet } from "./useTimesheet";
import { useWeekEntriesQuery } from "./useWeekEntriesQuery";
import { groupEntriesByDay } from "./week/dayGroups";
import { DayRow } from "./week/DayRow";
import { WeekNavigator } from "./week/WeekNavigator";
import { WeekSignOff } from "./week/WeekSignOff";
import { WeekTotals } from "./week/WeekTotals";

export function MyHours() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, weekStartDay } = useCompany();
  const nowMs = useNow();
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getWeekStart(today, weekStartDay));
  const weekEnd = getWeekEnd(weekStart);

  const entriesQuery = useWeekEntriesQuery(weekStart);
  const entries = useLocalEntries(entriesQuery.currentData);
  const timesheet = useTimesheet(entries, weekStart);
  const days = groupEntriesByDay(entries, timesheet.days, timeZone, nowMs);
  const countedEntries = days.flatMap((day) => day.entries).filter(isCountedEntry);

  const correctionsQuery = useGetCorrectionRequestsQuery({ userId: useCurrentUser().id });
  const corrections = correctionsQuery.data?.filter(({ date }) => weekStart <= date && date <= weekEnd);

  return (
    <ScreenContainer
      title={t("hours.title")}
      banner={<SyncBanner />}
      footer={
        countedEntries.length > 0 && (
          <WeekSignOff weekStart={weekStart} entries={countedEntries} workedMinutes={timesheet.workedMinutes} />
        )
      }
      onRefresh={() => Promise.all([entriesQuery.refetch(), correctionsQuery.refetch()])}
    >
      <Card>
        <WeekNavigator weekStart={weekStart} onChange={setWeekStart} />
        {entriesQuery.currentData && <WeekTotals timesheet={timesheet} />}
      </Card>
      <QueryContent query={entriesQuery}>
        {() => (
          <>
            {days.length === 0 && (
              <EmptyState icon="calendar-week" title={t("hours.empty.title")} message={t("hours.empty.message")} />
            )}
            <ListCard>
              {days.map((day) => (
                <DayRow key={day.date} day={day} nowMs={nowMs} />
              ))}
            </ListCard>
            <CorrectionList requests={corrections} />
            <Button
              variant="link"
              icon="flag"
              label={t("hours.report.title")}
              onPress={() => navigation.navigate("ReportProblem", { date: today <= weekEnd ? today : weekStart })}
            />
          </>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
