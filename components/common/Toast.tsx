import { createContext, type PropsWithChildren, useState } from "react";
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

/** Lets the focused screen report its header's height, so a toast covers neither the title nor the back button. */
export const SetHeaderHeightContext = createContext<((height: number) => void) | null>(null);

export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState<number>(theme.heights.button);

  return (
    <SetHeaderHeightContext value={setHeaderHeight}>
      {children}
      {/* The library reads `topOffset` only when a toast appears, which can precede a navigation. */}
      <View style={[StyleSheet.absoluteFill, styles.overlay, { top: insets.top + headerHeight }]}>
        <Toast type="notice" config={toastConfig} topOffset={0} />
      </View>
    </SetHeaderHeightContext>
  );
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
  overlay: { pointerEvents: "box-none" },
  toast: {
    alignSelf: "stretch",
    marginHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.card,
    boxShadow: theme.shadows.floating,
  },
  nonInteractive: { pointerEvents: "none" },
});
