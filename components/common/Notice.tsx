import { StyleSheet, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONE_ICONS: Record<Tone, IconName> = {
  primary: "circle-info",
  neutral: "circle-info",
  success: "circle-check",
  warning: "triangle-exclamation",
  danger: "circle-exclamation",
};

export type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  actionIcon?: IconName;
};

export function Notice({
  message,
  title,
  tone = "primary",
  icon = TONE_ICONS[tone],
  onPress,
  actionIcon = "chevron-right",
}: NoticeProps) {
  // The text of an alert does not count toward the accessible name of a button around it.
  const role = tone === "danger" && !onPress ? "alert" : undefined;

  return (
    <Card
      onPress={onPress}
      style={[styles.notice, { backgroundColor: theme.colors[`${tone}Tint`] }, tone === "primary" && styles.outlined]}
    >
      <Icon name={icon} color={tone} allowFontScaling />
      <View accessible role={role} aria-live="polite" style={styles.labels}>
        <Text variant="bodyMedium" color={tone}>
          {title ?? message}
        </Text>
        {title !== undefined && (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon name={actionIcon} size={16} color={tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: theme.heights.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  // The primary tint is nearly the color of the screen.
  outlined: { borderWidth: 1, borderColor: theme.colors.primaryTintBorder },
  labels: { flex: 1 },
});
