import type { PropsWithChildren, ReactNode } from "react";

import { Card, ListCard } from "@/components/common";
import { QueryContent } from "@/components/layout";

import { DayRow } from "./DayRow";
import type { Week } from "./useWeek";
import { WeekNavigator } from "./WeekNavigator";
import { WeekTotals } from "./WeekTotals";
import { CorrectionList } from "../corrections/CorrectionList";

type WeekHoursProps = PropsWithChildren<{
  week: Week;
  emptyState: ReactNode;
}>;

/** One person's totals, entries and reported problems, followed by `children`. */
export function WeekHours({ week, emptyState, children }: WeekHoursProps) {
  const { entriesQuery, days, nowMs } = week;

  return (
    <>
      <Card>
        <WeekNavigator weekStart={week.weekStart} onChange={week.setWeekStart} />
        {entriesQuery.currentData && <WeekTotals timesheet={week.timesheet} />}
      </Card>
      <QueryContent query={entriesQuery}>
        {() => (
          <>
            {days.length === 0 && emptyState}
            <ListCard>
              {days.map((day) => (
                <DayRow key={day.date} day={day} nowMs={nowMs} />
              ))}
            </ListCard>
            <CorrectionList requests={week.corrections} />
            {children}
          </>
        )}
      </QueryContent>
    </>
  );
}
