import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Button, showToast } from "@/components/common";

type CallWorkerButtonProps = {
  name: string;
  phone: string;
};

export function CallWorkerButton({ name, phone }: CallWorkerButtonProps) {
  const { t } = useTranslation();

  function openDialer() {
    Linking.openURL(`tel:${phone.replace(/[^+\d]/g, "")}`).catch(() => {
      showToast(t("alerts.details.callFailed", { phone }), "error");
    });
  }

  return (
    <Button
      icon="phone"
      label={t("alerts.details.call")}
      accessibilityLabel={t("alerts.details.callLabel", { name })}
      onPress={openDialer}
    />
  );
}
