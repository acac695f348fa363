import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ListCard, SegmentedControl, Skeleton } from "@/components/common";
import { AccessDeniedState, QueryContent, ScreenContainer, SyncBanner } from "@/components/layout";
import {
  CostCodeRow,
  getCrewWorker,
  type HelpCause,
  LocationStatusRow,
  PunchDialogs,
  type PunchRequest,
  useActiveCostCodes,
} from "@/components/pages/clock";
import { usePreloadFaceModel } from "@/components/pages/face";
import type { RootStackParamList } from "@/constants/routes";
import { useCurrentUser } from "@/services/session";
import { useLocationTracker } from "@/services/useLocationTracker";
import type { BreakTimes } from "@/utils/workedTime";

import { type CrewMember, getNextBreakPunchType, isBreakPunch, isExpectedPunch, isOnClock } from "../crewMembers";
import { MemberList } from "../MemberList";
import { useSaveCrewProject } from "../offlineCrews";
import { useCrew } from "../useCrew";
import { BreakOptions } from "./BreakOptions";
import { CrewModeFooter } from "./CrewModeFooter";
import { UnexpectedPunchSheet } from "./UnexpectedPunchSheet";
import { useCrewPunchSteps } from "./useCrewPunchSteps";
import { WorkerRow } from "./WorkerRow";

const TABS = ["clock_in", "break", "clock_out"] as const;

/** The direction is chosen once for the whole line, so that a second tap on a name cannot undo its punch. */
export function CrewMode({ projectId, punchType: initialPunchType }: RootStackParamList["CrewMode"]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { project, query, members } = useCrew(projectId);
  const tracker = useLocationTracker();
  const flow = useCrewPunchSteps(tracker);
  const hasCostCodes = useActiveCostCodes().length > 0;
  const [punchType, setPunchType] = useState(initialPunchType);
  const [breakType, setBreakType] = useState<BreakTimes["type"]>("meal");
  const [costCodeId, setCostCodeId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState("");
  const [unexpectedWorker, setUnexpectedWorker] = useState<CrewMember>();
  usePreloadFaceModel();
  useSaveCrewProject(projectId);

  if (project === undefined || flow.areTemplatesLoading) {
    return (
      <ScreenContainer title={t("crew.mode.title")}>{project ? <Skeleton /> : <AccessDeniedState />}</ScreenContainer>
    );
  }

  // A break has no face check, so a punch must not move any row, or the next tap could hit another worker.
  const isPrompted = (member: CrewMember) =>
    isBreakPunch(punchType) ? isOnClock(member) : isExpectedPunch(member, punchType);
  const workers = members
    .filter(({ userId }) => userId !== user.id)
    .sort(
      (first, second) =>
        Number(isPrompted(second)) - Number(isPrompted(first)) || first.name.localeCompare(second.name),
    );
  const selectedTab = isBreakPunch(punchType) ? "break" : punchType;
  const othersTitle = t(`crew.mode.others.${punchType === "clock_in" ? "clockedIn" : "notClockedIn"}`);
  const locatingUserId = flow.step.name === "locating" ? getCrewWorker(flow.step.request)?.userId : undefined;

  const startPunch = (worker: CrewMember) => {
    Keyboard.dismiss();
    setSearchText("");
    if (punchType === "break_start") {
      void flow.saveUncheckedPunch({ type: "crew_break_start", userId: worker.userId, breakType });
    } else if (punchType === "break_end") {
      void flow.saveUncheckedPunch({ type: "crew_break_end", userId: worker.userId });
    } else {
      void flow.startPunch({ type: `crew_${punchType}`, project, costCodeId, worker });
    }
  };

  function openRecordTime(request: PunchRequest, cause: HelpCause) {
    const worker = getCrewWorker(request);
    flow.resetFlow();
    if (worker && !isBreakPunch(punchType)) {
      const refusedPunch = { punchType, costCodeId, reason: t(`crew.causes.${cause}`) };
      navigation.navigate("RecordTime", { projectId, userId: worker.userId, refusedPunch });
    }
  }

  const clockInCard = (
    <ListCard>
      <LocationStatusRow tracker={tracker} project={project} />
      {hasCostCodes && <CostCodeRow costCodeId={costCodeId} onChange={setCostCodeId} />}
    </ListCard>
  );

  return (
    <ScreenContainer
      title={t("crew.mode.title")}
      subtitle={project.name}
      isScrollable={false}
      footer={<CrewModeFooter flow={flow} members={members} />}
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`crew.mode.tabs.${value}`) }))}
        value={selectedTab}
        onChange={(tab) => setPunchType(tab === "break" ? getNextBreakPunchType(workers) : tab)}
      />
      <QueryContent query={query}>
        {() => (
          <MemberList
            key={selectedTab}
            members={workers}
            getSectionTitle={(member) => (isPrompted(member) ? t("crew.mode.prompt") : othersTitle)}
            renderMember={(member) => (
              <WorkerRow
                member={member}
                punchType={punchType}
                breakType={breakType}
                isLocating={member.userId === locatingUserId}
                onPress={() => (isExpectedPunch(member, punchType) ? startPunch(member) : setUnexpectedWorker(member))}
              />
            )}
            header={
              <>
                {isBreakPunch(punchType) ? (
                  <BreakOptions
                    punchType={punchType}
                    breakType={breakType}
                    onPunchTypeChange={setPunchType}
                    onBreakTypeChange={setBreakType}
                  />
                ) : (
                  <SyncBanner />
                )}
                {punchType === "clock_in" && clockInCard}
              </>
            }
            searchText={searchText}
            onSearchTextChange={setSearchText}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {unexpectedWorker && (
        <UnexpectedPunchSheet
          member={unexpectedWorker}
          punchType={punchType}
          onConfirm={() => startPunch(unexpectedWorker)}
          onClose={() => setUnexpectedWorker(undefined)}
        />
      )}
      <PunchDialogs flow={flow} fallbackLabel={t("crew.record.title")} onFallback={openRecordTime} />
    </ScreenContainer>
  );
}
