import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common";

export function ProjectsMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <ListRow icon="helmet-safety" title={t("projects.title")} onPress={() => navigation.navigate("Projects")} />;
}
