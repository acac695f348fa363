import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow } from "@/components/common";
import { useCompany, useCurrentUser } from "@/services/session";
import { joinLabels } from "@/utils/labels";

export function ProfileRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const company = useCompany();
  const name = user.name || t("more.profile.title");

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinLabels(t(`common.roles.${user.role}`), company.name)}
      onPress={() => navigation.navigate("Profile")}
    />
  );
}
