import { useTranslation } from "react-i18next";

import { Button, EmptyState, type IconButtonProps } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { useCurrentUser } from "@/services/session";

import { SignOutButton } from "./SignOutButton";
import { useInviteCheck } from "./useInviteCheck";

type InviteRequiredProps = {
  headerAction: IconButtonProps;
};

export function InviteRequired({ headerAction }: InviteRequiredProps) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { checkForInvite, isChecking } = useInviteCheck();

  const footer = (
    <>
      <Button icon="rotate-right" label={t("auth.invite.check")} isLoading={isChecking} onPress={checkForInvite} />
      <SignOutButton />
    </>
  );

  return (
    <ScreenContainer
      title={t("common.appName")}
      subtitle={email ?? undefined}
      headerAction={headerAction}
      footer={footer}
      isFooterTransparent
    >
      <EmptyState icon="envelope-open-text" title={t("auth.invite.title")} message={t("auth.invite.message")} />
    </ScreenContainer>
  );
}
