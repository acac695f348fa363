import type { Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { theme } from "@/constants/theme";

const { colors, fonts, typography } = theme;

export const navigationTheme: NavigationTheme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.tabBar,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
  // Each font file has a single weight, so any other `fontWeight` would be synthesized.
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: "normal" },
    medium: { fontFamily: fonts.medium, fontWeight: "normal" },
    bold: { fontFamily: fonts.bold, fontWeight: "normal" },
    heavy: { fontFamily: fonts.bold, fontWeight: "normal" },
  },
};

const paperFonts = configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "normal", letterSpacing: 0 } });

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // The date picker's days, month, label and buttons default to 12 or 14 points, too small for outdoor use.
  fonts: {
    ...paperFonts,
    bodySmall: { ...paperFonts.bodySmall, ...typography.body },
    titleSmall: { ...paperFonts.titleSmall, ...typography.heading },
    labelMedium: { ...paperFonts.labelMedium, ...typography.bodyMedium },
    labelLarge: { ...paperFonts.labelLarge, ...typography.heading, lineHeight: 30 },
  },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primary,
    tertiary: colors.primary,
    tertiaryContainer: colors.primaryTint,
    onTertiaryContainer: colors.primary,
    background: colors.surface,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.neutralTint,
    onSurfaceVariant: colors.text,
    outline: colors.inputBorder,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
