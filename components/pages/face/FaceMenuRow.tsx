import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, StatusChip } from "@/components/common";
import { useCurrentUser } from "@/services/session";

export function FaceMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnrolled = useCurrentUser().faceStatus === "enrolled";

  return (
    <ListRow
      icon="face-smile"
      title={t("face.settings.title")}
      trailing={!isEnrolled && <StatusChip label={t("face.settings.status.not_enrolled")} tone="warning" />}
      onPress={() => navigation.navigate("FaceSettings")}
    />
  );
}
