import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice, SelectField } from "@/components/common";
import { describeJob, getDisplayName, useGetAllUsersQuery } from "@/components/pages/people";
import { getErrorMessage } from "@/services/i18n";
import { useCompany, useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";
import { useActiveProjects } from "@/services/useProjects";
import type { CalendarDate } from "@/utils/calendar";

import { canDecideTime } from "../permissions";
import { EntryForm } from "./EntryForm";
import { createEmptyValues, createNewEntrySchema } from "./entrySchema";
import { useAddEntryMutation } from "../services/api";

type AddEntryProps = {
  userId?: string;
  date?: CalendarDate;
};

export function AddEntry({ userId = "", date }: AddEntryProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const today = useToday();
  const [addEntry] = useAddEntryMutation();
  const { data: users = [], error, isLoading, refetch } = useGetAllUsersQuery({});
  const [project, otherProject] = useActiveProjects().filter(
    ({ assignedUserIds }) => userId === "" || assignedUserIds.includes(userId),
  );

  const form = useForm({
    resolver: zodResolver(createNewEntrySchema(useCompany().timeZone)),
    defaultValues: createEmptyValues({
      userId,
      projectId: project && !otherProject ? project.id : "",
      date: date ?? today,
    }),
  });
  const userOptions = users
    .filter(({ id, active }) => (active || id === userId) && canDecideTime(currentUser, id))
    .map((user) => ({ value: user.id, label: getDisplayName(user), description: describeJob(user) }));

  return (
    <EntryForm form={form} onSubmit={(input) => addEntry(input).unwrap()}>
      {error && <Notice tone="danger" actionIcon="rotate-right" message={getErrorMessage(error)} onPress={refetch} />}
      <SelectField
        control={form.control}
        name="userId"
        label={t("timesheets.editor.person")}
        placeholder={isLoading ? t("common.loading") : undefined}
        options={userOptions}
      />
    </EntryForm>
  );
}
