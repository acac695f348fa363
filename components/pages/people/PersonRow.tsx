import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, StatusChip } from "@/components/common";
import { hasRole } from "@/services/roles";

import type { User } from "./services/api";
import { describeJob, getDisplayName } from "./userLabels";

const STATUS_TONES = {
  deleted: "neutral",
  duplicateFace: "danger",
  resetRequired: "warning",
  noFace: "neutral",
} as const;

type PersonRowProps = {
  user: User;
};

export function PersonRow({ user }: PersonRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getDisplayName(user);
  const status = getStatus(user);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeJob(user)}
      trailing={status && <StatusChip label={t(`people.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      isTrailingStacked
      onPress={() => navigation.navigate("Person", { userId: user.id })}
    />
  );
}

function getStatus(user: User): keyof typeof STATUS_TONES | null {
  if (!user.active) {
    return user.accountDeletedAt === null ? null : "deleted";
  }
  if (user.duplicateFaceUserName !== null) {
    return "duplicateFace";
  }
  if (user.faceStatus === "reset_required") {
    return "resetRequired";
  }
  // Office staff rarely clock in, so a missing face is no exception for them.
  return user.faceStatus === "not_enrolled" && !hasRole(user, "pm") ? "noFace" : null;
}
