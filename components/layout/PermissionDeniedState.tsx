import { useTranslation } from "react-i18next";

import { EmptyState, type IconName } from "@/components/common";
import { useDependencies } from "@/services/dependencies";

type PermissionDeniedStateProps = {
  icon: IconName;
  title: string;
  message: string;
};

export function PermissionDeniedState(stateProps: PermissionDeniedStateProps) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  const action = { label: t("common.permission.settings"), icon: "gear", onPress: () => system.openSettings() };

  return <EmptyState {...stateProps} tone="warning" action={action} />;
}
