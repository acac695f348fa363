import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from "react-native";

import { theme, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The width that the labels and `trailing` need side by side, at 100% text size. */
const MIN_INLINE_WIDTH = 220;
/** The screen's margins and the card's padding. */
const INSET_WIDTH = 4 * theme.spacing.lg;
const LEADING_WIDTH = theme.heights.iconTile + theme.spacing.md;

type ListRowProps = Pick<AccessibilityProps, "role" | "aria-checked" | "aria-label"> & {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Whether `trailing` is below the labels. By default it is when the window or the text size leaves too little width. */
  isTrailingStacked?: boolean;
  onPress?: () => void;
  chevron?: "right" | "down" | "none";
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  isTrailingStacked,
  onPress,
  chevron = onPress ? "right" : "none",
  ...accessibilityProps
}: ListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width - INSET_WIDTH - (icon || leading ? LEADING_WIDTH : 0);
  const isStacked = isTrailingStacked ?? textWidth < MIN_INLINE_WIDTH * fontScale;
  const hasTrailing = Boolean(trailing);
  const hasSubtitle = Boolean(subtitle);
  const rowStyle = [styles.row, hasSubtitle && styles.twoLineRow];
  const content = (
    <>
      {icon === undefined ? leading : <IconTile icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text variant="bodyMedium">{title}</Text>
        {hasSubtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {hasTrailing && isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {hasTrailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
      {chevron !== "none" && <Icon name={`chevron-${chevron}`} size={16} color="link" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    minHeight: theme.heights.field,
    paddingVertical: theme.spacing.sm,
  },
  twoLineRow: { paddingVertical: theme.spacing.md },
  labels: { flex: 1 },
  stackedTrailing: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: theme.spacing.sm,
    rowGap: theme.spacing.xs,
    marginTop: theme.spacing.xs,
  },
  trailing: { alignItems: "flex-end", gap: 2, maxWidth: "45%" },
});
