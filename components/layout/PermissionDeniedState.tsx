import { useTranslation } from "react-i18next";

import { EmptyState, type IconName } from "@/components/common";
import { useDependencies } from "@/services/dependencies";

type PermissionDeniedStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** Set while the system can still show its prompt; otherwise the button opens the system settings. */
  onRequest?: () => void;
};

export function PermissionDeniedState({ onRequest, ...stateProps }: PermissionDeniedStateProps) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  const action = onRequest
    ? { label: t("common.permission.allow"), onPress: onRequest }
    : { label: t("common.permission.settings"), icon: "gear", onPress: () => system.openSettings() };

  return <EmptyState {...stateProps} tone="warning" action={action} />;
}
