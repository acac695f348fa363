import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountSheet, CreateCompanyForm, InviteRequired } from "@/components/pages/auth";
import type { RootScreenProps } from "@/constants/routes";
import { useCurrentUser } from "@/services/session";

export function JoinCompanyScreen({ navigation }: RootScreenProps<"JoinCompany">) {
  const { t } = useTranslation();
  const { canCreateCompany } = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const headerAction = { icon: "circle-user", label: t("auth.account"), onPress: () => setIsSheetVisible(true) };

  return (
    <>
      {canCreateCompany ? (
        <CreateCompanyForm headerAction={headerAction} />
      ) : (
        <InviteRequired headerAction={headerAction} />
      )}
      <AccountSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onDeletePress={() => navigation.navigate("DeleteAccount")}
      />
    </>
  );
}
