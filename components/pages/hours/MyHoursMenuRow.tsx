import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common";

export function MyHoursMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <ListRow icon="calendar-week" title={t("hours.title")} onPress={() => navigation.navigate("MyHours")} />;
}
