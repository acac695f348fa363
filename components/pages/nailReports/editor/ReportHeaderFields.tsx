import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField, TextField, toOption } from "@/components/common";
import type { Project } from "@/services/api/types";

import { MAX_LOCATION_LENGTH } from "../limits";
import type { ReportValues } from "./reportValues";

type ReportHeaderFieldsProps = {
  control: Control<ReportValues>;
  projects: Project[];
};

export function ReportHeaderFields({ control, projects }: ReportHeaderFieldsProps) {
  const { t } = useTranslation();
  // A photo belongs to one project, so the server would refuse it in a report for another.
  const hasPhotos = useWatch({
    control,
    name: "items",
    compute: (items) => items.some(({ photoIds }) => photoIds.length > 0),
  });

  return (
    <>
      <SelectField
        control={control}
        name="projectId"
        label={t("nailReports.fields.project")}
        options={projects.map(toOption)}
        disabled={hasPhotos}
        hint={hasPhotos && projects.length > 1 ? t("reports.projectFixed") : undefined}
      />
      <TextField
        control={control}
        name="location"
        label={t("nailReports.fields.location")}
        placeholder={t("nailReports.editor.locationPlaceholder")}
        maxLength={MAX_LOCATION_LENGTH}
      />
    </>
  );
}
