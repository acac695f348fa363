import { randomUUID } from "expo-crypto";

import type { ImagePicker, PickedImage } from "@/services/imagePicker";
import { LocationTracker } from "@/services/locationTracker";
import type { AppThunk } from "@/services/redux/store";

import { readExifOrigin } from "./exif";
import { MAX_FIX_DELAY_MS } from "./lateFix";
import { createPhotoDraft, type DraftOrigin, removeFinishedDrafts } from "./photoDrafts";

const MAX_EDGE_PX = 2048;

interface CaptureResult {
  /** The new drafts. Empty if the user cancels. */
  photoIds: string[];
  undecodableCount: number;
}

/** Resolves with null for an undecodable image. Either way the unencrypted file is deleted. */
async function convertPickedImage(imagePicker: ImagePicker, { uri, mimeType }: PickedImage): Promise<string | null> {
  const base64 = await imagePicker.convertToJpeg(uri, MAX_EDGE_PX, mimeType).catch(() => null);
  imagePicker.removeImage(uri);
  return base64;
}

/** Without `cameraOrigin`, each image's origin is read from its EXIF data. */
function createDraftBatch(
  images: PickedImage[],
  cameraOrigin?: Omit<DraftOrigin, "batchId">,
): AppThunk<Promise<CaptureResult>> {
  return async (dispatch, _getState, { imagePicker }) => {
    const batchId = randomUUID();
    const photoIds: string[] = [];
    // Sequential, so that only one decoded bitmap is in memory.
    for (const image of images) {
      const base64 = await convertPickedImage(imagePicker, image);
      if (base64 !== null) {
        const origin = cameraOrigin ?? readExifOrigin(image.exif, Date.now());
        photoIds.push(await dispatch(createPhotoDraft(base64, { ...origin, batchId })));
      }
    }
    return { photoIds, undecodableCount: images.length - photoIds.length };
  };
}

/** Never waits for a fix. */
export function takePhoto(): AppThunk<Promise<CaptureResult>> {
  return async (dispatch, _getState, { crashReporter, imagePicker, location }) => {
    const tracker = new LocationTracker(location, crashReporter);
    const stopTracking = tracker.startTracking();
    try {
      await tracker.refreshAccess({ canPrompt: true });
      const images = await imagePicker.pickImages("camera", 1);
      const { access, fix } = tracker.getState();
      // Android pauses location updates behind the camera app, so the first fix can arrive after the photo.
      const fixDeadlineMs = access === "granted" && fix === null ? Date.now() + MAX_FIX_DELAY_MS : undefined;
      const takenAt = new Date().toISOString();
      return await dispatch(createDraftBatch(images, { takenAt, position: fix, isImported: false, fixDeadlineMs }));
    } finally {
      stopTracking();
    }
  };
}

export function importPhotos(maxCount: number): AppThunk<Promise<CaptureResult>> {
  return async (dispatch, _getState, { imagePicker }) =>
    dispatch(createDraftBatch(await imagePicker.pickImages("library", maxCount)));
}

/** Completes what a killed process left. */
export function recoverPhotoDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { imagePicker }) => {
    await dispatch(createDraftBatch(await imagePicker.recoverImages()));
    await dispatch(removeFinishedDrafts());
  };
}
