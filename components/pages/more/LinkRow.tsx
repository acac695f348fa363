import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { type IconName, ListRow, showToast } from "@/components/common";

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

  return <ListRow role="link" {...rowProps} onPress={openBrowser} />;
}
