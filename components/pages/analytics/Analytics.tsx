import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { QueryContent, ScreenContainer } from "@/components/layout";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { useUserRecord } from "@/services/storage/userRecords";

import { ProjectAnalytics } from "./ProjectAnalytics";

export function Analytics() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectsQuery = useGetProjectsQuery();
  const [selectedProjectId, saveSelectedProjectId] = useUserRecord<string>("analyticsProjectId.v1");
  const projects = projectsQuery.data?.filter(({ status }) => status === "active") ?? [];
  const project = projects.find(({ id }) => id === selectedProjectId) ?? projects[0];

  if (project === undefined) {
    return (
      <ScreenContainer title={t("analytics.title")}>
        <QueryContent query={projectsQuery}>
          {() => (
            <EmptyState
              icon="chart-column"
              title={t("analytics.noProjects.title")}
              message={t("analytics.noProjects.message")}
              action={{ label: t("analytics.noProjects.action"), onPress: () => navigation.navigate("Projects") }}
            />
          )}
        </QueryContent>
      </ScreenContainer>
    );
  }
  return <ProjectAnalytics projectId={project.id} onProjectChange={saveSelectedProjectId} />;
}
