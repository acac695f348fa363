import { type Control, useFieldArray, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  ButtonRow,
  FieldFrame,
  IconButton,
  SectionHeading,
  SegmentedField,
  Text,
  ZonedTimeField,
} from "@/components/common";
import { theme } from "@/constants/theme";
import { useCompany } from "@/services/session";
import { BREAK_TYPES } from "@/utils/workedTime";

import { type EntryFormValues, type EntryInput, getBreakDate } from "./entrySchema";

const BOUNDS = ["start", "end"] as const;
const NEW_BREAK = { type: "meal", start: "", startOccurrence: null, end: "", endOccurrence: null } as const;

type BreakFieldsProps = {
  control: Control<EntryFormValues, unknown, EntryInput>;
};

export function BreakFields({ control }: BreakFieldsProps) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { fields, append, remove } = useFieldArray({ control, name: "breaks" });
  const { errors } = useFormState({ control, name: "breaks" });
  const [date, inAt, outAt, endsNextDay, breaks] = useWatch({
    control,
    name: ["date", "inAt", "outAt", "endsNextDay", "breaks"],
  });
  const typeOptions = BREAK_TYPES.map((value) => ({ value, label: t(`hours.breakTypes.${value}`) }));

  return (
    <FieldFrame error={errors.breaks?.message}>
      <SectionHeading
        title={t("hours.fields.breaks")}
        action={{ icon: "plus", label: t("timesheets.editor.addBreak"), onPress: () => append(NEW_BREAK) }}
      />
      {fields.length === 0 && (
        <View style={styles.group}>
          <Text color="textSecondary">{t("timesheets.editor.noBreaks")}</Text>
        </View>
      )}
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.group}>
          <View style={styles.header}>
            <View style={styles.type}>
              <SegmentedField control={control} name={`breaks.${index}.type`} options={typeOptions} />
            </View>
            <IconButton
              icon="trash"
              color="danger"
              label={t("timesheets.editor.removeBreak", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
          <ButtonRow>
            {BOUNDS.map((bound) => (
              <ZonedTimeField
                key={bound}
                control={control}
                name={`breaks.${index}.${bound}`}
                label={t(`timesheets.editor.breakBounds.${bound}`)}
                date={getBreakDate({ date, inAt, outAt, endsNextDay }, breaks[index]?.[bound] ?? "")}
                timeZone={timeZone}
              />
            ))}
          </ButtonRow>
        </View>
      ))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radii.card,
  },
  header: { flexDirection: "row", alignItems: "center" },
  type: { flex: 1 },
});
