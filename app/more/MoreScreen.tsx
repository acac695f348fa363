import { useTranslation } from "react-i18next";

import type { MenuItem } from "@/app/featureRoutes";
import { features } from "@/app/features";
import { ListCard } from "@/components/common";
import { ScreenContainer, SyncBanner } from "@/components/layout";
import { PrivacyPolicyRow, ProfileRow, SignOutRow } from "@/components/pages/more";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

const menuItems = features.flatMap((feature) => feature.menuItems ?? []);

export function MoreScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  function renderRows(section: MenuItem["section"]) {
    return menuItems.map(
      (item, index) => item.section === section && hasRole(user, item.minimumRole) && <item.Row key={index} />,
    );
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
