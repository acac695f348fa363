import { StyleSheet, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";

type IconCircleProps = {
  icon: IconName;
  tone?: Tone;
};

export function IconCircle({ icon, tone = "primary" }: IconCircleProps) {
  return (
    <View style={[styles.circle, { backgroundColor: theme.colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={48} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 112,
    height: 112,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.round,
  },
});
