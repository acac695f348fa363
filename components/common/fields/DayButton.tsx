import { format, isToday, type Locale } from "date-fns";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { theme } from "@/constants/theme";

import { useFillStyle } from "../Card";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

/** A three-letter weekday has to fit a fifth of the narrowest window. */
const MAX_WEEKDAY_FONT_SCALE = 1.5;

type DayButtonProps = {
  day: Date;
  locale: Locale;
  hasWeekday: boolean;
  isInMonth: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
};

export function DayButton({ day, locale, hasWeekday, isInMonth, isSelected, disabled, onPress }: DayButtonProps) {
  const { t } = useTranslation();
  const fillStyle = useFillStyle();
  const fullDate = format(day, "PPPP", { locale });
  const isEmphasized = isInMonth && !disabled;
  const numberColor = isEmphasized ? "text" : "textSecondary";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isToday(day) ? `${t("common.today")}, ${fullDate}` : fullDate}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        hasWeekday && isEmphasized && fillStyle,
        isToday(day) && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {hasWeekday && (
        <Text
          variant="caption"
          color={isSelected ? "surface" : "textSecondary"}
          maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
        >
          {format(day, "EEE", { locale })}
        </Text>
      )}
      <Text variant={isEmphasized ? "bodyBold" : "body"} color={isSelected ? "surface" : numberColor}>
        {day.getDate()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: theme.heights.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: theme.colors.transparent,
    borderRadius: theme.radii.card,
  },
  today: { borderColor: theme.colors.primary },
  selected: { backgroundColor: theme.colors.primary },
});
