import { launchImageLibraryAsync } from "expo-image-picker";

import { createBrowserFileStore } from "@/dev/fakes/fileStores";
import { drawCameraScene } from "@/dev/photos/cameraScene";
import type { Sharing } from "@/services/files";
import type { ImagePicker } from "@/services/imagePicker";
import { createJpegConverter } from "@/services/jpegConverter";

const CAMERA_WIDTH_PX = 2400;

/** The camera returns a drawing at once. The library is the browser's file chooser, which reads no EXIF data. */
const imagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    if (source === "camera") {
      return [{ uri: `data:image/svg+xml,${encodeURIComponent(drawCameraScene(CAMERA_WIDTH_PX))}`, exif: {} }];
    }
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
    return (assets ?? []).slice(0, maxCount).map(({ uri, mimeType }) => ({ uri, mimeType, exif: {} }));
  },
  recoverImages: async () => [],
  removeImage: URL.revokeObjectURL,
  convertToJpeg: createJpegConverter(URL.revokeObjectURL),
};

/** Sharing downloads the file. */
const sharing: Sharing = {
  async shareFile({ bytes, fileName, mimeType }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};

export const browserPhotoDevices = {
  cacheFiles: createBrowserFileStore("cacheFiles"),
  documentFiles: createBrowserFileStore("documentFiles"),
  imagePicker,
  sharing,
};
