import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/common";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";

import { ScreenContainer, type ScreenContainerProps } from "./ScreenContainer";

type ProjectFilterScreenProps = Omit<ScreenContainerProps, "subtitle" | "headerAction"> & {
  /** Undefined selects every project. */
  projectId: string | undefined;
  onProjectChange: (projectId: string | undefined) => void;
  hasAllProjectsOption?: boolean;
};

/** A screen whose header shows and changes the project that its content is filtered by. */
export function ProjectFilterScreen({
  projectId,
  onProjectChange,
  hasAllProjectsOption = true,
  children,
  ...screenProps
}: ProjectFilterScreenProps) {
  const { t } = useTranslation();
  const { data: projects = [] } = useGetProjectsQuery();
  const [isChoosing, setIsChoosing] = useState(false);
  const projectOptions = projects
    .filter(({ status }) => status === "active")
    .map(({ id, name }) => ({ value: id, label: name }));
  const allProjectsOption = { value: null, label: t("common.allProjects") };

  return (
    <ScreenContainer
      {...screenProps}
      subtitle={projectId === undefined ? t("common.allProjects") : projects.find(({ id }) => id === projectId)?.name}
      headerAction={{ icon: "chevron-down", label: t("common.filterByProject"), onPress: () => setIsChoosing(true) }}
    >
      {children}
      <OptionSheet<string | null>
        isVisible={isChoosing}
        title={t("common.filterByProject")}
        options={hasAllProjectsOption ? [allProjectsOption, ...projectOptions] : projectOptions}
        selectedValues={[projectId ?? null]}
        onSelect={(value) => onProjectChange(value ?? undefined)}
        onClose={() => setIsChoosing(false)}
      />
    </ScreenContainer>
  );
}
