import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { toJpegDataUri } from "@/services/imagePicker";

type JpegImageProps = { base64: string; contentFit: "contain" | "cover"; label?: string };

/** Fills its parent. The image library's disk cache is off, because it is not encrypted. */
export const JpegImage = memo(function JpegImage({ base64, contentFit, label = "" }: JpegImageProps) {
  return (
    <Image
      accessible={label !== ""}
      accessibilityLabel={label}
      source={{ uri: toJpegDataUri(base64) }}
      contentFit={contentFit}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
});
