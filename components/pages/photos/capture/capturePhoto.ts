import { LocationTracker } from "@/services/locationTracker";
import type { AppThunk } from "@/services/redux/store";

import { readExifOrigin } from "./exif";
import { createPhotoDraft, setDraftPosition } from "./photoDrafts";

const FIX_TIMEOUT_MS = 15_000;

/** Android pauses location updates behind the camera app, so the first fix can arrive after the photo. */
function addLateFix(photoId: string, tracker: LocationTracker): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { fix } = await tracker.acquireFix(FIX_TIMEOUT_MS);
    if (fix !== null) {
      await dispatch(setDraftPosition(photoId, fix));
    }
  };
}

/** Resolves with the id of a new draft, or null if the user cancels. Never waits for a fix. */
export function takePhoto(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { crashReporter, imagePicker, location }) => {
    const tracker = new LocationTracker(location, crashReporter);
    await tracker.refreshAccess({ canPrompt: true });
    const stopTracking = tracker.startTracking();
    try {
      const image = await imagePicker.pickImage("camera");
      if (image === null) {
        return null;
      }
      const { access, fix } = tracker.getState();
      const photoId = await dispatch(
        createPhotoDraft(image, { takenAt: new Date().toISOString(), position: fix, isImported: false }),
      );
      if (access === "granted" && fix === null) {
        dispatch(addLateFix(photoId, tracker)).catch(crashReporter.recordError);
      }
      return photoId;
    } finally {
      stopTracking();
    }
  };
}

/** Like `takePhoto` for the phone's library. */
export function importPhoto(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { imagePicker }) => {
    const image = await imagePicker.pickImage("library");
    return image && dispatch(createPhotoDraft(image, readExifOrigin(image.exif, Date.now())));
  };
}
