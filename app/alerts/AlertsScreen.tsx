import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FloatingButton, SegmentedControl } from "@/components/common";
import { ScreenContainer, SyncBanner } from "@/components/layout";
import { AlertFeed, RuleList, useMarkAllReadAction } from "@/components/pages/alerts";

type Section = "feed" | "rules";

export function AlertsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markAllReadAction = useMarkAllReadAction();
  const [section, setSection] = useState<Section>("feed");
  const isFeed = section === "feed";

  const addRuleButton = (
    <FloatingButton icon="plus" label={t("alerts.rules.add")} onPress={() => navigation.navigate("AlertRule")} />
  );

  return (
    <ScreenContainer
      title={t("alerts.title")}
      banner={<SyncBanner />}
      headerAction={isFeed ? markAllReadAction : undefined}
      floatingAction={isFeed ? undefined : addRuleButton}
      isScrollable={false}
    >
      <SegmentedControl<Section>
        options={[
          { value: "feed", label: t("alerts.feed") },
          { value: "rules", label: t("alerts.rules.title") },
        ]}
        value={section}
        onChange={setSection}
      />
      {isFeed ? <AlertFeed /> : <RuleList />}
    </ScreenContainer>
  );
}
