import { StyleSheet, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
};

export function IconTile({ icon, tone = "primary" }: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor: theme.colors[`${tone}Tint`] }]}>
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
