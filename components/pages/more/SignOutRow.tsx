import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common";
import { SignOutSheet } from "@/components/pages/auth";

export function SignOutRow() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow icon="right-from-bracket" title={t("auth.signOut.action")} onPress={() => setIsSheetVisible(true)} />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
