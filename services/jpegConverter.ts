import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { type ImagePicker, JPEG_QUALITY_PERCENT } from "@/services/imagePicker";

/** The manipulator always writes its result to a file, which is passed to `removeFile` at once. */
export function createJpegConverter(removeFile: (uri: string) => void): ImagePicker["convertToJpeg"] {
  return async (uri, maxEdgePx) => {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const result = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY_PERCENT / 100,
        base64: true,
      });
      removeFile(result.uri);
      if (!result.base64) {
        throw new Error("saveAsync returned no data for base64=true");
      }
      return result.base64;
    } finally {
      // Each holds a decoded bitmap that would otherwise wait for garbage collection.
      image?.release();
      context.release();
    }
  };
}
