import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, toOption } from "@/components/common";
import { useActiveProjects, useProject } from "@/services/useProjects";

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
  const project = useProject(projectId);
  const projectOptions = useActiveProjects().map(toOption);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);
  const allProjectsOption = { value: null, label: t("common.allProjects") };

  return (
    <ScreenContainer
      {...screenProps}
      subtitle={projectId === undefined ? t("common.allProjects") : project?.name}
      headerAction={{
        icon: "chevron-down",
        label: t("common.filterByProject"),
        onPress: openPicker,
      }}
    >
      {children}
      <OptionSheet<string | null>
        isVisible={isPickerVisible}
        title={t("common.filterByProject")}
        options={hasAllProjectsOption ? [allProjectsOption, ...projectOptions] : projectOptions}
        selectedValues={[projectId ?? null]}
        onSelect={(value) => onProjectChange(value ?? undefined)}
        onClose={() => setIsPickerVisible(false)}
      />
    </ScreenContainer>
  );
}
