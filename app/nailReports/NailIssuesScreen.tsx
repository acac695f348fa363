import { useTranslation } from "react-i18next";

import { ProjectFilterScreen, SyncBanner } from "@/components/layout";
import { NailIssueList } from "@/components/pages/nailReports";
import type { RootScreenProps } from "@/constants/routes";

export function NailIssuesScreen({ navigation, route }: RootScreenProps<"NailIssues">) {
  const { t } = useTranslation();
  const projectId = route.params?.projectId;

  return (
    <ProjectFilterScreen
      title={t("nailReports.issues.title")}
      projectId={projectId}
      onProjectChange={(value) => navigation.setParams({ projectId: value })}
      banner={<SyncBanner />}
      isScrollable={false}
    >
      <NailIssueList projectId={projectId} />
    </ProjectFilterScreen>
  );
}
