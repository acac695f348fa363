import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { FloatingButton } from "@/components/common";

type NewReportButtonProps = {
  projectId?: string;
};

export function NewReportButton({ projectId }: NewReportButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FloatingButton
      icon="plus"
      label={t("nailReports.list.newReport")}
      onPress={() => navigation.navigate("NailReportEditor", { reportId: randomUUID(), projectId })}
    />
  );
}
