import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";

import { OfficeCodeSheet } from "./OfficeCodeSheet";
import type { User } from "./services/api";

type OfficeCodeNoticeProps = {
  user: User;
};

/** A user with no email gets no invitation, so their first sign-in waits for an office code. */
export function OfficeCodeNotice({ user }: OfficeCodeNoticeProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!user.active || user.email !== null || user.lastSyncAt !== null) {
    return null;
  }
  return (
    <>
      <Notice
        icon="key"
        title={t("people.code.neededTitle")}
        message={t("people.code.neededMessage")}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <OfficeCodeSheet user={user} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
