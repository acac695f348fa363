import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SelectionIndicator, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";
import { useDateFormatter } from "@/services/useDateFormatter";

import { getThumbnailFile } from "../images/photoFiles";
import { Thumbnail } from "../images/Thumbnail";
import type { LocalPhoto } from "../localPhotos";
import { PhotoStatusChip } from "../PhotoStatusChip";

const MIN_WINDOW_WIDTH_FOR_ICON = 380;

type PhotoTileProps = {
  photo: LocalPhoto;
  /** Set to make the tile a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
};

export function PhotoTile({ photo, isSelected, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const label = [
    t("photos.tileLabel", { category: t(`photos.categories.${photo.category}`), name: photo.userName }),
    formatDateTime(photo.takenAt),
    photo.note,
    photo.shapes.length > 0 && t("photos.viewer.annotated"),
    t(`photos.syncStates.${photo.syncState}`),
  ];

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.tile}
    >
      <Thumbnail file={getThumbnailFile(photo)} style={[StyleSheet.absoluteFill, isSelected && styles.selectedImage]} />
      <PhotoStatusChip photo={photo} hasIcon={width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICON} />
      {isSelected !== undefined && (
        <View style={styles.indicator}>
          <SelectionIndicator type="checkbox" isSelected={isSelected} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    margin: theme.spacing.xs,
    padding: theme.spacing.xs,
  },
  selectedImage: { borderWidth: 3, borderColor: theme.colors.primary },
  indicator: {
    position: "absolute",
    top: theme.spacing.sm,
    right: theme.spacing.sm,
    borderRadius: theme.radii.chip,
    backgroundColor: theme.colors.surface,
  },
});
