import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { IconButtonProps } from "@/components/common";
import { QueryContent, ScreenContainer, SyncBanner } from "@/components/layout";
import type { Project } from "@/services/api/types";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useNow } from "@/services/useNow";

import type { CrewMember } from "../crewMembers";
import { MemberList } from "../MemberList";
import { useCrew } from "../useCrew";
import { CrewCounts } from "./CrewCounts";
import { CrewModeButtons } from "./CrewModeButtons";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { getSection, sortBySection } from "./sections";

type ProjectCrewProps = {
  project: Project;
  headerAction?: IconButtonProps;
};

export function ProjectCrew({ project, headerAction }: ProjectCrewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const nowMs = useNow();
  const projectId = project.id;
  const { query, members } = useCrew(projectId);
  const [searchText, setSearchText] = useState("");
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const selectedMember = members.find(({ userId }) => userId === selectedUserId);

  const workers = members.filter(({ userId }) => userId !== user.id);
  // The server sends a crew's face templates only to a user who is on the project.
  const canUseCrewMode = workers.length > 0 && project.assignedUserIds.includes(user.id);
  const addWorkersAction = {
    label: t("crew.empty.action"),
    icon: "user-plus",
    onPress: () => navigation.navigate("ProjectEditor", { projectId }),
  };

  function getMemberProps(member: CrewMember) {
    function openRecordTime() {
      setSelectedUserId(undefined);
      navigation.navigate("RecordTime", { projectId, userId: member.userId });
    }
    return { member, nowMs, onRecord: member.userId === user.id ? undefined : openRecordTime };
  }

  return (
    <ScreenContainer
      title={t("crew.title")}
      subtitle={project.name}
      headerAction={headerAction}
      isScrollable={false}
      footer={canUseCrewMode && <CrewModeButtons projectId={projectId} workers={workers} />}
    >
      <QueryContent query={query}>
        {() => (
          <MemberList
            members={sortBySection(members)}
            getSectionTitle={(member) => t(`crew.sections.${getSection(member)}`)}
            renderMember={(member) => (
              <MemberRow {...getMemberProps(member)} onPress={() => setSelectedUserId(member.userId)} />
            )}
            header={
              <>
                <SyncBanner />
                <CrewCounts members={members} />
              </>
            }
            emptyAction={hasRole(user, "admin") ? addWorkersAction : undefined}
            searchText={searchText}
            onSearchTextChange={setSearchText}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {selectedMember && (
        <MemberSheet {...getMemberProps(selectedMember)} onClose={() => setSelectedUserId(undefined)} />
      )}
    </ScreenContainer>
  );
}
