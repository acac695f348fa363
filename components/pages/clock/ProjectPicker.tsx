import { useTranslation } from "react-i18next";

import { OptionSheet, type SheetVisibilityProps } from "@/components/common";
import type { Project } from "@/services/api/types";
import type { LocationTracker } from "@/services/locationTracker";
import { formatDistance } from "@/utils/format";
import { checkGeofence } from "@/utils/geofence";

import type { Job } from "./punchRequests";
import { useAssignedProjects } from "./useJobOptions";

export type JobEditorProps = {
  job: Job;
  tracker: LocationTracker;
  onChange: (changes: Partial<Job>) => void;
};

export function ProjectPicker({ job, tracker, onChange, ...sheetProps }: JobEditorProps & SheetVisibilityProps) {
  const { t } = useTranslation();
  const projects = useAssignedProjects();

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

  return (
    <OptionSheet
      {...sheetProps}
      title={t("clock.job.project")}
      options={projects.map((project) => ({
        value: project.id,
        label: project.name,
        description: describeDistance(project),
      }))}
      selectedValues={[job.project.id]}
      onSelect={(projectId) => onChange({ project: projects.find(({ id }) => id === projectId) ?? job.project })}
    />
  );
}
