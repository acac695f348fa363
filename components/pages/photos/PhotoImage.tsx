import type { StyleProp, ViewStyle } from "react-native";

import { getThumbnailFile } from "./images/photoFiles";
import { Thumbnail } from "./images/Thumbnail";
import { usePhotoQuery } from "./usePhotos";

type PhotoImageProps = { photoId: string; style: StyleProp<ViewStyle> };

export function PhotoImage({ photoId, style }: PhotoImageProps) {
  const { currentData: photo } = usePhotoQuery(photoId);
  return <Thumbnail file={photo ? getThumbnailFile(photo) : null} style={style} />;
}
