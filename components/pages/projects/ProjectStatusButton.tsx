import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet, showToast } from "@/components/common";
import type { Project } from "@/services/api/types";

import { useChangeProjectStatusMutation } from "./services/api";

type ProjectStatusButtonProps = {
  project: Project;
  action: "close" | "reopen";
};

export function ProjectStatusButton({ project, action }: ProjectStatusButtonProps) {
  const { t } = useTranslation();
  const [changeProjectStatus] = useChangeProjectStatusMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function submitChange() {
    await changeProjectStatus({ projectId: project.id, action }).unwrap();
    showToast(t(`projects.${action}.done`));
  }

  return (
    <>
      <Button
        variant={action === "close" ? "dangerOutline" : "secondary"}
        label={t(`projects.${action}.action`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        isDestructive={action === "close"}
        title={t(`projects.${action}.title`, { name: project.name })}
        message={t(`projects.${action}.message`)}
        confirmLabel={t(`projects.${action}.action`)}
        onConfirm={submitChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
