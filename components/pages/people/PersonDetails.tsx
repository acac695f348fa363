import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { QueryContent, ScreenContainer } from "@/components/layout";

import { AccessSection } from "./AccessSection";
import { FaceSection } from "./FaceSection";
import { OfficeCodeNotice } from "./OfficeCodeNotice";
import { PayRateCard } from "./PayRateCard";
import { PersonSummary } from "./PersonSummary";
import { type User, useGetUserQuery } from "./services/api";

type PersonDetailsProps = {
  userId: string;
};

export function PersonDetails({ userId }: PersonDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A sync changes `lastSyncAt` without a change notification.
  const query = useGetUserQuery(userId, { refetchOnMountOrArgChange: true });
  const isEditable = query.currentData?.accountDeletedAt === null;
  const editAction = {
    icon: "pen",
    label: t("people.edit"),
    onPress: () => navigation.navigate("PersonEditor", { userId }),
  } as const;

  function renderUser(user: User) {
    return (
      <>
        {!user.active && (
          <Notice
            tone="warning"
            icon="user-slash"
            message={t(isEditable ? "people.deactivatedNotice" : "people.deletedNotice")}
          />
        )}
        {user.duplicateFaceUserName !== null && (
          <Notice
            tone="danger"
            title={t("people.face.duplicateTitle", { name: user.duplicateFaceUserName })}
            message={t("people.face.duplicateMessage")}
          />
        )}
        <PersonSummary user={user} />
        <OfficeCodeNotice user={user} />
        {isEditable && <PayRateCard user={user} />}
        {user.active && <FaceSection user={user} />}
        {isEditable && <AccessSection user={user} />}
      </>
    );
  }

  return (
    <ScreenContainer
      title={t("people.person")}
      headerAction={isEditable ? editAction : undefined}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>{renderUser}</QueryContent>
    </ScreenContainer>
  );
}
