import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type Action, Button, EmptyState, ListRow } from "@/components/common";
import { GroupedList, QueryContent, ScreenContainer } from "@/components/layout";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import type { Project } from "@/services/api/types";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { formatTimeOfDay } from "@/utils/format";
import { joinLabels } from "@/utils/labels";

export function ProjectList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetProjectsQuery();
  const canCreate = hasRole(useCurrentUser(), "admin");
  const hasProjects = Boolean(query.data?.length);
  const createAction: Action = {
    label: t("projects.create"),
    icon: "plus",
    onPress: () => navigation.navigate("ProjectEditor"),
  };

  function renderProject({ id, name, code, status, assignedUserIds, shiftStart }: Project) {
    return (
      <ListRow
        icon={status === "active" ? "helmet-safety" : "lock"}
        tone={status === "active" ? "primary" : "neutral"}
        title={name}
        subtitle={joinLabels(
          code,
          t("projects.crewCount", { count: assignedUserIds.length }),
          t("projects.startsAt", { time: formatTimeOfDay(shiftStart) }),
        )}
        onPress={() => navigation.navigate("ProjectEditor", { projectId: id })}
      />
    );
  }

  return (
    <ScreenContainer
      title={t("projects.title")}
      isScrollable={false}
      footer={canCreate && hasProjects && <Button {...createAction} />}
    >
      <QueryContent query={query}>
        {(projects) => (
          <GroupedList
            items={sortActiveFirst(projects)}
            getKey={({ id }) => id}
            getSectionTitle={({ status }) => t(`projects.sections.${status}`)}
            renderItem={renderProject}
            onRefresh={query.refetch}
            emptyState={
              <EmptyState
                icon="map-location-dot"
                title={t("projects.empty.title")}
                message={t(canCreate ? "projects.empty.message" : "projects.empty.askAdmin")}
                action={canCreate ? createAction : undefined}
              />
            }
          />
        )}
      </QueryContent>
    </ScreenContainer>
  );
}

function sortActiveFirst(projects: Project[]): Project[] {
  return ["active", "closed"].flatMap((status) => projects.filter((project) => project.status === status));
}
