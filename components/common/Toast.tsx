import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { theme } from "@/constants/theme";

import { Notice, type NoticeProps } from "./Notice";

const DURATION_MS = 3000;
const PRESSABLE_DURATION_MS = 6000;

const toastConfig = { notice: renderToast };

export function showToast(message: string, type: "success" | "error" = "success"): void {
  showNoticeToast({ message, tone: type === "error" ? "danger" : "success" });
}

export function showNoticeToast(notice: NoticeProps): void {
  Toast.show({ props: notice, visibilityTime: notice.onPress ? PRESSABLE_DURATION_MS : DURATION_MS });
  AccessibilityInfo.announceForAccessibility(notice.title ?? notice.message);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The offset clears the screen header, so a toast never covers the back button.
  return <Toast type="notice" config={toastConfig} topOffset={insets.top + theme.heights.button} />;
}

function renderToast({ isVisible, hide, props: { onPress, ...noticeProps } }: ToastConfigParams<NoticeProps>) {
  function handlePress() {
    hide();
    onPress?.();
  }

  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.toast, !onPress && styles.nonInteractive]}>
      <Notice {...noticeProps} onPress={onPress && handlePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.card,
    boxShadow: theme.shadows.floating,
  },
  nonInteractive: { pointerEvents: "none" },
});
