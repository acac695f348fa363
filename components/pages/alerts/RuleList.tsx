import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, StatusChip } from "@/components/common";
import { GroupedList, QueryContent } from "@/components/layout";

import { ALERT_APPEARANCES, ALERT_TYPES, hasThreshold } from "./alertTypes";
import { type AlertRule, useGetAlertRecipientsQuery, useGetAlertRulesQuery } from "./services/api";

export function RuleList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetAlertRulesQuery();
  const { data: recipients } = useGetAlertRecipientsQuery();

  function describeRule({ type, thresholdMin, recipientIds }: AlertRule): string {
    const trigger = hasThreshold(type)
      ? t(`alerts.types.${type}.trigger`, { count: thresholdMin })
      : t(`alerts.types.${type}.trigger`);
    const names = recipients?.filter(({ id }) => recipientIds.includes(id)).map(({ name }) => name) ?? [];
    return names.length === 0 ? trigger : `${trigger}\n${t("alerts.rules.only", { names: names.join(", ") })}`;
  }

  function renderRule(rule: AlertRule) {
    const { icon, tone } = ALERT_APPEARANCES[rule.type];
    return (
      <ListRow
        icon={icon}
        tone={rule.enabled ? tone : "neutral"}
        title={t(`alerts.types.${rule.type}.name`)}
        subtitle={describeRule(rule)}
        trailing={
          <StatusChip
            label={rule.enabled ? t("alerts.rules.on") : t("alerts.rules.off")}
            tone={rule.enabled ? "success" : "neutral"}
          />
        }
        onPress={() => navigation.navigate("AlertRule", { ruleId: rule.id })}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {(rules) => (
        <GroupedList
          items={[...rules].sort(compareRules)}
          getKey={(rule) => rule.id}
          getSectionTitle={(rule) => rule.projectName ?? t("common.allProjects")}
          renderItem={renderRule}
          onRefresh={query.refetch}
          emptyState={null}
        />
      )}
    </QueryContent>
  );
}

/** The company's rules come first, then each project's. */
function compareRules(first: AlertRule, second: AlertRule): number {
  return (
    (first.projectName ?? "").localeCompare(second.projectName ?? "") ||
    ALERT_TYPES.indexOf(first.type) - ALERT_TYPES.indexOf(second.type)
  );
}
