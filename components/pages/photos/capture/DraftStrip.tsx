import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/common";
import { theme } from "@/constants/theme";

import { getPhotoFile } from "../images/photoFiles";
import { Thumbnail } from "../images/Thumbnail";

type DraftStripProps = { photoIds: string[] };

export function DraftStrip({ photoIds }: DraftStripProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.content}>
        {photoIds.map((photoId) => (
          <Thumbnail key={photoId} file={getPhotoFile(photoId, "thumbnail")} style={styles.image} />
        ))}
      </ScrollView>
      <Text variant="caption" color="textSecondary">
        {t("photos.batchHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: theme.spacing.sm },
  // Cancels the screen margin so that the images scroll to the screen's edge.
  strip: { marginHorizontal: -theme.spacing.lg },
  content: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  image: { width: 132, height: 132 },
});
