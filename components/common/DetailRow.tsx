import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { Text } from "./Text";

type DetailRowProps = {
  label: string;
  value: string;
  isEmail?: boolean;
};

export function DetailRow({ label, value, isEmail = false }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={isEmail ? theme.maxEmailFontScale : theme.maxFontScale}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  value: { maxWidth: "100%" },
});
