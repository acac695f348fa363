import type { Theme as NavigationTheme } from "@react-navigation/native";
import { MD3LightTheme, type MD3Theme } from "react-native-paper";

import { theme } from "@/constants/theme";

const { colors, fonts } = theme;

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

export const paperTheme: MD3Theme = { ...MD3LightTheme, colors: { ...MD3LightTheme.colors, primary: colors.primary } };
