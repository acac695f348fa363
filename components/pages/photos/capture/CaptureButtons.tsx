import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Icon, Touchable } from "@/components/common";
import { theme } from "@/constants/theme";
import type { ImageSource } from "@/services/imagePicker";

type CaptureButtonsProps = { isCapturing: boolean; onCapture: (source: ImageSource) => void };

export function CaptureButtons({ isCapturing, onCapture }: CaptureButtonsProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t("photos.importPhoto")}
        disabled={isCapturing}
        onPress={() => onCapture("library")}
        style={[styles.button, styles.libraryButton]}
      >
        <Icon name="images" size={22} />
      </Touchable>
      <Button
        icon="camera"
        label={t("photos.takePhoto")}
        isLoading={isCapturing}
        onPress={() => onCapture("camera")}
        style={[styles.button, styles.cameraButton]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    pointerEvents: "box-none",
  },
  button: { borderRadius: theme.radii.summaryCard, boxShadow: theme.shadows.floating },
  libraryButton: {
    width: theme.heights.button,
    height: theme.heights.button,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.surface,
  },
  cameraButton: { flexShrink: 1, paddingHorizontal: theme.spacing.xxl },
});
