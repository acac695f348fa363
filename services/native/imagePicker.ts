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

function toPickedImage({ assets }: ExpoImagePicker.ImagePickerResult): PickedImage | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, exif: asset.exif ?? {} } : null;
}

function removeImage(uri: string): void {
  deleteIfExists(new File(uri));
}

/** Also deletes the unencrypted files that a killed process left, unless one of them is the result. */
async function recoverImage(): Promise<PickedImage | null> {
  const result = await ExpoImagePicker.getPendingResultAsync();
  const image = result !== null && "assets" in result ? toPickedImage(result) : null;
  deleteIfExists(new Directory(Paths.cache, "ImageManipulator"));
  if (image === null) {
    deleteIfExists(new Directory(Paths.cache, "ImagePicker"));
  }
  return image;
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const launchPicker =
      source === "camera" ? ExpoImagePicker.launchCameraAsync : ExpoImagePicker.launchImageLibraryAsync;
    return toPickedImage(await launchPicker(PICKER_OPTIONS));
  },
  recoverImage,
  removeImage,
  convertToJpeg: createJpegConverter(removeImage),
};
