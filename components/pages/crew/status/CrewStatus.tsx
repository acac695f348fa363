import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, OptionSheet, toOption } from "@/components/common";
import { PendingQueryScreen } from "@/components/layout";
import { useAssignedProjects } from "@/components/pages/clock";
import { useLocalEntries } from "@/components/pages/hours";
import { useGetProjectsQuery, useGetRecentTimeEntriesQuery } from "@/services/api/offlineQueries";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useActiveProjects } from "@/services/useProjects";

import { ProjectCrew } from "./ProjectCrew";

type CrewStatusProps = {
  /** Defaults to the project of the user's latest entry. */
  projectId?: string;
};

export function CrewStatus({ projectId }: CrewStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = hasRole(useCurrentUser(), "admin");
  const projectsQuery = useGetProjectsQuery();
  const [firstAssignedProject] = useAssignedProjects();
  const lastEntry = useLocalEntries(useGetRecentTimeEntriesQuery().data).at(-1);
  const [selectedId, setSelectedId] = useState(projectId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const projects = useActiveProjects();
  const project =
    projects.find(({ id }) => id === (selectedId ?? lastEntry?.projectId)) ?? firstAssignedProject ?? projects[0];

  if (project === undefined) {
    const createAction = {
      label: t("projects.create"),
      icon: "plus",
      onPress: () => navigation.navigate("ProjectEditor"),
    };
    return (
      <PendingQueryScreen title={t("crew.title")} query={projectsQuery}>
        <EmptyState
          icon="helmet-safety"
          title={t("crew.noProject.title")}
          message={t(isAdmin ? "crew.noProject.adminMessage" : "crew.noProject.message")}
          action={isAdmin ? createAction : undefined}
        />
      </PendingQueryScreen>
    );
  }

  const pickerAction = {
    icon: "chevron-down",
    label: t("crew.changeProject"),
    onPress: () => setIsPickerVisible(true),
  };
  return (
    <>
      <ProjectCrew key={project.id} project={project} headerAction={projects.length > 1 ? pickerAction : undefined} />
      <OptionSheet
        isVisible={isPickerVisible}
        title={t("clock.job.project")}
        options={projects.map(toOption)}
        selectedValues={[project.id]}
        onSelect={setSelectedId}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
