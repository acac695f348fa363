import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { FieldFrame, SegmentedControl, SelectField, showToast, SwitchField, TextField } from "@/components/common";
import { FormScreen } from "@/components/layout";
import { useDateFormatter } from "@/services/useDateFormatter";
import { addCalendarWeeks, getWeekEnd } from "@/utils/calendar";

import { getLimitValues, LIMIT_NAMES, overtimeSchema } from "./overtimeSchema";
import { useGetOvertimePresetsQuery, useSetOvertimeRuleMutation } from "./services/api";
import { useCurrentOvertimeRule } from "./useCurrentOvertimeRule";

const PRESET_NAMES = ["federal", "california", "alaska"] as const;
const WEEK_LABEL_KEYS = ["thisWeek", "nextWeek"] as const;
const OFFERED_WEEK_COUNT = 8;

export function OvertimeRuleForm() {
  const { t } = useTranslation(undefined, { keyPrefix: "company.overtime" });
  const navigation = useNavigation();
  const { formatDateRange } = useDateFormatter();
  const { weekStart, currentRule } = useCurrentOvertimeRule();
  const { data: presets } = useGetOvertimePresetsQuery();
  const [setOvertimeRule] = useSetOvertimeRuleMutation();
  const form = useForm({
    resolver: zodResolver(overtimeSchema),
    defaultValues: { ...getLimitValues(currentRule), effectiveFrom: weekStart },
  });
  const values = useWatch({ control: form.control });

  const weekOptions = Array.from({ length: OFFERED_WEEK_COUNT }, (_, weekIndex) => {
    const firstDate = addCalendarWeeks(weekStart, weekIndex);
    const range = formatDateRange(firstDate, getWeekEnd(firstDate));
    const labelKey = WEEK_LABEL_KEYS[weekIndex];
    return { value: firstDate, label: labelKey ? t(labelKey, { range }) : range };
  });

  function closeForm() {
    showToast(t("saved"));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("change")}
      submitLabel={t("save")}
      onSubmit={(fields) => setOvertimeRule(fields).unwrap()}
      onSuccess={closeForm}
    >
      {presets && (
        <FieldFrame label={t("preset")}>
          <SegmentedControl
            options={PRESET_NAMES.map((name) => ({ value: name, label: t(`presets.${name}`) }))}
            value={
              PRESET_NAMES.find((name) => shallowEqual(values, { ...values, ...getLimitValues(presets[name]) })) ?? null
            }
            onChange={(name) =>
              name && form.reset({ ...values, ...getLimitValues(presets[name]) }, { keepDefaultValues: true })
            }
          />
        </FieldFrame>
      )}
      {LIMIT_NAMES.map((name) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t("limitLabel", { limit: t(name) })}
          placeholder={name === "weeklyOTHours" ? undefined : t("noLimit")}
          inputMode="decimal"
          suffix="h"
        />
      ))}
      <SwitchField
        control={form.control}
        name="seventhDayRule"
        label={t("seventhDayRule")}
        hint={t("seventhDayRuleHint")}
      />
      <SelectField
        control={form.control}
        name="effectiveFrom"
        label={t("effectiveFrom")}
        hint={t("effectiveFromHint")}
        options={weekOptions}
      />
    </FormScreen>
  );
}
