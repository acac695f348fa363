import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { SegmentedControl } from "@/components/common";
import { ScreenContainer, showErrorToast } from "@/components/layout";
import { theme } from "@/constants/theme";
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

/** The height is independent of the content, so that a swipe does not resize the image. */
const DETAILS_HEIGHT_FRACTION = 0.25;

type PhotoViewerProps = {
  photoId: string;
  /** The photos to swipe through, including `photoId`. */
  photoIds?: string[];
};

export function PhotoViewer({ photoId, photoIds = [photoId] }: PhotoViewerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeZone } = useCompany();
  const detailsHeight = Math.round(useWindowDimensions().height * DETAILS_HEIGHT_FRACTION);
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
      <PhotoPager photoIds={photoIds} index={index} prefersOriginal={variant === "original"} onIndexChange={setIndex} />
      <View style={{ height: detailsHeight }}>
        <ScrollView
          key={photo.id}
          indicatorStyle="white"
          persistentScrollbar
          contentContainerStyle={styles.detailsContent}
        >
          {photo.annotatedUri !== null && (
            <SegmentedControl
              options={(["annotated", "original"] as const).map((value) => ({
                value,
                label: t(`photos.viewer.${value}`),
              }))}
              value={variant}
              onChange={setVariant}
            />
          )}
          <PhotoCaption photo={photo} />
        </ScrollView>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  detailsContent: { gap: theme.spacing.md },
});
