import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { Text } from "./Text";

type AvatarProps = {
  name: string;
};

export function Avatar({ name }: AvatarProps) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="bodyBold" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** Skips lowercase particles, such as "de la", when the name has two capitalized words. */
function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([initial = ""]) => initial);
  const capitals = initials.filter((initial) => initial !== initial.toLowerCase());
  return (capitals.length >= 2 ? capitals : initials).slice(0, 2).join("").toUpperCase();
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: theme.heights.iconTile,
    height: theme.heights.iconTile,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.primaryTint,
  },
});
