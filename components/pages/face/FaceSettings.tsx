import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  ConfirmationSheet,
  ListCard,
  ListRow,
  Notice,
  SectionHeading,
  showToast,
  StatusChip,
} from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { useGetOwnFaceProfileQuery } from "@/services/api/offlineQueries";
import { useCurrentUser } from "@/services/session";
import { useDateFormatter } from "@/services/useDateFormatter";

import { ConsentTerms } from "./ConsentTerms";
import { needsAdminReset } from "./faceStatus";
import { useWithdrawFaceConsentMutation } from "./services/api";

type FaceSettingsProps = { onEnroll: () => void };

export function FaceSettings({ onEnroll }: FaceSettingsProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const user = useCurrentUser();
  const { data: profile } = useGetOwnFaceProfileQuery();
  const [withdrawFaceConsent] = useWithdrawFaceConsentMutation();
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const isEnrolled = user.faceStatus === "enrolled";

  async function withdrawConsent(): Promise<void> {
    await withdrawFaceConsent(user.id).unwrap();
    showToast(t("face.settings.withdrawn"));
  }

  const enrollButton = (
    <Button
      label={t(isEnrolled ? "face.settings.reenroll" : "face.settings.enroll")}
      icon="camera"
      variant={isEnrolled ? "secondary" : "primary"}
      onPress={onEnroll}
    />
  );

  return (
    <ScreenContainer title={t("face.settings.title")} footer={needsAdminReset(user) ? undefined : enrollButton}>
      <ListCard>
        <ListRow
          icon="face-smile"
          title={t("face.settings.myFace")}
          subtitle={
            isEnrolled
              ? profile && t("face.settings.enrolledOn", { date: formatDate(profile.enrolledAt) })
              : t("face.settings.notEnrolled")
          }
          trailing={
            <StatusChip
              label={t(`face.settings.status.${user.faceStatus}`)}
              tone={isEnrolled ? "success" : "warning"}
            />
          }
        />
        {isEnrolled && (
          <ListRow
            icon="trash"
            tone="danger"
            title={t("face.settings.withdraw")}
            onPress={() => setIsConfirmingWithdrawal(true)}
          />
        )}
      </ListCard>
      {needsAdminReset(user) && (
        <Notice
          tone="warning"
          icon="user-lock"
          title={t("face.enrollment.resetRequiredTitle")}
          message={t("face.enrollment.resetRequiredMessage")}
        />
      )}
      <SectionHeading title={t("face.settings.privacyHeading")} />
      <ConsentTerms />
      <ConfirmationSheet
        isVisible={isConfirmingWithdrawal}
        onClose={() => setIsConfirmingWithdrawal(false)}
        title={t("face.settings.withdrawTitle")}
        message={t("face.settings.withdrawMessage")}
        confirmLabel={t("face.settings.withdrawConfirm")}
        isDestructive
        onConfirm={withdrawConsent}
      />
    </ScreenContainer>
  );
}
