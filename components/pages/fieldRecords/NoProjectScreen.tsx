import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { PendingQueryScreen } from "@/components/layout";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

type NoProjectScreenProps = { title: string };

/** Replaces the editor of a new record while the user has no active project. */
export function NoProjectScreen({ title }: NoProjectScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = hasRole(useCurrentUser(), "admin");
  const projectsQuery = useGetProjectsQuery();
  const createAction = { label: t("projects.create"), onPress: () => navigation.navigate("ProjectEditor") };

  return (
    <PendingQueryScreen title={title} query={projectsQuery}>
      <EmptyState
        icon="helmet-safety"
        title={t("reports.noProject.title")}
        message={t(isAdmin ? "reports.noProject.adminMessage" : "reports.noProject.message")}
        action={isAdmin ? createAction : undefined}
      />
    </PendingQueryScreen>
  );
}
