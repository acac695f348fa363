import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import { Skia, useFont } from "@shopify/react-native-skia";
import { useMemo } from "react";

import type { Scene } from "./AnnotationScene";
import { LABEL_METRICS } from "./shapeLayout";

/** Returns undefined until both `imageBase64` and the font are loaded. */
export function useScene(imageBase64: string | undefined): Scene | undefined {
  const font = useFont(Roboto_700Bold, LABEL_METRICS.fontSize);

  return useMemo(() => {
    if (imageBase64 === undefined || font === null) {
      return undefined;
    }
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(imageBase64));
    if (image === null) {
      throw new Error("Skia cannot decode imageBase64");
    }
    return { image, imageSize: { width: image.width(), height: image.height() }, font };
  }, [font, imageBase64]);
}
