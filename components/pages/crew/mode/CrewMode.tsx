import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmationSheet, ListCard, SegmentedControl, Skeleton } from "@/components/common";
import { AccessDeniedState, QueryContent, ScreenContainer } from "@/components/layout";
import { SyncBanner } from "@/components/layout/SyncBanner";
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

import { type CrewMember, isExpectedPunch, PUNCH_TYPES } from "../crewMembers";
import { MemberList } from "../MemberList";
import { useSaveCrewProject } from "../offlineCrews";
import { useCrew } from "../useCrew";
import { CrewModeFooter } from "./CrewModeFooter";
import { useCrewPunchSteps } from "./useCrewPunchSteps";
import { WorkerRow } from "./WorkerRow";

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

  const isExpected = (member: CrewMember) => isExpectedPunch(member, punchType);
  const workers = members
    .filter(({ userId }) => userId !== user.id)
    .sort(
      (first, second) =>
        Number(isExpected(second)) - Number(isExpected(first)) || first.name.localeCompare(second.name),
    );
  const locatingUserId = flow.step.name === "locating" ? getCrewWorker(flow.step.request)?.userId : undefined;

  const startPunch = (worker: CrewMember) => {
    Keyboard.dismiss();
    setSearchText("");
    void flow.startPunch({ type: `crew_${punchType}`, project, costCodeId, worker });
  };

  function openRecordTime(request: PunchRequest, cause: HelpCause) {
    const worker = getCrewWorker(request);
    const refusedPunch = { punchType, costCodeId, reason: t(`crew.causes.${cause}`) };
    flow.resetFlow();
    if (worker) {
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
        options={PUNCH_TYPES.map((value) => ({ value, label: t(`crew.mode.actions.${value}`) }))}
        value={punchType}
        onChange={setPunchType}
      />
      <QueryContent query={query}>
        {() => (
          <MemberList
            key={punchType}
            members={workers}
            getSectionTitle={(member) => t(isExpected(member) ? "crew.mode.prompt" : `crew.mode.others.${punchType}`)}
            renderMember={(member) => (
              <WorkerRow
                member={member}
                punchType={punchType}
                isLocating={member.userId === locatingUserId}
                onPress={() => (isExpected(member) ? startPunch(member) : setUnexpectedWorker(member))}
              />
            )}
            header={
              <>
                <SyncBanner />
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
        <ConfirmationSheet
          isVisible
          title={t(`crew.mode.unexpected.${unexpectedWorker.state === "other_project" ? "other_project" : punchType}`, {
            name: unexpectedWorker.name,
          })}
          message={t("crew.mode.unexpected.message")}
          confirmLabel={t("crew.mode.unexpected.confirm")}
          onConfirm={() => startPunch(unexpectedWorker)}
          onClose={() => setUnexpectedWorker(undefined)}
        />
      )}
      <PunchDialogs flow={flow} fallbackLabel={t("crew.record.title")} onFallback={openRecordTime} />
    </ScreenContainer>
  );
}
