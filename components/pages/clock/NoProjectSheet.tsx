import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, IconCircle, ModalSheet, type SheetVisibilityProps } from "@/components/common";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

/** A worker with no project has no foreman to ask, so the hours are reported to the office instead. */
export function NoProjectSheet({ isVisible, onClose }: SheetVisibilityProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = hasRole(useCurrentUser(), "admin");
  const { isFetching, refetch } = useGetProjectsQuery();

  function openScreen(name: "Projects" | "ReportProblem") {
    onClose();
    navigation.navigate(name);
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      illustration={<IconCircle icon="helmet-safety" tone="warning" />}
      title={t("clock.noProject.title")}
      message={t(isAdmin ? "clock.noProject.adminMessage" : "clock.noProject.message")}
      onClose={onClose}
    >
      {isAdmin && <Button label={t("clock.noProject.openProjects")} onPress={() => openScreen("Projects")} />}
      <Button
        label={t("common.retry")}
        icon="rotate-right"
        variant={isAdmin ? "secondary" : "primary"}
        isLoading={isFetching}
        onPress={refetch}
      />
      {!isAdmin && (
        <Button label={t("hours.report.title")} variant="secondary" onPress={() => openScreen("ReportProblem")} />
      )}
    </ModalSheet>
  );
}
