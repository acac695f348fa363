const colors = {
  primary: "#134686",
  primaryTint: "#EAF5FF",
  primaryTintBorder: "#C5DCF2",
  /** Secondary text and tracks on a `primary` or dark background. */
  onPrimarySecondary: "#D0DAE7",
  onPrimaryTrack: "#4E74A4",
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
  neutral: "#4A4A5E",
  neutralTint: "#E9ECF0",
  /** Overtime bars and the logo. Its contrast is too low for text. */
  accent: "#FF9800",
  divider: "#E0E4EA",
  inputBorder: "#83829A",
  tabBar: "#F9F9F9",
  backdrop: "rgba(0, 0, 0, 0.4)",
  geofence: "rgba(19, 70, 134, 0.14)",
  sheetHandle: "#C1C0CC",
  dark: "#111722",
  darkSurface: "#252D3D",
  transparent: "transparent",
} as const;

const fonts = { regular: "Roboto_400Regular", medium: "Roboto_500Medium", bold: "Roboto_700Bold" } as const;

const typography = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  headline: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  amount: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tabLabelBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type ColorName = keyof typeof colors;
export type TextVariant = keyof typeof typography;

/** A color for text and icons whose background is `colors[`${tone}Tint`]`. */
export type Tone = "primary" | "success" | "warning" | "danger" | "neutral";

export const theme = {
  colors,
  /** Brighter than the palette, to stand out on any photo. */
  annotationColors: { red: "#FF3B30", yellow: "#FFD60A", blue: "#30B0FF", white: "#FFFFFF" },
  fonts,
  typography,
  /** iOS offers more than 300%, at which one word would not fit a row. */
  maxFontScale: 2,
  /** For headers, segments and filter chips, which stay above the scrolling content and must leave room for it. */
  maxPinnedFontScale: 1.5,
  /** An email address has no spaces to wrap at. */
  maxEmailFontScale: 1.5,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
  radii: { chip: 8, card: 12, summaryCard: 16, sheet: 24, round: 999 },
  heights: { iconTile: 40, touchTarget: 48, field: 56, button: 64, clockButton: 120, map: 240 },
  opacities: { pressed: 0.7, disabled: 0.5 },
  shadows: { floating: "0 4px 14px rgba(19, 70, 134, 0.3)" },
} as const;
