import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, Notice } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { useWeek, WeekHours } from "@/components/pages/hours";
import type { RootStackParamList } from "@/constants/routes";
import { useCurrentUser } from "@/services/session";

import { canDecideTime } from "../permissions";
import { ApproveWeekButton } from "./ApproveWeekButton";

/** Opens on the week that contains `date`. */
export function PersonTimesheet({ userId, userName, date }: RootStackParamList["PersonTimesheet"]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canDecide = canDecideTime(useCurrentUser(), userId);
  const week = useWeek(userId, date);
  const hasUnapprovedEntry = week.countedEntries.some(({ status }) => status !== "approved");

  const addAction = {
    icon: "plus",
    label: t("timesheets.editor.addTitle"),
    onPress: () => navigation.navigate("AddEntry", { userId, date: week.defaultDate }),
  };
  const approval = canDecide ? (
    <ApproveWeekButton filter={{ userId, weekStart: week.weekStart }} />
  ) : (
    <Notice tone="neutral" message={t("errors.own_time")} />
  );

  return (
    <ScreenContainer
      title={userName}
      subtitle={t("timesheets.week.personTitle")}
      headerAction={canDecide ? addAction : undefined}
      footer={hasUnapprovedEntry && approval}
      onRefresh={week.refetch}
    >
      <WeekHours
        week={week}
        emptyState={
          <EmptyState icon="calendar-week" title={t("hours.empty.title")} action={canDecide ? addAction : undefined} />
        }
      />
    </ScreenContainer>
  );
}
