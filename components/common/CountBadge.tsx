import { StyleSheet, View } from "react-native";

import { theme } from "@/constants/theme";

import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = {
  count: number;
};

export function CountBadge({ count }: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text variant="tabLabelBold" color="surface" align="center" numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: 6,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.danger,
  },
});
