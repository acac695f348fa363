import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListCard, ModalSheet } from "@/components/common";
import { JobRow } from "@/components/pages/hours";

import { JobFields, type JobFieldsProps } from "./JobFields";
import { LocationStatusRow } from "./location/LocationStatusRow";

/** The job that CLOCK IN would start, and whether the worker is on its site. */
export function NextJobCard({ job, tracker, onChange }: JobFieldsProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <ListCard>
        <JobRow projectName={job.project.name} costCodeId={job.costCodeId} onPress={() => setIsEditing(true)} />
        <LocationStatusRow tracker={tracker} project={job.project} />
      </ListCard>
      <ModalSheet isVisible={isEditing} title={t("clock.job.title")} onClose={closeSheet}>
        <JobFields job={job} tracker={tracker} onChange={onChange} />
        <Button label={t("common.done")} onPress={closeSheet} />
      </ModalSheet>
    </>
  );
}
