import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ModalSheet } from "@/components/common";
import type { LocalEntry } from "@/components/pages/hours";
import type { Project } from "@/services/api/types";
import type { LocationTracker } from "@/services/locationTracker";

import { FaceCheckHint } from "./FaceCheckHint";
import { JobFields } from "./JobFields";
import type { Job } from "./punchRequests";

type SwitchJobSheetProps = {
  openEntry: LocalEntry;
  initialProject: Project;
  tracker: LocationTracker;
  onConfirm: (job: Job) => void;
  onClose: () => void;
};

/** Open while it is mounted. */
export function SwitchJobSheet({ openEntry, initialProject, tracker, onConfirm, onClose }: SwitchJobSheetProps) {
  const { t } = useTranslation();
  const [job, setJob] = useState<Job>({ project: initialProject, costCodeId: openEntry.costCodeId });
  const isNewProject = job.project.id !== openEntry.projectId;
  const isNewJob = isNewProject || job.costCodeId !== openEntry.costCodeId;

  return (
    <ModalSheet isVisible title={t("clock.switchJob.title")} message={t("clock.switchJob.message")} onClose={onClose}>
      <JobFields job={job} tracker={tracker} onChange={(changes) => setJob({ ...job, ...changes })} />
      {isNewProject && <FaceCheckHint />}
      <Button
        label={t("clock.switchJob.confirm")}
        icon="right-left"
        disabled={!isNewJob}
        onPress={() => onConfirm(job)}
      />
    </ModalSheet>
  );
}
