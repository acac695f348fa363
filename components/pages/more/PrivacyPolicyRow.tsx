import { useTranslation } from "react-i18next";

import { useDependencies } from "@/services/dependencies";
import { useLanguage } from "@/services/i18n";

import { LinkRow } from "./LinkRow";

export function PrivacyPolicyRow() {
  const { t } = useTranslation();
  const url = `${useDependencies().apiUrl}/privacy?language=${useLanguage()}`;

  return <LinkRow url={url} icon="shield-halved" title={t("more.privacyPolicy.title")} />;
}
