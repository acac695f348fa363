import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListCard, ModalSheet } from "@/components/common";
import { JobRow } from "@/components/pages/hours";

import { JobFields } from "./JobFields";
import { LocationStatusRow } from "./location/LocationStatusRow";
import { type JobEditorProps, ProjectPicker } from "./ProjectPicker";
import { useActiveCostCodes } from "./useJobOptions";

/** The job that CLOCK IN would start, and whether the worker is on its site. */
export function NextJobCard({ job, tracker, onChange }: JobEditorProps) {
  const { t } = useTranslation();
  const hasCostCodes = useActiveCostCodes().length > 0;
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <ListCard>
        <JobRow projectName={job.project.name} costCodeId={job.costCodeId} onPress={() => setIsEditing(true)} />
        <LocationStatusRow tracker={tracker} project={job.project} />
      </ListCard>
      <ProjectPicker
        isVisible={isEditing && !hasCostCodes}
        job={job}
        tracker={tracker}
        onChange={onChange}
        onClose={closeSheet}
      />
      <ModalSheet isVisible={isEditing && hasCostCodes} title={t("clock.job.title")} onClose={closeSheet}>
        <JobFields job={job} tracker={tracker} onChange={onChange} />
        <Button label={t("common.done")} onPress={closeSheet} />
      </ModalSheet>
    </>
  );
}
