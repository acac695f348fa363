import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useAppSelector } from "@/services/redux/hooks";
import { selectIsConnected } from "@/services/sync";
import { useDateFormatter } from "@/services/useDateFormatter";

const DISPLAY_DURATION_MS = 2_000;

type PunchConfirmationProps = {
  title: string;
  savedAt: string;
  onFinish: () => void;
};

/** Briefly replaces the clock button, which also keeps an extra tap from starting the opposite punch. */
export function PunchConfirmation({ title, savedAt, onFinish }: PunchConfirmationProps) {
  const { t } = useTranslation();
  const time = useDateFormatter().formatTime(savedAt);
  const isConnected = useAppSelector(selectIsConnected);
  const finishDisplay = useEffectEvent(onFinish);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => finishDisplay(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <View accessible role="status" style={styles.panel}>
      <Icon name="circle-check" size={48} color="success" />
      <View style={styles.labels}>
        <Text variant="title" color="success">
          {title}
        </Text>
        <Text>{t(isConnected ? "clock.savedAt" : "clock.savedOfflineAt", { time })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.lg,
    minHeight: theme.heights.clockButton,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderWidth: 2,
    borderColor: theme.colors.success,
    borderRadius: theme.radii.summaryCard,
    backgroundColor: theme.colors.successTint,
  },
  labels: { flexShrink: 1 },
});
