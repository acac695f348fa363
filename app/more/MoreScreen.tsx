import { CommonActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { MenuItem } from "@/app/featureRoutes";
import { features } from "@/app/features";
import { ListCard, ListRow } from "@/components/common";
import { ScreenContainer, SyncBanner } from "@/components/layout";
import { PrivacyPolicyRow, ProfileRow, SignOutRow } from "@/components/pages/more";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

const menuItems = features.flatMap((feature) => feature.menuItems ?? []);

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  function renderRow(item: MenuItem, index: number) {
    return "Row" in item ? (
      <item.Row key={index} />
    ) : (
      <ListRow
        key={index}
        icon={item.icon}
        title={t(item.labelKey)}
        onPress={() => navigation.dispatch(CommonActions.navigate(item.screen))}
      />
    );
  }

  function renderRows(section: MenuItem["section"]) {
    return menuItems.filter((item) => item.section === section && hasRole(user, item.minimumRole)).map(renderRow);
  }

  return (
    <ScreenContainer title={t("more.title")} banner={<SyncBanner />}>
      <ListCard>
        <ProfileRow />
      </ListCard>
      <ListCard>{renderRows("work")}</ListCard>
      <ListCard>{renderRows("company")}</ListCard>
      <ListCard>
        {renderRows("account")}
        <PrivacyPolicyRow />
        <SignOutRow />
      </ListCard>
    </ScreenContainer>
  );
}
