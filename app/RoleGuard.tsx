import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { AccessDeniedState, ScreenContainer } from "@/components/layout";
import type { Role } from "@/services/api/types";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

type RoleGuardProps = PropsWithChildren<{
  minimumRole?: Role;
}>;

export function RoleGuard({ minimumRole, children }: RoleGuardProps) {
  const { t } = useTranslation();

  if (hasRole(useCurrentUser(), minimumRole)) {
    return children;
  }
  return (
    <ScreenContainer title={t("common.appName")}>
      <AccessDeniedState />
    </ScreenContainer>
  );
}
