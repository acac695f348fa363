import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/common";
import { ScreenContainer, showErrorToast } from "@/components/layout";
import { isAccessDenied } from "@/services/api/errors";
import { useAppDispatch } from "@/services/redux/hooks";
import { useCompany } from "@/services/session";
import { toCalendarDate } from "@/utils/calendar";

import { getDisplayFile, getOriginalFile, sharePhotoFile } from "../images/photoFiles";
import { PhotoLoadingScreen } from "../PhotoLoadingScreen";
import { usePhotoQuery } from "../usePhotos";
import { PhotoActions } from "./PhotoActions";
import { PhotoCaption } from "./PhotoCaption";
import { PhotoPager } from "./PhotoPager";

type PhotoViewerProps = {
  photoId: string;
  /** The photos to swipe through, including `photoId`. */
  photoIds?: string[];
};

export function PhotoViewer({ photoId, photoIds = [photoId] }: PhotoViewerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeZone } = useCompany();
  const [index, setIndex] = useState(photoIds.indexOf(photoId));
  const [variant, setVariant] = useState<"annotated" | "original">("annotated");
  const query = usePhotoQuery(photoIds[index] ?? photoId, { skipIfListed: true });
  const photo = query.currentData;

  if (photo === undefined || isAccessDenied(query.error)) {
    return <PhotoLoadingScreen title={t("photos.viewer.title")} query={query} />;
  }
  const file = variant === "original" ? getOriginalFile(photo) : getDisplayFile(photo);
  const fileName = `${photo.projectName} ${toCalendarDate(photo.takenAt, timeZone)}.jpg`;

  function sharePhoto() {
    if (file !== null) {
      dispatch(sharePhotoFile(file, fileName)).catch(showErrorToast);
    }
  }

  return (
    <ScreenContainer
      title={photo.projectName}
      subtitle={
        photoIds.length > 1 ? t("photos.viewer.position", { number: index + 1, total: photoIds.length }) : undefined
      }
      background="dark"
      isScrollable={false}
      headerAction={{
        icon: "share-nodes",
        label: t("photos.viewer.share"),
        disabled: file === null,
        onPress: sharePhoto,
      }}
      footer={<PhotoActions photo={photo} onShare={sharePhoto} />}
    >
      <View style={styles.stage}>
        <PhotoPager
          photoIds={photoIds}
          index={index}
          prefersOriginal={variant === "original"}
          onIndexChange={setIndex}
        />
        {photo.annotatedUri !== null && (
          <View style={styles.variants}>
            <SegmentedControl
              options={(["annotated", "original"] as const).map((value) => ({
                value,
                label: t(`photos.viewer.${value}`),
              }))}
              value={variant}
              onChange={setVariant}
            />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <PhotoCaption key={photo.id} photo={photo} />
      </View>
    </ScreenContainer>
  );
}

// Nothing changes the pager's height, so that a swipe does not resize the image.
const styles = StyleSheet.create({
  stage: { flex: 1 },
  variants: { position: "absolute", bottom: 0, width: "85%", alignSelf: "center" },
  caption: { height: 144 },
});
