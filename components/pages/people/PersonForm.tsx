import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, MultiSelectField, SelectField, showToast, TextField } from "@/components/common";
import { FormScreen } from "@/components/layout";
import { NameFields, nameSchema } from "@/components/pages/auth";
import type { Project } from "@/services/api/types";
import { allowEmptyText } from "@/services/formSchemas";
import { LANGUAGE_NAMES, LANGUAGES } from "@/services/i18n";
import { ROLES } from "@/services/roles";
import { useActiveProjects } from "@/services/useProjects";
import { pickChanges } from "@/utils/changes";

import { type User, useInviteUserMutation, useUpdateUserMutation } from "./services/api";

const personSchema = nameSchema.extend({
  email: allowEmptyText(z.email()),
  role: z.enum(ROLES),
  assignedProjectIds: z.array(z.string()),
  language: z.enum(LANGUAGES),
  trade: z.string().trim().max(60),
  employeeNumber: z.string().trim().max(30),
  phone: z.string().trim().max(30),
});

function getFormValues(user: User | undefined, projects: Project[]): z.input<typeof personSchema> {
  const defaultProjectIds = projects.length === 1 ? projects.map(({ id }) => id) : [];
  return {
    firstName: user?.firstName ?? "",
    lastName: user?.lastName ?? "",
    email: user?.email ?? "",
    role: user?.role ?? "worker",
    assignedProjectIds: user?.assignedProjectIds ?? defaultProjectIds,
    language: user?.language ?? "en",
    trade: user?.trade ?? "",
    employeeNumber: user?.employeeNumber ?? "",
    phone: user?.phone ?? "",
  };
}

type PersonFormProps = {
  /** Omitted for an invitation. */
  user?: User;
};

export function PersonForm({ user }: PersonFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = useActiveProjects();
  const [inviteUser] = useInviteUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const [originalUser] = useState(user);
  const form = useForm({ resolver: zodResolver(personSchema), defaultValues: getFormValues(originalUser, projects) });
  const { control } = form;
  const hasEmail = useWatch({ control, name: "email" }).trim() !== "";
  const inviteLabel = t(hasEmail ? "people.sendInvite" : "people.addWithoutEmail");

  function saveUser(fields: z.output<typeof personSchema>) {
    return originalUser
      ? updateUser({ userId: originalUser.id, changes: pickChanges(fields, originalUser) }).unwrap()
      : inviteUser(fields).unwrap();
  }

  function showSavedUser({ id, name, email }: User) {
    if (originalUser) {
      showToast(t("common.saved"));
      navigation.goBack();
    } else {
      showToast(t(email ? "people.invited" : "people.added", { name }));
      navigation.dispatch(StackActions.replace("Person", { userId: id }));
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(user ? "people.edit" : "people.invite")}
      submitLabel={user ? t("common.save") : inviteLabel}
      onSubmit={saveUser}
      onSuccess={showSavedUser}
    >
      <NameFields control={control} />
      <EmailField control={control} name="email" label={t("people.fields.email")} hint={t("people.form.emailHint")} />
      <SelectField
        control={control}
        name="role"
        label={t("people.fields.role")}
        options={ROLES.map((role) => ({
          value: role,
          label: t(`common.roles.${role}`),
          description: t(`people.roleDescriptions.${role}`),
        }))}
      />
      <MultiSelectField
        control={control}
        name="assignedProjectIds"
        label={t("people.fields.projects")}
        hint={t("people.form.projectsHint")}
        options={projects.map(({ id, name, code }) => ({ value: id, label: name, description: code }))}
      />
      <SelectField
        control={control}
        name="language"
        label={t("people.fields.language")}
        options={LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
      />
      <TextField control={control} name="trade" label={t("people.form.trade")} autoCapitalize="words" />
      <TextField
        control={control}
        name="employeeNumber"
        label={t("people.form.employeeNumber")}
        hint={t("people.form.employeeNumberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="phone" label={t("people.form.phone")} inputMode="tel" />
    </FormScreen>
  );
}
