import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/common";
import { theme } from "@/constants/theme";

import type { LocalPhoto } from "../localPhotos";

type MissingImageProps = { photo: LocalPhoto };

/** Replaces the image of a `photo` whose original has not reached the server. */
export function MissingImage({ photo: { isDiscarded, userName } }: MissingImageProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <Icon name={isDiscarded ? "trash" : "cloud-arrow-up"} size={40} color="onPrimarySecondary" />
      <Text color="surface" align="center" maxFontSizeMultiplier={1.5}>
        {t(isDiscarded ? "photos.viewer.discarded" : "photos.viewer.notUploaded", { name: userName })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.md,
    // Clears the paging buttons.
    paddingHorizontal: theme.heights.touchTarget + theme.spacing.sm,
    backgroundColor: theme.colors.darkSurface,
  },
});
