import { useTranslation } from "react-i18next";

import { Avatar, DetailRow, ListCard, ListRow } from "@/components/common";
import { useActiveProjects } from "@/services/useProjects";
import { joinLabels } from "@/utils/labels";

import { LastSyncRow } from "./LastSyncRow";
import type { User } from "./services/api";
import { describeJob, getDisplayName } from "./userLabels";

const OPTIONAL_FIELD_NAMES = ["email", "phone", "employeeNumber"] as const;

type PersonSummaryProps = {
  user: User;
};

export function PersonSummary({ user }: PersonSummaryProps) {
  const { t } = useTranslation();
  const projects = useActiveProjects();
  const displayName = getDisplayName(user);
  const projectNames = projects.filter(({ id }) => user.assignedProjectIds?.includes(id)).map(({ name }) => name);

  return (
    <ListCard>
      <ListRow leading={<Avatar name={displayName} />} title={displayName} subtitle={describeJob(user)} />
      {OPTIONAL_FIELD_NAMES.map((name) =>
        user[name] ? (
          <DetailRow key={name} label={t(`people.fields.${name}`)} value={user[name]} isEmail={name === "email"} />
        ) : null,
      )}
      <DetailRow label={t("people.fields.projects")} value={joinLabels(...projectNames) || t("people.none")} />
      <LastSyncRow lastSyncAt={user.lastSyncAt} />
    </ListCard>
  );
}
