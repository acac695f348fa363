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

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();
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
