import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, StatusChip } from "@/components/common";

import { useGetFailedExportsQuery } from "./services/api";

export function IntegrationsMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedCount = useGetFailedExportsQuery().data?.length ?? 0;

  return (
    <ListRow
      icon="plug"
      title={t("integrations.title")}
      trailing={
        failedCount > 0 && <StatusChip tone="danger" label={t("integrations.failedCount", { count: failedCount })} />
      }
      onPress={() => navigation.navigate("Integrations")}
    />
  );
}
