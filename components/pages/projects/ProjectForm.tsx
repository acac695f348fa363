import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice, showToast, TextField } from "@/components/common";
import { FormScreen } from "@/components/layout";
import type { Project } from "@/services/api/types";
import { useCompany } from "@/services/session";
import { pickChanges } from "@/utils/changes";

import { BillingFields } from "./BillingFields";
import { CrewFields } from "./CrewFields";
import { getNewProjectValues, getProjectValues, type ProjectFields, projectSchema } from "./projectSchema";
import { ProjectStatusButton } from "./ProjectStatusButton";
import { ScheduleFields } from "./ScheduleFields";
import { useCreateProjectMutation, useUpdateProjectMutation } from "./services/api";
import { SiteFields } from "./SiteFields";

type ProjectFormProps = {
  /** Omitted for a new project. */
  project?: Project;
};

export function ProjectForm({ project }: ProjectFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const [createProject] = useCreateProjectMutation();
  const [updateProject] = useUpdateProjectMutation();
  const [originalProject] = useState(project);
  const form = useForm({
    resolver: zodResolver(projectSchema),
    defaultValues: originalProject ? getProjectValues(originalProject) : getNewProjectValues(timeZone),
  });

  function saveProject(fields: ProjectFields) {
    return originalProject
      ? updateProject({ projectId: originalProject.id, changes: pickChanges(fields, originalProject) }).unwrap()
      : createProject(fields).unwrap();
  }

  function closeForm() {
    showToast(t("projects.saved"));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(project ? "projects.edit" : "projects.new")}
      submitLabel={t("projects.save")}
      onSubmit={saveProject}
      onSuccess={closeForm}
    >
      {project?.status === "closed" && <Notice tone="warning" icon="lock" message={t("projects.closedNotice")} />}
      {project?.status === "closed" && <ProjectStatusButton project={project} action="reopen" />}
      <TextField control={form.control} name="name" label={t("projects.name")} autoCapitalize="words" />
      <TextField
        control={form.control}
        name="code"
        label={t("projects.code")}
        hint={t("projects.codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SiteFields control={form.control} />
      <CrewFields control={form.control} hint={project ? undefined : t("projects.crew.creatorHint")} />
      <ScheduleFields control={form.control} />
      <BillingFields control={form.control} />
      {project?.status === "active" && <ProjectStatusButton project={project} action="close" />}
    </FormScreen>
  );
}
