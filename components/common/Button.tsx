import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, theme } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "success" | "danger" | "dangerOutline" | "tonal" | "link" | "onDark";
type ButtonSize = "compact" | "regular" | "large";

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName; content: ColorName; border?: ColorName }> = {
  primary: { background: "primary", content: "surface" },
  secondary: { background: "surface", content: "primary", border: "primary" },
  success: { background: "success", content: "surface" },
  danger: { background: "danger", content: "surface" },
  dangerOutline: { background: "surface", content: "danger", border: "danger" },
  tonal: { background: "primaryTint", content: "primary" },
  link: { background: "transparent", content: "link" },
  onDark: { background: "link", content: "surface" },
};

const CONTENT_SIZES = {
  compact: { textVariant: "bodyMedium", iconSize: 16 },
  regular: { textVariant: "heading", iconSize: 18 },
  large: { textVariant: "headline", iconSize: 30 },
} as const;

export type Action = {
  label: string;
  icon?: IconName;
  onPress: () => void;
};

type ButtonProps = Action & {
  variant?: ButtonVariant;
  size?: ButtonSize;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  size = variant === "link" || variant === "tonal" ? "compact" : "regular",
  accessibilityLabel = label,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps) {
  const { background, content, border = "transparent" } = VARIANT_COLORS[variant];
  const { textVariant, iconSize } = CONTENT_SIZES[size];
  const colorStyle = { backgroundColor: theme.colors[background], borderColor: theme.colors[border] };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], colorStyle, isLoading && styles.loading, style]}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon !== undefined && (
        <Icon name={icon} size={iconSize} color={content} allowFontScaling={size !== "large"} />
      )}
      <Text variant={textVariant} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.sm,
    minWidth: theme.heights.touchTarget,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderWidth: 2,
    borderRadius: theme.radii.card,
  },
  compact: { minHeight: theme.heights.touchTarget },
  regular: { minHeight: theme.heights.button },
  large: { minHeight: theme.heights.clockButton, gap: theme.spacing.lg, borderRadius: theme.radii.summaryCard },
  loading: { opacity: theme.opacities.pressed },
});
