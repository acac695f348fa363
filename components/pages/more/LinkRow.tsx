import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Icon, type IconName, ListRow, showToast } from "@/components/common";

type LinkRowProps = {
  url: string;
  icon: IconName;
  title: string;
  subtitle?: string;
};

export function LinkRow({ url, ...rowProps }: LinkRowProps) {
  const { t } = useTranslation();

  function openBrowser() {
    Linking.openURL(url).catch(() => showToast(t("more.openFailed", { url }), "error"));
  }

  return (
    <ListRow
      role="link"
      {...rowProps}
      trailing={<Icon name="arrow-up-right-from-square" size={16} color="link" />}
      isTrailingStacked={false}
      chevron="none"
      onPress={openBrowser}
    />
  );
}
