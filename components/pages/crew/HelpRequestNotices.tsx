import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useCurrentUser } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";

import { useCrewProjectIds } from "./offlineCrews";
import { useCrew } from "./useCrew";

/** Shows each unanswered "Ask my foreman" on the user's projects. */
export function HelpRequestNotices() {
  return useCrewProjectIds().map((projectId) => <ProjectHelpRequests key={projectId} projectId={projectId} />);
}

type ProjectHelpRequestsProps = {
  projectId: string;
};

function ProjectHelpRequests({ projectId }: ProjectHelpRequestsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const signedInUserId = useCurrentUser().id;
  const colleagues = useCrew(projectId).members.filter(({ userId }) => userId !== signedInUserId);

  return colleagues.map(
    ({ userId, name, helpRequest }) =>
      helpRequest && (
        <Notice
          key={userId}
          tone="warning"
          icon="user-clock"
          title={name}
          message={t(`crew.helpRequests.${helpRequest.punchType}`, { time: formatTime(helpRequest.firstAttemptAt) })}
          onPress={() => navigation.navigate("RecordTime", { projectId, userId })}
        />
      ),
  );
}
