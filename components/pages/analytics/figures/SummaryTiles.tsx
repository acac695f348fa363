import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatTile } from "@/components/common";
import { theme } from "@/constants/theme";

import { formatRatio } from "../figureFormats";
import type { FigureProps } from "./figureProps";

export function SummaryTiles({ summary, period }: FigureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overtimeTitle = t("analytics.overtimeHours");

  return (
    <>
      <View style={styles.row}>
        <StatTile
          value={summary.photoCount}
          label={t("analytics.photos.title")}
          onPress={() => navigation.navigate("AnalyticsPhotos", { ...period, startDate: summary.startDate })}
        />
        <StatTile
          value={summary.openIssueCount}
          label={t("analytics.openIssues")}
          color={summary.openIssueCount > 0 ? "danger" : "text"}
          onPress={() => navigation.navigate("NailIssues", { projectId: period.projectId })}
        />
      </View>
      <View style={styles.row}>
        <StatTile
          value={formatRatio(summary.overtimeShare)}
          label={t("analytics.overtimeShare")}
          onPress={() => navigation.navigate("AnalyticsHours", { ...period, title: overtimeTitle, subset: "overtime" })}
        />
        <StatTile
          value={formatRatio(summary.onTimeRate)}
          label={t("analytics.onTimeRate")}
          onPress={() => navigation.navigate("AnalyticsLateArrivals", period)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.md },
});
