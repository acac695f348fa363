import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { hasRole } from "@/services/roles";
import { useCompany, useCurrentUser } from "@/services/session";

import { useCurrentOvertimeRule } from "./useCurrentOvertimeRule";

export function CompanyMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const isAdmin = hasRole(useCurrentUser(), "admin");
  const { currentRule } = useCurrentOvertimeRule();

  return (
    <ScreenContainer title={t("company.title")} subtitle={company.name}>
      <ListCard>
        {isAdmin && (
          <ListRow
            icon="gear"
            title={t("company.settings.title")}
            subtitle={t("company.settings.summary")}
            onPress={() => navigation.navigate("CompanySettings")}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="business-time"
            title={t("company.overtime.title")}
            subtitle={t("company.overtime.summary", { hours: currentRule.weeklyOTHours })}
            onPress={() => navigation.navigate("OvertimeRules")}
          />
        )}
        <ListRow
          icon="tags"
          title={t("company.costCodes.title")}
          subtitle={t("company.costCodes.summary")}
          onPress={() => navigation.navigate("CostCodes")}
        />
        <ListRow
          icon="helmet-safety"
          title={t("tickets.rateClasses.title")}
          subtitle={t("tickets.rateClasses.summary")}
          onPress={() => navigation.navigate("RateClasses")}
        />
      </ListCard>
    </ScreenContainer>
  );
}
