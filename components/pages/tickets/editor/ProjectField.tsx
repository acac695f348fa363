import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField, toOption } from "@/components/common";
import { useActiveProjects } from "@/services/useProjects";

import type { TicketDraft } from "../ticketDrafts";

type ProjectFieldProps = { form: UseFormReturn<TicketDraft>; draft: TicketDraft };

export function ProjectField({ form, draft: { projectId, photoIds } }: ProjectFieldProps) {
  const { t } = useTranslation();
  const projects = useActiveProjects(projectId);
  const onlyProjectId = projects.length === 1 ? projects[0]?.id : undefined;
  const hasPhotos = photoIds.length > 0;

  useEffect(() => {
    if (projectId === "" && onlyProjectId !== undefined) {
      form.setValue("projectId", onlyProjectId);
    }
  }, [form, onlyProjectId, projectId]);

  return (
    <SelectField
      control={form.control}
      name="projectId"
      label={t("tickets.project")}
      hint={hasPhotos ? t("reports.projectFixed") : undefined}
      disabled={hasPhotos}
      options={projects.map(toOption)}
    />
  );
}
