import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow, StatusChip } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { joinLabels } from "@/utils/labels";

import { ALERT_APPEARANCES } from "./alertTypes";
import { describeAlert, describeResolution } from "./describeAlert";
import type { Alert } from "./services/api";

type AlertRowProps = {
  alert: Alert;
  onPress: () => void;
};

export function AlertRow({ alert, onPress }: AlertRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useDateFormatter();
  const { icon, tone } = ALERT_APPEARANCES[alert.type];
  const { title, detail } = describeAlert(alert, t);
  const resolution = describeResolution(alert, t);
  // The heading is the day of arrival, and an offline attempt can arrive days after it happened.
  const isSameDay = formatDate(alert.occurredAt) === formatDate(alert.createdAt);
  const timeText = isSameDay ? formatTime(alert.occurredAt) : formatDateTime(alert.occurredAt);
  // A late alert's detail already states the shift's start time.
  const subtitle = alert.type === "late_clock_in" && isSameDay ? detail : joinLabels(timeText, detail);
  const rowProps = { icon, title, subtitle, onPress };

  if (resolution !== null) {
    const chip = <StatusChip label={t("alerts.resolved")} tone="success" />;
    return <ListRow {...rowProps} subtitle={resolution} tone="neutral" trailing={chip} chevron="none" />;
  }
  if (alert.isUnread) {
    const dot = <View role="img" aria-label={t("alerts.unread")} style={styles.unreadDot} />;
    return <ListRow {...rowProps} tone={tone} trailing={dot} isTrailingStacked={false} chevron="none" />;
  }
  return <ListRow {...rowProps} tone="neutral" />;
}

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: theme.radii.round, backgroundColor: theme.colors.link },
});
