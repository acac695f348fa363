import { StyleSheet, View } from "react-native";

import { Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { formatMoney } from "@/utils/format";

type TotalRowProps = {
  label: string;
  caption?: string;
  /** Undefined while the amount is unknown. */
  cents: number | undefined;
};

export function TotalRow({ label, caption, cents }: TotalRowProps) {
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <View style={styles.labels}>
        <Text variant="bodyMedium" maxFontSizeMultiplier={theme.maxPinnedFontScale}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.25}>
            {caption}
          </Text>
        )}
      </View>
      <Text variant="headline" color={cents === undefined ? "textSecondary" : "text"}>
        {cents === undefined ? "—" : formatMoney(cents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: theme.spacing.md },
  labels: { flexGrow: 1, flexBasis: 110 },
});
