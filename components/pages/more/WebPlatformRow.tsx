import { useTranslation } from "react-i18next";

import { useDependencies } from "@/services/dependencies";

import { LinkRow } from "./LinkRow";

/** Shows the server's host for typing on a computer; its root redirects to the web platform. */
export function WebPlatformRow() {
  const { t } = useTranslation();
  const { apiUrl } = useDependencies();

  return (
    <LinkRow
      url={`${apiUrl}/office/`}
      icon="desktop"
      title={t("more.webPlatform.title")}
      subtitle={t("more.webPlatform.summary", { host: new URL(apiUrl).host })}
    />
  );
}
