import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/common";
import { useCompany } from "@/services/session";
import { useProject } from "@/services/useProjects";
import { toCalendarDate } from "@/utils/calendar";

import type { Alert } from "./services/api";

type AlertLinksProps = {
  alert: Alert;
};

/** Links to the screens on which the worker's time can be added or recorded. */
export function AlertLinks({ alert: { userId, userName, projectId, occurredAt } }: AlertLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = toCalendarDate(occurredAt, useCompany().timeZone);
  const project = useProject(projectId);

  return (
    <ListCard>
      <ListRow
        icon="clipboard-check"
        title={t("timesheets.week.personTitle")}
        subtitle={userName}
        onPress={() => navigation.navigate("PersonTimesheet", { userId, userName, date })}
      />
      {project?.status === "active" && (
        <ListRow
          icon="users"
          title={t("crew.title")}
          subtitle={project.name}
          onPress={() => navigation.navigate("CrewStatus", { projectId: project.id })}
        />
      )}
    </ListCard>
  );
}
