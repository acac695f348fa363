const colors = {
  primary: "#134686",
  primaryTint: "#EAF5FF",
  link: "#0F6CBD",
  background: "#F2F5F8",
  surface: "#FFFFFF",
  text: "#242424",
  textSecondary: "#6A6982",
  success: "#0D8042",
  successTint: "#E7F7EE",
  danger: "#C50F1F",
  dangerTint: "#FFECED",
  warning: "#856404",
  warningTint: "#FFF3CD",
  /** Overtime bars and the logo. Its contrast is too low for text. */
  accent: "#FF9800",
  divider: "#E0E4EA",
  inputBorder: "#83829A",
} as const;

export const theme = {
  colors,
  fonts: { regular: "Roboto_400Regular", medium: "Roboto_500Medium", bold: "Roboto_700Bold" },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
  radii: { chip: 8, card: 12, summaryCard: 16, sheet: 24 },
  heights: { touchTarget: 48, field: 56, button: 64, clockButton: 120 },
} as const;
