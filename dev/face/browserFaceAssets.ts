import type { FaceAssets } from "@/dev/face/faceAssets";
import { loadLiteRtRuntime } from "@/dev/face/liteRt";
import { PORTRAITS } from "@/dev/face/portraits";
import { createFaceModel } from "@/services/face/model";

// The URLs are symbolic links in dev/public.
export const browserFaceAssets: FaceAssets = {
  model: createFaceModel(() =>
    loadLiteRtRuntime("/litert/litert_wasm_compat_internal.js", "/face-model/MobileFaceNet.tflite"),
  ),
  getPortraitUri: (person) => `/portraits/${PORTRAITS[person].fileName}`,
  async decodeImage(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    if (context === null) {
      throw new Error("OffscreenCanvas has no 2d context");
    }
    context.drawImage(bitmap, 0, 0);
    return {
      pixels: new Uint8Array(context.getImageData(0, 0, width, height).data),
      width,
      height,
      channelOrder: "RGBA",
    };
  },
};
