import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/common";
import { theme } from "@/constants/theme";
import { isConnectionError } from "@/services/api/errors";

import { JpegImage } from "../images/JpegImage";
import { getDisplayFile, getOriginalFile, getThumbnailFile } from "../images/photoFiles";
import { useImageQuery } from "../images/useImageQuery";
import type { LocalPhoto } from "../localPhotos";
import { PhotoSpinner } from "../PhotoSpinner";
import { MissingImage } from "./MissingImage";

type FullImageProps = { photo: LocalPhoto; prefersOriginal: boolean };

/** Shows the thumbnail until the full image has loaded, and offline when only the thumbnail is cached. */
export function FullImage({ photo, prefersOriginal }: FullImageProps) {
  const { t } = useTranslation();
  const hasAnnotation = photo.annotatedUri !== null;
  const { currentData, error, isFetching, refetch } = useImageQuery(
    prefersOriginal ? getOriginalFile(photo) : getDisplayFile(photo),
  );
  const thumbnailQuery = useImageQuery(hasAnnotation && prefersOriginal ? null : getThumbnailFile(photo));
  const label = t(hasAnnotation && !prefersOriginal ? "photos.viewer.annotated" : "photos.viewer.original");

  if (photo.originalUri === null) {
    return <MissingImage photo={photo} />;
  }
  return (
    <View style={styles.container}>
      {thumbnailQuery.currentData !== undefined && (
        <JpegImage base64={thumbnailQuery.currentData} contentFit="contain" />
      )}
      {currentData !== undefined && <JpegImage base64={currentData} contentFit="contain" label={label} />}
      {isFetching && <PhotoSpinner />}
      {error !== undefined && (
        <Notice
          tone="neutral"
          actionIcon="rotate-right"
          message={t(isConnectionError(error) ? "common.noConnection" : "photos.viewer.loadFailed")}
          onPress={refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: theme.spacing.lg },
});
