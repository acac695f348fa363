import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { FillColorContext } from "./Card";
import { Icon, type IconName } from "./Icon";

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
};

export function IconTile({ icon, tone = "primary" }: IconTileProps) {
  // A tint would not show on a gray card.
  const isOnGrayCard = useContext(FillColorContext) === "background";
  const backgroundColor = isOnGrayCard ? theme.colors.surface : theme.colors[`${tone}Tint`];

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: theme.heights.iconTile,
    height: theme.heights.iconTile,
    borderRadius: theme.radii.chip,
    alignItems: "center",
    justifyContent: "center",
  },
});
