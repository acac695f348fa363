import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common";
import { theme } from "@/constants/theme";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import type { LocalPhoto } from "../localPhotos";
import { PhotoDetailsSheet } from "./PhotoDetailsSheet";

type PhotoActionsProps = { photo: LocalPhoto; onShare: () => void };

export function PhotoActions({ photo, onShare }: PhotoActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const hasImage = photo.originalUri !== null;

  if (photo.syncState === "rejected") {
    return (
      <Button
        variant="danger"
        label={t("photos.viewer.showRejection")}
        onPress={() => navigation.navigate("SyncQueue")}
      />
    );
  }
  if (photo.userId !== user.id && !hasRole(user, "foreman")) {
    return (
      <Button
        variant="onDark"
        icon="share-nodes"
        label={t("photos.viewer.share")}
        disabled={!hasImage}
        onPress={onShare}
      />
    );
  }
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t("common.edit")}
          disabled={photo.isDiscarded}
          onPress={() => setIsEditing(true)}
          style={styles.button}
        />
        <Button
          variant="onDark"
          icon="pen"
          label={t("photos.annotation.title")}
          disabled={!hasImage}
          onPress={() => navigation.navigate("AnnotatePhoto", { photoId: photo.id })}
          style={styles.button}
        />
      </View>
      {isEditing && <PhotoDetailsSheet photo={photo} onClose={() => setIsEditing(false)} />}
    </>
  );
}

// ButtonRow would stack these short labels at a large text size, and take the height from the image.
const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.md },
  button: { flexGrow: 1 },
});
