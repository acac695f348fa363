import { useTranslation } from "react-i18next";

import { AccessDeniedState, PendingQueryScreen } from "@/components/layout";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";

import { ProjectForm } from "./ProjectForm";

type ProjectEditorProps = {
  projectId: string;
};

export function ProjectEditor({ projectId }: ProjectEditorProps) {
  const { t } = useTranslation();
  const query = useGetProjectsQuery();
  const project = query.data?.find(({ id }) => id === projectId);

  if (project) {
    return <ProjectForm key={project.id} project={project} />;
  }
  return (
    <PendingQueryScreen title={t("projects.edit")} query={query}>
      <AccessDeniedState />
    </PendingQueryScreen>
  );
}
