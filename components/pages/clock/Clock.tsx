import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard, ListRow, Skeleton } from "@/components/common";
import { ErrorState, ScreenContainer, StaleDataNotice, SyncBanner } from "@/components/layout";
import { useOwnFaceTemplate, usePreloadFaceModel } from "@/components/pages/face";
import { isCountedEntry, JobRow, useLocalEntries } from "@/components/pages/hours";
import { theme } from "@/constants/theme";
import { useGetProjectsQuery, useGetRecentTimeEntriesQuery } from "@/services/api/offlineQueries";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useLocationTracker } from "@/services/useLocationTracker";
import { useToday } from "@/services/useNow";

import { ClockControls } from "./ClockControls";
import { ClockNotices } from "./ClockNotices";
import { FaceCheckHint } from "./FaceCheckHint";
import { NextJobCard } from "./NextJobCard";
import { PunchDialogs } from "./PunchDialogs";
import { TodayCard } from "./TodayCard";
import { useNextJob } from "./useNextJob";
import { usePunchFlow } from "./usePunchFlow";

/** `children` appear above the day's total, where a short screen shows them without scrolling. */
export function Clock({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatLongDate } = useDateFormatter();
  const today = useToday();
  const projectsQuery = useGetProjectsQuery();
  const entriesQuery = useGetRecentTimeEntriesQuery();
  const entries = useLocalEntries(entriesQuery.data);
  const countedEntries = entries.filter(isCountedEntry);
  const openEntry = countedEntries.findLast(({ outAt }) => outAt === null);
  const lastEntry = openEntry ?? countedEntries.at(-1);

  const tracker = useLocationTracker();
  const { clockInRequest, changeJob } = useNextJob(tracker, lastEntry);
  const flow = usePunchFlow(tracker, `${openEntry ? "during" : "after"}:${lastEntry?.id}`);
  const isEnrolled = useOwnFaceTemplate().status === "enrolled";
  usePreloadFaceModel();

  const isFaceCheckNext = isEnrolled && !openEntry && Boolean(clockInRequest) && flow.step.name !== "confirmed";
  const projectId = openEntry?.projectId ?? clockInRequest?.project.id;
  const crewAction = {
    icon: "users",
    label: t("crew.title"),
    onPress: () => navigation.navigate("CrewStatus", { projectId }),
  };
  const screenProps = {
    title: t("clock.title"),
    subtitle: formatLongDate(today),
    headerAction: hasRole(user, "foreman") ? crewAction : undefined,
    banner: <SyncBanner />,
    onRefresh: () =>
      Promise.all([projectsQuery.refetch(), entriesQuery.refetch(), tracker.refreshAccess({ canPrompt: false })]),
  };

  if (projectsQuery.data === undefined || entriesQuery.data === undefined) {
    const { error, isFetching } = projectsQuery.data === undefined ? projectsQuery : entriesQuery;
    return (
      <ScreenContainer {...screenProps}>
        {error ? <ErrorState error={error} isRetrying={isFetching} onRetry={screenProps.onRefresh} /> : <Skeleton />}
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      {...screenProps}
      footer={<ClockControls openEntry={openEntry} clockInRequest={clockInRequest} tracker={tracker} flow={flow} />}
      isFooterTransparent
    >
      {children}
      <ClockNotices lastEntry={lastEntry} firstAttempt={flow.firstAttempt} />
      <TodayCard entries={entries} openEntry={openEntry} lastEntry={lastEntry} nextProject={clockInRequest?.project} />
      {openEntry && (
        <ListCard>
          <JobRow projectName={openEntry.projectName} costCodeId={openEntry.costCodeId} />
        </ListCard>
      )}
      {!openEntry && clockInRequest && <NextJobCard job={clockInRequest} tracker={tracker} onChange={changeJob} />}
      {!openEntry && !clockInRequest && (
        <ListCard>
          <ListRow
            icon="helmet-safety"
            tone="warning"
            title={t("clock.noProject.rowTitle")}
            subtitle={t("clock.noProject.rowSubtitle")}
          />
        </ListCard>
      )}
      {entriesQuery.error && entriesQuery.fulfilledTimeStamp !== undefined && (
        <StaleDataNotice
          error={entriesQuery.error}
          updatedAtMs={entriesQuery.fulfilledTimeStamp}
          onRetry={screenProps.onRefresh}
        />
      )}
      {isFaceCheckNext && <FaceCheckHint style={styles.hint} />}
      <PunchDialogs flow={flow} fallbackLabel={t("face.check.askForeman")} onFallback={flow.askForeman} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  // The hint ends the scrolling content and cancels its bottom padding, so that it is next to the clock button.
  hint: { marginTop: "auto", marginBottom: -theme.spacing.lg, paddingTop: theme.spacing.sm },
});
