import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";

type MissingPhotoTileProps = { message: string; onPress: () => void };

export function MissingPhotoTile({ message, onPress }: MissingPhotoTileProps) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon name="camera" size={24} color="danger" />
      <View style={styles.labels}>
        <Text variant="bodyMedium" color="danger">
          {t("photos.field.add")}
        </Text>
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {message}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: theme.colors.danger,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.dangerTint,
  },
  labels: { flex: 1 },
});
