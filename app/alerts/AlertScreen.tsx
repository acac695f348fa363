import { useTranslation } from "react-i18next";

import { QueryContent, ScreenContainer } from "@/components/layout";
import { AlertDetails, CallWorkerButton, useGetAlertQuery } from "@/components/pages/alerts";
import type { RootScreenProps } from "@/constants/routes";

export function AlertScreen({ route }: RootScreenProps<"Alert">) {
  const { t } = useTranslation();
  const query = useGetAlertQuery(route.params.alertId);
  const { userName = "", userPhone } = query.currentData ?? {};

  return (
    <ScreenContainer
      title={t("alerts.details.title")}
      onRefresh={query.refetch}
      footer={userPhone ? <CallWorkerButton name={userName} phone={userPhone} /> : undefined}
    >
      <QueryContent query={query}>{(alert) => <AlertDetails alert={alert} />}</QueryContent>
    </ScreenContainer>
  );
}
