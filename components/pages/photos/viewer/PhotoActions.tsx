import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow } from "@/components/common";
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
      <ButtonRow>
        <Button variant="secondary" label={t("common.edit")} onPress={() => setIsEditing(true)} />
        <Button
          variant="onDark"
          icon="pen"
          label={t("photos.annotation.title")}
          disabled={!hasImage}
          onPress={() => navigation.navigate("AnnotatePhoto", { photoId: photo.id })}
        />
      </ButtonRow>
      {isEditing && <PhotoDetailsSheet photo={photo} onClose={() => setIsEditing(false)} />}
    </>
  );
}
