import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FillColorContext } from "@/components/common";
import { theme } from "@/constants/theme";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { BottomPaddingContext, ScreenScrollView } from "./ScreenScrollView";

const FILL_COLORS = { background: "surface", surface: "background", dark: "darkSurface" } as const;

export type ScreenContainerProps = PropsWithChildren<Partial<ScreenHeaderProps>> & {
  background?: keyof typeof FILL_COLORS;
  /** Precedes `children`. */
  banner?: ReactNode;
  /** Pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  isFooterTransparent?: boolean;
  /** A `FloatingButton`. */
  floatingAction?: ReactNode;
  /** `false` when `children` contain a virtualized list. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
};

export function ScreenContainer({
  title,
  background = "background",
  banner,
  footer,
  isFooterTransparent = background === "dark",
  floatingAction,
  isScrollable = true,
  onRefresh,
  children,
  ...headerProps
}: ScreenContainerProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  // The tab bar covers the bottom inset, except beneath a modal.
  const bottomInset = isInTab && !headerProps.onBack ? 0 : insets.bottom;
  const hasFooter = Boolean(footer);
  const floatingActionHeight = floatingAction ? theme.heights.button + theme.spacing.lg : 0;
  const contentInset = hasFooter ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: theme.colors[background] }]}
    >
      {isFocused && background === "dark" && <StatusBar style="light" />}
      {title !== undefined && <ScreenHeader title={title} isDark={background === "dark"} {...headerProps} />}
      <FillColorContext value={FILL_COLORS[background]}>
        <BottomPaddingContext value={theme.spacing.lg + floatingActionHeight + contentInset}>
          <View style={styles.body}>
            {isScrollable ? (
              <ScreenScrollView onRefresh={onRefresh}>
                {banner}
                {children}
              </ScreenScrollView>
            ) : (
              <View style={styles.fixedContent}>
                {banner}
                {children}
              </View>
            )}
            {Boolean(floatingAction) && (
              <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: contentInset }]}>{floatingAction}</View>
            )}
          </View>
        </BottomPaddingContext>
        {hasFooter && (
          <View
            style={[
              styles.footer,
              !isFooterTransparent && styles.opaqueFooter,
              { paddingBottom: Math.max(bottomInset + theme.spacing.xs, theme.spacing.lg) },
            ]}
          >
            {footer}
          </View>
        )}
      </FillColorContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A tall footer slides under the keyboard instead of squeezing out the focused field.
  body: { flex: 1, minHeight: 2 * theme.heights.field },
  fixedContent: { flex: 1, gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  overlay: { pointerEvents: "box-none" },
  footer: { gap: theme.spacing.md, paddingTop: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  opaqueFooter: { borderTopWidth: 1, borderTopColor: theme.colors.divider, backgroundColor: theme.colors.surface },
});
