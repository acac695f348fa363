import { Directory, File, Paths } from "expo-file-system";
import * as ExpoImagePicker from "expo-image-picker";

import type { ImagePicker, PickedImage } from "@/services/imagePicker";
import { createJpegConverter } from "@/services/jpegConverter";
import { deleteIfExists } from "@/services/native/fileStores";

const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  exif: true,
  // The conversion to JPEG is the only lossy step.
  quality: 1,
  shouldDownloadFromNetwork: true,
};

function toPickedImages({ assets }: ExpoImagePicker.ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, mimeType, exif }) => ({ uri, mimeType, exif: exif ?? {} }));
}

/** For an unknown media type, Android returns the `content:` URI of the user's own file instead of a copy. */
function removeImage(uri: string): void {
  if (uri.startsWith("file:")) {
    deleteIfExists(new File(uri));
  }
}

/** Also deletes the unencrypted files that a killed process left, unless the result is among them. */
async function recoverImages(): Promise<PickedImage[]> {
  const result = await ExpoImagePicker.getPendingResultAsync();
  const images = result !== null && "assets" in result ? toPickedImages(result) : [];
  deleteIfExists(new Directory(Paths.cache, "ImageManipulator"));
  if (images.length === 0) {
    deleteIfExists(new Directory(Paths.cache, "ImagePicker"));
  }
  return images;
}

export const imagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    if (source === "camera") {
      return toPickedImages(await ExpoImagePicker.launchCameraAsync(PICKER_OPTIONS));
    }
    const options = { ...PICKER_OPTIONS, allowsMultipleSelection: true, selectionLimit: maxCount };
    return toPickedImages(await ExpoImagePicker.launchImageLibraryAsync(options));
  },
  recoverImages,
  removeImage,
  convertToJpeg: createJpegConverter(removeImage),
};
