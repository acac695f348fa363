import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { StatusChip } from "@/components/common";
import { theme } from "@/constants/theme";
import { useAppSelector } from "@/services/redux/hooks";
import { useDateFormatter } from "@/services/useDateFormatter";

import { selectDraftOrigin } from "./photoDrafts";
import { getPhotoFile } from "../images/photoFiles";
import { Thumbnail } from "../images/Thumbnail";

/** Leaves room for the categories without scrolling. */
const WINDOW_HEIGHT_FRACTION = 0.28;

type DraftPreviewProps = { photoId: string };

export function DraftPreview({ photoId }: DraftPreviewProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const origin = useAppSelector((state) => selectDraftOrigin(state, photoId));

  return (
    <View style={[styles.preview, { minHeight }]}>
      <Thumbnail file={getPhotoFile(photoId, "original")} style={StyleSheet.absoluteFill} />
      {origin && (
        <View style={styles.chips}>
          <StatusChip icon="clock" label={origin.isImported ? t("photos.imported") : formatDateTime(origin.takenAt)} />
          <StatusChip
            icon="location-dot"
            tone={origin.position ? "success" : "neutral"}
            label={t(origin.position ? "photos.hasLocation" : "photos.noLocation")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: "flex-end" },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs, padding: theme.spacing.sm },
});
