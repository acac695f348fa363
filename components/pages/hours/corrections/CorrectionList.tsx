import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, SectionHeading, StatusChip, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";

import type { CorrectionRequest } from "../services/api";

type CorrectionListProps = {
  requests: readonly CorrectionRequest[] | undefined;
};

export function CorrectionList({ requests = [] }: CorrectionListProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormatter();

  if (requests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t("hours.report.listTitle")} />
      {requests.map(({ id, date, message, resolvedAt, resolvedByName, resolutionReason }) => (
        <Card key={id}>
          <View style={styles.header}>
            <Text variant="bodyMedium">{formatWeekdayDate(date)}</Text>
            <StatusChip
              tone={resolvedAt ? "success" : "warning"}
              label={t(resolvedAt ? "hours.report.answered" : "hours.report.unanswered")}
            />
          </View>
          <Text>{message}</Text>
          {resolvedAt !== null && (
            <Text color="textSecondary">
              {t("hours.report.answer", { name: resolvedByName, reason: resolutionReason })}
            </Text>
          )}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.sm,
  },
});
