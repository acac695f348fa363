import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Spinner, Text, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";

import { PhotoImage } from "../PhotoImage";

const TILE_SIZE = 96;

type PhotoStripProps = {
  photoIds: string[];
  isAdding?: boolean;
  onAdd?: () => void;
  onRemove?: (photoId: string) => void;
};

export function PhotoStrip({ photoIds, isAdding = false, onAdd, onRemove }: PhotoStripProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (photoIds.length === 0 && !onAdd) {
    return null;
  }
  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <View key={photoId}>
          <Touchable
            aria-label={t("photos.field.open", { number: index + 1 })}
            onPress={() => navigation.navigate("PhotoViewer", { photoId, photoIds })}
          >
            <PhotoImage photoId={photoId} style={styles.image} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t("photos.field.remove", { number: index + 1 })}
              onPress={() => onRemove(photoId)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="xmark" size={14} color="surface" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {onAdd && (
        <Touchable aria-busy={isAdding} disabled={isAdding} onPress={onAdd} style={styles.addButton}>
          {isAdding ? <Spinner /> : <Icon name="camera" size={22} />}
          <Text variant="captionMedium" color="primary" align="center">
            {t("photos.field.add")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
  image: { width: TILE_SIZE, height: TILE_SIZE },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: theme.heights.touchTarget,
    height: theme.heights.touchTarget,
    alignItems: "flex-end",
    margin: -theme.spacing.xs,
    padding: theme.spacing.sm,
  },
  removeIcon: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.darkSurface,
  },
  addButton: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.xs,
    padding: theme.spacing.sm,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: theme.colors.primary,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.primaryTint,
  },
});
