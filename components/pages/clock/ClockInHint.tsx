import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/common";
import { theme } from "@/constants/theme";

type ClockInHintProps = {
  isLocating: boolean;
};

/** Ends the scrolling content, so that it takes no height from the cards on a short screen. */
export function ClockInHint({ isLocating }: ClockInHintProps) {
  const { t } = useTranslation();

  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name={isLocating ? "location-crosshairs" : "lock"} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {t(isLocating ? "clock.locatingHint" : "clock.faceCheckHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.sm,
    marginTop: "auto",
    // Cancels the bottom padding of the scrolling content.
    marginBottom: -theme.spacing.lg,
    paddingTop: theme.spacing.sm,
  },
});
