import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeading } from "@/components/common";
import { WebPlatformRow } from "@/components/pages/more";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { useDependencies } from "@/services/dependencies";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useUserRecord } from "@/services/storage/userRecords";

/** An admin's remaining steps, until a project has someone else on it. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crashReporter } = useDependencies();
  const user = useCurrentUser();
  const { data: projects = [] } = useGetProjectsQuery();
  const [isHidden, saveIsHidden] = useUserRecord<boolean>("isSetupChecklistHidden.v1");
  const hasCrew = projects.some(({ assignedUserIds }) => assignedUserIds.some((id) => id !== user.id));

  if (!hasRole(user, "admin") || hasCrew || isHidden) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t("company.setup.title")}
        action={{ label: t("company.setup.hide"), onPress: () => saveIsHidden(true).catch(crashReporter.recordError) }}
      />
      <ListCard>
        {projects.length === 0 && (
          <ListRow
            icon="helmet-safety"
            title={t("company.setup.project")}
            subtitle={t("company.setup.projectHint")}
            onPress={() => navigation.navigate("ProjectEditor")}
          />
        )}
        <ListRow
          icon="user-plus"
          title={t("company.setup.crew")}
          subtitle={t("company.setup.crewHint")}
          onPress={() => navigation.navigate("People")}
        />
        <WebPlatformRow />
      </ListCard>
    </>
  );
}
