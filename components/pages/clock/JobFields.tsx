import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/common";

import { CostCodeRow } from "./CostCodeRow";
import { type JobEditorProps, ProjectPicker } from "./ProjectPicker";
import { useActiveCostCodes } from "./useJobOptions";

/** The project and cost code pickers. */
export function JobFields({ job, tracker, onChange }: JobEditorProps) {
  const { t } = useTranslation();
  const hasCostCodes = useActiveCostCodes().length > 0;
  const [isProjectPickerVisible, setIsProjectPickerVisible] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="helmet-safety"
          title={job.project.name}
          subtitle={t("clock.job.project")}
          chevron="down"
          onPress={() => setIsProjectPickerVisible(true)}
        />
        {hasCostCodes && (
          <CostCodeRow costCodeId={job.costCodeId} onChange={(costCodeId) => onChange({ costCodeId })} />
        )}
      </ListCard>
      <ProjectPicker
        isVisible={isProjectPickerVisible}
        job={job}
        tracker={tracker}
        onChange={onChange}
        onClose={() => setIsProjectPickerVisible(false)}
      />
    </>
  );
}
