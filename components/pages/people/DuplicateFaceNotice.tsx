import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";

import { useGetAllUsersQuery } from "./services/api";

/** Opens the first marked user, who can be many pages down the list. */
export function DuplicateFaceNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: markedUsers = [] } = useGetAllUsersQuery({ hasDuplicateFace: true });
  const [firstUser] = markedUsers;

  if (firstUser === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t("people.face.duplicateCount", { count: markedUsers.length })}
      onPress={() => navigation.navigate("Person", { userId: firstUser.id })}
    />
  );
}
