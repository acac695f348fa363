import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, type Option, OptionSheet } from "@/components/common";
import { formatCostCode, useCostCodeLabel } from "@/components/pages/hours";
import type { Project } from "@/services/api/types";
import { formatDistance } from "@/utils/format";
import { checkGeofence } from "@/utils/geofence";

import type { LocationTracker } from "@/services/locationTracker";
import type { Job } from "./punchRequests";
import { useActiveCostCodes, useAssignedProjects } from "./useJobOptions";

export type JobFieldsProps = {
  job: Job;
  tracker: LocationTracker;
  onChange: (changes: Partial<Job>) => void;
};

/** The project and cost code pickers. */
export function JobFields({ job, tracker, onChange }: JobFieldsProps) {
  const { t } = useTranslation();
  const projects = useAssignedProjects();
  const costCodes = useActiveCostCodes();
  const costCodeLabel = useCostCodeLabel(job.costCodeId);
  const [openPicker, setOpenPicker] = useState<"project" | "costCode">();
  const closePicker = () => setOpenPicker(undefined);

  function describeDistance(project: Project): string | undefined {
    const { fix } = tracker.getState();
    if (fix === null) {
      return undefined;
    }
    const { status, distanceM } = checkGeofence(fix, project);
    return status === "inside"
      ? t("clock.job.here")
      : t("clock.location.distance", { distance: formatDistance(distanceM) });
  }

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
      <OptionSheet
        isVisible={openPicker === "project"}
        title={t("clock.job.project")}
        options={projects.map((project) => ({
          value: project.id,
          label: project.name,
          description: describeDistance(project),
        }))}
        selectedValues={[job.project.id]}
        onSelect={(projectId) => onChange({ project: projects.find(({ id }) => id === projectId) ?? job.project })}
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
