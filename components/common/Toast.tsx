import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { theme } from "@/constants/theme";

import { Notice, type NoticeProps } from "./Notice";

const DURATION_MS = 3000;
const PRESSABLE_DURATION_MS = 6000;
/** Clears a screen header with a two-line subtitle, so a toast covers neither that nor the back button. */
const HEADER_CLEARANCE = 72;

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
  const headerScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), theme.maxPinnedFontScale);
  return <Toast type="notice" config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE * headerScale} />;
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
