import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeading } from "@/components/common";

import { LastSyncRow } from "./LastSyncRow";
import { OfficeCodeSheet } from "./OfficeCodeSheet";
import type { User } from "./services/api";
import { UserActionRow } from "./UserActionRow";

type AccessSectionProps = {
  user: User;
};

export function AccessSection({ user }: AccessSectionProps) {
  const { t } = useTranslation();
  const [isCodeSheetVisible, setIsCodeSheetVisible] = useState(false);

  return (
    <>
      <SectionHeading title={t("people.access")} />
      <ListCard>
        {user.active && (
          <ListRow icon="key" title={t("people.code.action")} onPress={() => setIsCodeSheetVisible(true)} />
        )}
        {!user.active && <UserActionRow user={user} action="reactivate" />}
        <UserActionRow user={user} action="revokeAccess">
          <ListCard>
            <LastSyncRow lastSyncAt={user.lastSyncAt} />
          </ListCard>
        </UserActionRow>
        {user.active && <UserActionRow user={user} action="deactivate" />}
      </ListCard>
      {isCodeSheetVisible && <OfficeCodeSheet user={user} onClose={() => setIsCodeSheetVisible(false)} />}
    </>
  );
}
