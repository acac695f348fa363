import { useTranslation } from "react-i18next";

import { ListCard, ListRow, ModalSheet, type SheetVisibilityProps } from "@/components/common";
import { useAppDispatch } from "@/services/redux/hooks";
import { signOut, useCurrentUser } from "@/services/session";

import { EmailAddress } from "./EmailAddress";

type AccountSheetProps = SheetVisibilityProps & {
  onDeletePress: () => void;
};

/** The account actions of a user without a company, who has no More tab and no queue. */
export function AccountSheet({ isVisible, onClose, onDeletePress }: AccountSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();

  function handleDeletePress() {
    onClose();
    onDeletePress();
  }

  return (
    <ModalSheet isVisible={isVisible} onClose={onClose} title={t("auth.account")}>
      {email !== null && <EmailAddress email={email} />}
      <ListCard>
        <ListRow icon="right-from-bracket" title={t("auth.signOut.action")} onPress={() => dispatch(signOut())} />
        <ListRow icon="trash" tone="danger" title={t("more.deleteAccount.title")} onPress={handleDeletePress} />
      </ListCard>
    </ModalSheet>
  );
}
