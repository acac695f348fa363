import { StyleSheet, useWindowDimensions } from "react-native";

import type { ColorName } from "@/constants/theme";

import { Card } from "./Card";
import { Text } from "./Text";

const MIN_WIDTH = 80;

type StatTileProps = {
  value: string | number;
  label: string;
  color?: ColorName;
  onPress?: () => void;
};

/** Belongs in a wrapping row, since its width grows with the text size. */
export function StatTile({ value, label, color, onPress }: StatTileProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}>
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
  tile: { flexGrow: 1, gap: 0 },
});
