import { StyleSheet } from "react-native";

import { theme } from "@/constants/theme";

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: theme.heights.field,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    borderRadius: theme.radii.card,
  },
  focusedBox: { borderColor: theme.colors.primary, boxShadow: `0 0 0 1px ${theme.colors.primary}` },
  invalidBox: { borderColor: theme.colors.danger, boxShadow: `0 0 0 1px ${theme.colors.danger}` },
  disabledBox: { opacity: theme.opacities.disabled },
});
