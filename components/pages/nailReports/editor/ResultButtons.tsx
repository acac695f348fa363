import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ButtonRow, Icon, Text, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";

import { RESULT_APPEARANCES } from "../labels";
import type { NailResult } from "../services/api";

type ResultButtonsProps = {
  value: NailResult | null;
  onChange: (result: NailResult) => void;
};

export function ResultButtons({ value, onChange }: ResultButtonsProps) {
  const { t } = useTranslation();

  function renderButton(result: NailResult) {
    const { icon, tone } = RESULT_APPEARANCES[result];
    const isSelected = result === value;
    const contentColor = isSelected ? "surface" : "textSecondary";
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(result)}
        style={[styles.button, isSelected && { backgroundColor: theme.colors[tone], borderColor: theme.colors[tone] }]}
      >
        <Icon name={icon} color={contentColor} allowFontScaling />
        <Text variant="heading" color={contentColor}>
          {t(`nailReports.results.${result}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t("nailReports.fields.result")}>
      <ButtonRow>
        {renderButton("pass")}
        {renderButton("fail")}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: theme.heights.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.sm,
    borderWidth: 2,
    borderColor: theme.colors.inputBorder,
    borderRadius: theme.radii.card,
  },
});
