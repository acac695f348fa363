import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common";

export function CrewMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <ListRow icon="users" title={t("crew.title")} onPress={() => navigation.navigate("CrewStatus")} />;
}
