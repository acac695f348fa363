import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, DetailRow, ListCard, ListRow, StatusChip } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";

import { LIMIT_NAMES } from "./overtimeSchema";
import { type OvertimeRule, useCancelOvertimeRuleMutation } from "./services/api";
import { useCurrentOvertimeRule } from "./useCurrentOvertimeRule";

const STATUS_TONES = { scheduled: "warning", current: "success", past: "neutral" } as const;

type OvertimeRuleCardProps = {
  rule: OvertimeRule;
  isFirstRule: boolean;
};

export function OvertimeRuleCard({ rule, isFirstRule }: OvertimeRuleCardProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "company.overtime" });
  const { formatDate } = useDateFormatter();
  const { currentRule } = useCurrentOvertimeRule();
  const [cancelOvertimeRule] = useCancelOvertimeRuleMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const status = getRuleStatus(rule, currentRule);

  return (
    <>
      <ListCard>
        <ListRow
          title={isFirstRule ? t("fromStart") : t("from", { date: formatDate(rule.effectiveFrom) })}
          trailing={<StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />}
        />
        {LIMIT_NAMES.map((name) => (
          <DetailRow
            key={name}
            label={t(name)}
            value={rule[name] === null ? t("off") : t("afterHours", { hours: rule[name] })}
          />
        ))}
        <DetailRow label={t("seventhDayRule")} value={t(rule.seventhDayRule ? "on" : "off")} />
        {status === "scheduled" && (
          <ListRow icon="trash" tone="danger" title={t("cancel.action")} onPress={() => setIsSheetVisible(true)} />
        )}
      </ListCard>
      <ConfirmationSheet
        isVisible={isSheetVisible}
        isDestructive
        title={t("cancel.title")}
        message={t("cancel.message")}
        confirmLabel={t("cancel.confirm")}
        onConfirm={() => cancelOvertimeRule(rule.id).unwrap()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function getRuleStatus(rule: OvertimeRule, currentRule: OvertimeRule): keyof typeof STATUS_TONES {
  if (rule.id === currentRule.id) {
    return "current";
  }
  return rule.effectiveFrom > currentRule.effectiveFrom ? "scheduled" : "past";
}
