import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, Notice } from "@/components/common";
import { QueryContent } from "@/components/layout";
import { formatTimeRange, useGetTimeEntriesQuery } from "@/components/pages/hours";
import { useCompany } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { getInstantRange, toCalendarDate } from "@/utils/calendar";

import { type Alert } from "./services/api";

type DayEntriesProps = {
  alert: Alert;
};

/** The worker's entries on the alert's day, which show whether they got on the clock after all. */
export function DayEntries({ alert }: DayEntriesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const formatter = useDateFormatter();
  const date = toCalendarDate(alert.occurredAt, timeZone);
  const query = useGetTimeEntriesQuery({ userId: alert.userId, ...getInstantRange(date, 1, timeZone) });

  return (
    <QueryContent query={query}>
      {(entries) =>
        entries.length === 0 ? (
          <Notice tone="neutral" title={t("alerts.details.noPunch")} message={t("alerts.details.noPunchHint")} />
        ) : (
          <ListCard>
            {entries.map(({ id, inAt, outAt, projectName }) => (
              <ListRow
                key={id}
                icon="clock"
                title={formatTimeRange(inAt, outAt, formatter)}
                subtitle={projectName}
                onPress={() => navigation.navigate("TimeEntry", { entryId: id })}
              />
            ))}
          </ListCard>
        )
      }
    </QueryContent>
  );
}
