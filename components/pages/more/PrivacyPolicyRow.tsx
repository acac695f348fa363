import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { ListRow, showToast } from "@/components/common";
import { useDependencies } from "@/services/dependencies";
import { useLanguage } from "@/services/i18n";

export function PrivacyPolicyRow() {
  const { t } = useTranslation();
  const url = `${useDependencies().apiUrl}/privacy?language=${useLanguage()}`;

  function openPolicy() {
    Linking.openURL(url).catch(() => showToast(t("more.privacyPolicy.openFailed", { url }), "error"));
  }

  return <ListRow role="link" icon="shield-halved" title={t("more.privacyPolicy.title")} onPress={openPolicy} />;
}
