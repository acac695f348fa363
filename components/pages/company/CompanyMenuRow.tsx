import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common";

export function CompanyMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <ListRow icon="building" title={t("company.title")} onPress={() => navigation.navigate("Company")} />;
}
