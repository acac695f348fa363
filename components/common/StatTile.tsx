import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/theme";

import { Card } from "./Card";
import { Text } from "./Text";

type StatTileProps = {
  value: string | number;
  label: string;
  color?: ColorName;
  onPress?: () => void;
};

export function StatTile({ value, label, color, onPress }: StatTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0 },
});
