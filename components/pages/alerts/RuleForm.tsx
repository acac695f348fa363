import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  MultiSelectField,
  Notice,
  SelectField,
  showToast,
  SwitchField,
  TextField,
  toOption,
} from "@/components/common";
import { FormScreen } from "@/components/layout";
import { useActiveProjects } from "@/services/useProjects";

import { ALERT_APPEARANCES, ALERT_TYPES, hasThreshold, THRESHOLDS } from "./alertTypes";
import { DeleteRuleButton } from "./DeleteRuleButton";
import { ruleSchema, type RuleSettings } from "./ruleSchema";
import {
  type AlertRecipient,
  type AlertRule,
  useCreateAlertRuleMutation,
  useUpdateAlertRuleMutation,
} from "./services/api";

type RuleFormProps = {
  /** Undefined for a new project rule. */
  rule: AlertRule | undefined;
  recipients: AlertRecipient[];
};

export function RuleForm({ rule, recipients }: RuleFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = useActiveProjects();
  const [createRule] = useCreateAlertRuleMutation();
  const [updateRule] = useUpdateAlertRuleMutation();
  const isNew = rule === undefined;

  const form = useForm({
    resolver: zodResolver(ruleSchema),
    defaultValues: {
      type: rule?.type ?? "late_clock_in",
      projectId: isNew ? "" : rule.projectId,
      thresholdMin: String(rule?.thresholdMin ?? 0),
      // The server refuses a recipient who has since left or lost the role.
      recipientIds: recipients.map(({ id }) => id).filter((id) => rule?.recipientIds.includes(id)),
      enabled: rule?.enabled ?? true,
    },
  });
  const { control, setValue } = form;
  const type = useWatch({ control, name: "type" });

  useEffect(() => {
    if (isNew && hasThreshold(type)) {
      setValue("thresholdMin", String(THRESHOLDS[type].defaultMinutes));
    }
  }, [isNew, setValue, type]);

  function saveRule(settings: RuleSettings) {
    const { thresholdMin, recipientIds, enabled } = settings;
    return (isNew ? createRule(settings) : updateRule({ id: rule.id, thresholdMin, recipientIds, enabled })).unwrap();
  }

  function closeEditor() {
    showToast(t("alerts.editor.saved"));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? t("alerts.editor.newTitle") : t(`alerts.types.${type}.name`)}
      subtitle={isNew ? undefined : (rule.projectName ?? t("common.allProjects"))}
      submitLabel={t("alerts.editor.save")}
      onSubmit={saveRule}
      onSuccess={closeEditor}
    >
      {isNew && (
        <>
          <SelectField
            control={control}
            name="projectId"
            label={t("alerts.project")}
            hint={t("alerts.editor.projectHint")}
            options={projects.map(toOption)}
          />
          <SelectField
            control={control}
            name="type"
            label={t("alerts.editor.type")}
            hint={t(`alerts.types.${type}.description`)}
            options={ALERT_TYPES.map((value) => ({ value, label: t(`alerts.types.${value}.name`) }))}
          />
        </>
      )}
      {!isNew && <Notice icon={ALERT_APPEARANCES[type].icon} message={t(`alerts.types.${type}.description`)} />}
      <SwitchField control={control} name="enabled" label={t("alerts.editor.enabled")} />
      {hasThreshold(type) && (
        <TextField
          control={control}
          name="thresholdMin"
          label={t(`alerts.types.${type}.threshold`)}
          suffix={t("alerts.editor.minutes")}
          inputMode="numeric"
        />
      )}
      <MultiSelectField
        control={control}
        name="recipientIds"
        label={t("alerts.editor.recipients")}
        placeholder={t("alerts.editor.everyone")}
        hint={t("alerts.editor.recipientsHint")}
        options={recipients.map(toOption)}
      />
      {!isNew && rule.projectId !== null && <DeleteRuleButton ruleId={rule.id} />}
    </FormScreen>
  );
}
