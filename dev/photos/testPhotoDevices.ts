import { createMemoryFileStore } from "@/dev/fakes/fileStores";
import type { SharedFile } from "@/services/files";
import type { ImageSource, PickedImage } from "@/services/imagePicker";

export const PICKED_IMAGE: PickedImage = { uri: "file:///cache/ImagePicker/picked.heic", exif: {} };
export const CONVERTED_IMAGE = Buffer.from("the bytes of a converted JPEG");

/** Jest decodes no image, so the picker and the converter return fixed values. */
export function createTestPhotoDevices() {
  return {
    cacheFiles: createMemoryFileStore(),
    documentFiles: createMemoryFileStore(),
    imagePicker: {
      pickImages: jest.fn(async (_source: ImageSource, _maxCount: number) => [PICKED_IMAGE]),
      recoverImages: jest.fn(async (): Promise<PickedImage[]> => []),
      removeImage: jest.fn<void, [uri: string]>(),
      convertToJpeg: jest.fn(async (_uri: string, _maxEdgePx: number) => CONVERTED_IMAGE.toString("base64")),
    },
    sharing: { shareFile: jest.fn(async (_file: SharedFile) => undefined) },
  };
}
