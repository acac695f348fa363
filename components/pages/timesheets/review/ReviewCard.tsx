import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar, Card, ListRow, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";

type ReviewCardProps = PropsWithChildren<{
  workerName: string;
  subtitle: string;
  /** Opens the hours that the item concerns. */
  onPress: () => void;
  actions?: ReactNode;
}>;

export function ReviewCard({ workerName, subtitle, onPress, actions, children }: ReviewCardProps) {
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <ListRow leading={<Avatar name={workerName} />} title={workerName} subtitle={subtitle} chevron="right" />
        {children}
      </Touchable>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.md, paddingTop: theme.spacing.xs },
  content: { gap: theme.spacing.xs },
});
