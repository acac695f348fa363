import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { theme } from "@/constants/theme";

import { Notice } from "./Notice";

const toastConfig: ToastConfig = {
  success: ({ text1 = "" }) => renderToast(text1, "success"),
  error: ({ text1 = "" }) => renderToast(text1, "danger"),
};

export function showToast(message: string, type: "success" | "error" = "success"): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The offset clears the screen header, so a toast never covers the back button.
  return <Toast config={toastConfig} topOffset={insets.top + theme.heights.button} />;
}

function renderToast(message: string, tone: "success" | "danger") {
  if (message === "") {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Notice tone={tone} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.card,
    boxShadow: theme.shadows.floating,
    pointerEvents: "none",
  },
});
