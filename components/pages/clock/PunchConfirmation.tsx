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
  /** A help request changes no hours, so it must not look like a punch. */
  isHelpRequest?: boolean;
  onFinish: () => void;
};

/** Briefly replaces the clock button, which also keeps an extra tap from starting the opposite punch. */
export function PunchConfirmation({ title, savedAt, isHelpRequest = false, onFinish }: PunchConfirmationProps) {
  const { t } = useTranslation();
  const time = useDateFormatter().formatTime(savedAt);
  const isConnected = useAppSelector(selectIsConnected);
  const finishDisplay = useEffectEvent(onFinish);
  const tone = isHelpRequest ? "warning" : "success";
  const colorStyle = { borderColor: theme.colors[tone], backgroundColor: theme.colors[`${tone}Tint`] };
  const savedMessage = t(isConnected ? "clock.savedAt" : "clock.savedOfflineAt", { time });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(() => finishDisplay(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <View accessible role="status" style={[styles.panel, colorStyle]}>
      <Icon name={isHelpRequest ? "user-clock" : "circle-check"} size={48} color={tone} />
      <View style={styles.labels}>
        <Text variant="title" color={tone}>
          {title}
        </Text>
        <Text>{isHelpRequest ? t("clock.help.notPunched") : savedMessage}</Text>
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
    borderRadius: theme.radii.summaryCard,
  },
  labels: { flexShrink: 1 },
});
