import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common";

export function AnalyticsMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <ListRow icon="chart-column" title={t("analytics.title")} onPress={() => navigation.navigate("Analytics")} />;
}
