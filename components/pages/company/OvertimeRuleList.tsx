import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { useGetCurrentUserQuery } from "@/services/api/offlineQueries";
import { useCompany } from "@/services/session";

import { OvertimeRuleCard } from "./OvertimeRuleCard";

export function OvertimeRuleList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refetch } = useGetCurrentUserQuery();
  const { overtimeRules } = useCompany();

  return (
    <ScreenContainer
      title={t("company.overtime.title")}
      onRefresh={refetch}
      footer={<Button label={t("company.overtime.change")} onPress={() => navigation.navigate("OvertimeRuleEditor")} />}
    >
      {overtimeRules
        .map((rule, index) => <OvertimeRuleCard key={rule.id} rule={rule} isFirstRule={index === 0} />)
        .reverse()}
    </ScreenContainer>
  );
}
