import { StyleSheet } from "react-native";

import { theme } from "@/constants/theme";

import { type Action, Button } from "./Button";

export function FloatingButton(action: Action) {
  return <Button {...action} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: theme.spacing.lg,
    bottom: theme.spacing.lg,
    maxWidth: "90%",
    paddingHorizontal: theme.spacing.xxl,
    borderRadius: theme.radii.summaryCard,
    boxShadow: theme.shadows.floating,
  },
});
