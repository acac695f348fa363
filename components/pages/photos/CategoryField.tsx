import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldFrame, type FieldProps, Icon, Text, Touchable, useFillStyle } from "@/components/common";
import { theme } from "@/constants/theme";

import { CATEGORIES, CATEGORY_APPEARANCES } from "./categories";

/** Shows every category at once, so that choosing one takes a single tap. */
export function CategoryField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const fillStyle = useFillStyle();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {CATEGORIES.map((category) => {
          const { icon, tone } = CATEGORY_APPEARANCES[category];
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.choice, isSelected ? styles.selectedChoice : fillStyle]}
            >
              <Icon allowFontScaling name={icon} size={16} color={isSelected ? "surface" : tone} />
              <Text variant="bodyMedium" color={isSelected ? "surface" : "text"}>
                {t(`photos.categories.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
  choice: {
    flexGrow: 1,
    minHeight: theme.heights.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.card,
  },
  selectedChoice: { backgroundColor: theme.colors.primary },
});
