import { StyleSheet, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { type Action, Button } from "./Button";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

export type EmptyStateProps = {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action & { isLoading?: boolean };
};

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon !== undefined && <IconCircle icon={icon} tone={tone} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: theme.spacing.md, paddingVertical: theme.spacing.xxl },
  message: { paddingHorizontal: theme.spacing.xxl },
  action: { marginTop: theme.spacing.md },
});
