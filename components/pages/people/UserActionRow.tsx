import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, type IconName, ListRow, showToast } from "@/components/common";

import { type User, type UserAction, useRunUserActionMutation } from "./services/api";
import { getDisplayName } from "./userLabels";

const ACTION_APPEARANCES: Record<UserAction, { icon: IconName; isDestructive: boolean }> = {
  deactivate: { icon: "user-slash", isDestructive: true },
  reactivate: { icon: "user-check", isDestructive: false },
  revokeAccess: { icon: "right-from-bracket", isDestructive: true },
  resetFace: { icon: "rotate-left", isDestructive: true },
  dismissDuplicate: { icon: "check", isDestructive: false },
};

type UserActionRowProps = PropsWithChildren<{
  user: User;
  action: UserAction;
}>;

/** Runs `action` after a confirmation. `children` appear in the confirmation sheet. */
export function UserActionRow({ user, action, children }: UserActionRowProps) {
  const { t } = useTranslation();
  const [runUserAction] = useRunUserActionMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, isDestructive } = ACTION_APPEARANCES[action];
  const label = t(`people.actions.${action}.label`);

  async function submitAction() {
    await runUserAction({ userId: user.id, action }).unwrap();
    showToast(t(`people.actions.${action}.done`));
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={isDestructive ? "danger" : "primary"}
        title={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        isDestructive={isDestructive}
        title={t(`people.actions.${action}.title`, { name: getDisplayName(user) })}
        message={t(`people.actions.${action}.message`)}
        confirmLabel={label}
        onConfirm={submitAction}
        onClose={() => setIsSheetVisible(false)}
      >
        {children}
      </ConfirmationSheet>
    </>
  );
}
