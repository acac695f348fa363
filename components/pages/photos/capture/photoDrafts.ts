import { randomUUID } from "expo-crypto";

import type { ApiError } from "@/services/api/errors";
import type { PickedImage } from "@/services/imagePicker";
import type { AppThunk, RootState } from "@/services/redux/store";
import { type Draft, removeDraft, saveDraft, selectDraft, selectDrafts } from "@/services/storage/drafts";
import type { Coordinates } from "@/utils/geofence";

import { getDurableFiles, getFileName, writeImageFile, writeThumbnailFile } from "../images/photoFiles";
import { type Annotation, enqueuePhotoCreation, selectCreationRecord } from "../photoChanges";
import { type NewPhotoDetails, newPhotoSchema } from "../photoSchemas";
import { type PhotoOrigin, readExifOrigin } from "./exif";

const MAX_EDGE_PX = 2048;
const ORIGIN_DRAFT_KIND = "photoOrigin.v1";
export const DETAILS_DRAFT_KIND = "photoDetails.v1";

/** A photo draft is a captured photo that is not queued yet: its origin, its files and its form's values. */
export function selectPhotoDrafts(state: RootState): Draft<PhotoOrigin>[] {
  return selectDrafts(state, ORIGIN_DRAFT_KIND);
}

export function selectDraftOrigin(state: RootState, photoId: string): PhotoOrigin | undefined {
  return selectDraft<PhotoOrigin>(state, { kind: ORIGIN_DRAFT_KIND, id: photoId })?.values;
}

function convertPickedImage({ uri }: PickedImage): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { imagePicker }) => {
    try {
      return await imagePicker.convertToJpeg(uri, MAX_EDGE_PX);
    } catch (error) {
      throw { status: null, code: "invalid_image", detail: String(error), fields: {} } satisfies ApiError;
    } finally {
      imagePicker.removeImage(uri);
    }
  };
}

/** Returns the new photo's id. */
export function createPhotoDraft(image: PickedImage, origin: PhotoOrigin): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const photoId = randomUUID();
    const base64 = await dispatch(convertPickedImage(image));
    await dispatch(writeImageFile(photoId, "original", base64));
    await dispatch(writeThumbnailFile(photoId, base64));
    await dispatch(saveDraft({ kind: ORIGIN_DRAFT_KIND, id: photoId }, origin));
    return photoId;
  };
}

/** Does nothing once the draft has been queued or discarded. */
export function setDraftPosition(photoId: string, position: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const origin = selectDraftOrigin(getState(), photoId);
    if (origin !== undefined) {
      await dispatch(saveDraft({ kind: ORIGIN_DRAFT_KIND, id: photoId }, { ...origin, position }));
    }
  };
}

function removeDraftRecords(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(removeDraft({ kind: ORIGIN_DRAFT_KIND, id: photoId }));
    await dispatch(removeDraft({ kind: DETAILS_DRAFT_KIND, id: photoId }));
  };
}

export function submitPhotoDraft(
  photoId: string,
  details: NewPhotoDetails,
  annotation?: Annotation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const origin = selectDraftOrigin(getState(), photoId);
    if (origin === undefined) {
      throw new Error(`photoId=${photoId} has no draft`);
    }
    const { takenAt, isImported, position } = origin;
    const coordinates = { lat: position?.lat ?? null, lng: position?.lng ?? null };
    await dispatch(
      enqueuePhotoCreation(
        { photoId, takenAt, isImported, ...coordinates, ...newPhotoSchema.parse(details) },
        annotation,
      ),
    );
    await dispatch(removeDraftRecords(photoId)).catch(crashReporter.recordError);
  };
}

export function discardPhotoDraft(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const durableFiles = dispatch(getDurableFiles());
    await durableFiles.removeFile(getFileName(photoId, "original"));
    await durableFiles.removeFile(getFileName(photoId, "thumbnail"));
    await dispatch(removeDraftRecords(photoId));
  };
}

/** Completes what a killed process left: a draft that was already queued or discarded, and an undelivered capture. */
export function recoverPhotoDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { imagePicker }) => {
    const image = await imagePicker.recoverImage();
    if (image !== null) {
      await dispatch(createPhotoDraft(image, readExifOrigin(image.exif, Date.now())));
    }
    for (const { id } of selectPhotoDrafts(getState())) {
      const isQueued = selectCreationRecord(getState(), id) !== undefined;
      if (isQueued || (await dispatch(getDurableFiles()).readBytes(getFileName(id, "original"))) === undefined) {
        await dispatch(removeDraftRecords(id));
      }
    }
  };
}
