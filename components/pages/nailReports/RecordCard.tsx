import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/common";
import { theme } from "@/constants/theme";

type RecordCardProps = PropsWithChildren<{
  title: string;
  chip: ReactNode;
  description: string;
  caption: string;
  onPress: () => void;
}>;

export function RecordCard({ title, chip, description, caption, onPress, children }: RecordCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={styles.title}>
          {title}
        </Text>
        {chip}
      </View>
      <Text numberOfLines={3}>{description}</Text>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.xs },
  title: { flexGrow: 1, flexBasis: "35%" },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.xs,
  },
});
