import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";

import { theme } from "@/constants/theme";
import { type ImagePicker, JPEG_QUALITY_PERCENT } from "@/services/imagePicker";

/** Returns a base64 JPEG of `pngBase64` drawn on white. */
function removeTransparency(pngBase64: string): string {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(pngBase64));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!image || !surface) {
    throw new Error("Skia cannot draw pngBase64");
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(theme.colors.surface));
  canvas.drawImage(image, 0, 0);
  const snapshot = surface.makeImageSnapshot();
  const jpegBase64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
  [snapshot, surface, image].forEach((resource) => resource.dispose());
  return jpegBase64;
}

/** The manipulator always writes its result to a file, which is passed to `removeFile` at once. */
export function createJpegConverter(removeFile: (uri: string) => void): ImagePicker["convertToJpeg"] {
  return async (uri, maxEdgePx, mimeType) => {
    // Except on iOS, the platform's JPEG encoder turns transparent pixels black, which would hide a black drawing.
    const needsBackground = mimeType === "image/png" && Platform.OS !== "ios";
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const result = await image.saveAsync({
        format: needsBackground ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY_PERCENT / 100,
        base64: true,
      });
      removeFile(result.uri);
      if (!result.base64) {
        throw new Error("saveAsync returned no data for base64=true");
      }
      return needsBackground ? removeTransparency(result.base64) : result.base64;
    } finally {
      // Each holds a decoded bitmap that would otherwise wait for garbage collection.
      image?.release();
      context.release();
    }
  };
}
