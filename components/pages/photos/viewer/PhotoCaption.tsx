import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconName, Text } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useProject } from "@/services/useProjects";
import { formatCoordinates, formatDistance } from "@/utils/format";
import { calculateSiteDistanceM } from "@/utils/geofence";
import { joinLabels } from "@/utils/labels";

import type { LocalPhoto } from "../localPhotos";
import { PhotoStatusChip } from "../PhotoStatusChip";

type PhotoCaptionProps = { photo: LocalPhoto };

export function PhotoCaption({ photo }: PhotoCaptionProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatDate, formatTime } = useDateFormatter();
  const project = useProject(photo.projectId);
  const time = `${formatDate(photo.takenAt)}, ${formatTime(photo.takenAt)}`;

  function describePosition({ lat, lng }: LocalPhoto): string {
    if (lat === null || lng === null) {
      return t("photos.noLocation");
    }
    const coordinates = formatCoordinates({ lat, lng });
    const distance = project && formatDistance(calculateSiteDistanceM({ lat, lng }, project));
    return joinLabels(distance && t("photos.viewer.siteDistance", { distance }), coordinates);
  }

  return (
    <View style={styles.content}>
      <View style={[styles.row, styles.heading, fontScale > 1 && styles.wrapping]}>
        <Text variant="bodyBold" color="surface">
          {photo.userName}
        </Text>
        <PhotoStatusChip photo={photo} />
      </View>
      {photo.note !== "" && <Text color="surface">{photo.note}</Text>}
      <CaptionRow icon="clock" text={photo.isImported ? t("photos.viewer.importedAt", { time }) : time} />
      <CaptionRow icon="location-dot" text={describePosition(photo)} />
    </View>
  );
}

type CaptionRowProps = { icon: IconName; text: string };

function CaptionRow({ icon, text }: CaptionRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color="onPrimarySecondary" />
      </View>
      <Text selectable variant="caption" color="onPrimarySecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
  heading: { justifyContent: "space-between" },
  wrapping: { flexWrap: "wrap" },
  icon: { width: theme.spacing.lg, alignItems: "center" },
});
