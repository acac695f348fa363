import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeading } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";

import type { User } from "./services/api";
import { UserActionRow } from "./UserActionRow";
import { getDisplayName } from "./userLabels";

const STATUS_TONES = { enrolled: "success", not_enrolled: "neutral", reset_required: "warning" } as const;

type FaceSectionProps = {
  user: User;
};

export function FaceSection({ user }: FaceSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const status = user.faceStatus ?? "not_enrolled";

  function describeConsent({ givenAt, withdrawnAt }: NonNullable<User["faceConsent"]>): string {
    return withdrawnAt === null
      ? t("people.face.consentGiven", { date: formatDate(givenAt) })
      : t("people.face.consentWithdrawn", { date: formatDate(withdrawnAt) });
  }

  return (
    <>
      <SectionHeading title={t("people.face.title")} />
      <ListCard>
        <ListRow
          icon="face-smile"
          tone={STATUS_TONES[status]}
          title={t(`people.face.statuses.${status}`)}
          subtitle={user.faceConsent && describeConsent(user.faceConsent)}
        />
        {user.duplicateFaceUserName !== null && <UserActionRow user={user} action="dismissDuplicate" />}
        <ListRow
          icon="camera"
          title={t("people.face.enroll")}
          onPress={() => navigation.navigate("FaceEnrollment", { userId: user.id, userName: getDisplayName(user) })}
        />
        {status !== "not_enrolled" && <UserActionRow user={user} action="resetFace" />}
      </ListCard>
    </>
  );
}
