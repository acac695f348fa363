import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { PendingQueryScreen } from "@/components/layout";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { useUserRecord } from "@/services/storage/userRecords";
import { useActiveProjects } from "@/services/useProjects";

import { ProjectAnalytics } from "./ProjectAnalytics";

export function Analytics() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectsQuery = useGetProjectsQuery();
  const [selectedProjectId, saveSelectedProjectId] = useUserRecord<string>("analyticsProjectId.v1");
  const projects = useActiveProjects();
  const project = projects.find(({ id }) => id === selectedProjectId) ?? projects[0];

  if (project === undefined) {
    return (
      <PendingQueryScreen title={t("analytics.title")} query={projectsQuery}>
        <EmptyState
          icon="chart-column"
          title={t("analytics.noProjects.title")}
          message={t("analytics.noProjects.message")}
          action={{ label: t("analytics.noProjects.action"), onPress: () => navigation.navigate("Projects") }}
        />
      </PendingQueryScreen>
    );
  }
  return <ProjectAnalytics projectId={project.id} onProjectChange={saveSelectedProjectId} />;
}
