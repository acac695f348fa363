import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common";

import { SignOutSheet } from "./SignOutSheet";

export function SignOutButton() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button variant="secondary" label={t("auth.signOut.action")} onPress={() => setIsSheetVisible(true)} />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
