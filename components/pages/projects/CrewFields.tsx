import { useTranslation } from "react-i18next";

import { MultiSelectField, SectionHeading } from "@/components/common";
import { QueryContent } from "@/components/layout";
import { describeJob, getDisplayName, useGetAllUsersQuery } from "@/components/pages/people";

import type { ProjectFieldsProps } from "./projectSchema";

type CrewFieldsProps = ProjectFieldsProps & {
  hint?: string;
};

export function CrewFields({ control, hint }: CrewFieldsProps) {
  const { t } = useTranslation();
  const query = useGetAllUsersQuery({ active: true });

  return (
    <>
      <SectionHeading title={t("projects.crew.title")} />
      <QueryContent query={query}>
        {(users) => (
          <MultiSelectField
            control={control}
            name="assignedUserIds"
            label={t("projects.crew.label")}
            hint={hint}
            options={users.map((user) => ({
              value: user.id,
              label: getDisplayName(user),
              description: describeJob(user),
            }))}
          />
        )}
      </QueryContent>
    </>
  );
}
