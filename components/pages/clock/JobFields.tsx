import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, type Option, OptionSheet } from "@/components/common";
import { formatCostCode, useCostCodeLabel } from "@/components/pages/hours";

import { type JobEditorProps, ProjectPicker } from "./ProjectPicker";
import { useActiveCostCodes } from "./useJobOptions";

/** The project and cost code pickers. */
export function JobFields({ job, tracker, onChange }: JobEditorProps) {
  const { t } = useTranslation();
  const costCodes = useActiveCostCodes();
  const costCodeLabel = useCostCodeLabel(job.costCodeId);
  const [openPicker, setOpenPicker] = useState<"project" | "costCode">();
  const closePicker = () => setOpenPicker(undefined);

  const costCodeOptions: Option<string | null>[] = [
    { value: null, label: t("clock.job.noCostCode") },
    ...costCodes.map((costCode) => ({ value: costCode.id, label: formatCostCode(costCode) })),
  ];

  return (
    <>
      <ListCard>
        <ListRow
          icon="helmet-safety"
          title={job.project.name}
          subtitle={t("clock.job.project")}
          chevron="down"
          onPress={() => setOpenPicker("project")}
        />
        {costCodes.length > 0 && (
          <ListRow
            icon="tag"
            title={costCodeLabel ?? t("clock.job.noCostCode")}
            subtitle={t("clock.job.costCode")}
            chevron="down"
            onPress={() => setOpenPicker("costCode")}
          />
        )}
      </ListCard>
      <ProjectPicker
        isVisible={openPicker === "project"}
        job={job}
        tracker={tracker}
        onChange={onChange}
        onClose={closePicker}
      />
      <OptionSheet
        isVisible={openPicker === "costCode"}
        title={t("clock.job.costCode")}
        options={costCodeOptions}
        selectedValues={[job.costCodeId]}
        onSelect={(costCodeId) => onChange({ costCodeId })}
        onClose={closePicker}
      />
    </>
  );
}
