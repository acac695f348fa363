import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { ScreenContainer } from "@/components/layout";
import { useProject } from "@/services/useProjects";

import type { Period } from "../services/api";

type PeriodScreenProps = PropsWithChildren<{
  title: string;
  period: Period & { week?: string };
}>;

export function PeriodScreen({ title, period: { projectId, days, week }, children }: PeriodScreenProps) {
  const { t } = useTranslation();
  const projectName = useProject(projectId)?.name;
  const subtitle = week === undefined ? t("analytics.projectPeriod", { projectName, days }) : projectName;

  return (
    <ScreenContainer title={title} subtitle={subtitle} isScrollable={false}>
      {children}
    </ScreenContainer>
  );
}
