import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common";

export function PeopleMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <ListRow icon="user-plus" title={t("people.title")} onPress={() => navigation.navigate("People")} />;
}
