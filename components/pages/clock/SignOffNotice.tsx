import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { type LocalEntry, useGetSignedOffAtQuery } from "@/components/pages/hours";
import { useCompany, useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";
import { useProject } from "@/services/useProjects";
import { getWeekStart, listWeekDates, toCalendarDate } from "@/utils/calendar";

import { isWorkday } from "./workdays";

type SignOffNoticeProps = {
  /** The user's latest entry, which they have clocked out of. */
  entry: LocalEntry;
};

/** Asks for the week's sign-off once the shift of the project's last workday has synced. */
export function SignOffNotice({ entry }: SignOffNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const { timeZone, weekStartDay } = useCompany();
  const project = useProject(entry.projectId);
  const weekStart = getWeekStart(useToday(), weekStartDay);
  const lastWorkday = project && listWeekDates(weekStart).findLast((date) => isWorkday(project, date));
  const isDue =
    entry.syncState === "synced" && lastWorkday !== undefined && toCalendarDate(entry.inAt, timeZone) >= lastWorkday;
  const { currentData: signedOffAt } = useGetSignedOffAtQuery({ userId, weekStart }, { skip: !isDue });

  if (!isDue || signedOffAt !== null) {
    return null;
  }
  return (
    <Notice
      icon="calendar-check"
      title={t("clock.signOff.title")}
      message={t("clock.signOff.message")}
      onPress={() => navigation.navigate("MyHours")}
    />
  );
}
