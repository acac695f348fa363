import { randomUUID } from "expo-crypto";

import type { AppThunk, RootState } from "@/services/redux/store";
import { type Draft, removeDraft, saveDraft, selectDraft, selectDrafts } from "@/services/storage/drafts";
import type { Coordinates } from "@/utils/geofence";

import { getDurableFiles, getFileName, writeImageFile, writeThumbnailFile } from "../images/photoFiles";
import { type Annotation, enqueuePhotoCreation, enqueuePhotoUpdate, selectCreationRecord } from "../photoChanges";
import { type NewPhotoDetails, newPhotoSchema } from "../photoSchemas";
import type { PhotoOrigin } from "./exif";
import { watchForLateFix } from "./lateFix";

const ORIGIN_DRAFT_KIND = "photoOrigin.v1";
export const DETAILS_DRAFT_KIND = "photoDetails.v1";

export interface DraftOrigin extends PhotoOrigin {
  /** Equal for the photos of one library selection, which share a form. */
  batchId: string;
  /** Set for a camera photo that was taken before the first fix. */
  fixDeadlineMs?: number;
}

/** A photo draft is a captured photo that is not queued yet: its origin, its files and its form's values. */
export function selectPhotoDrafts(state: RootState): Draft<DraftOrigin>[] {
  return selectDrafts(state, ORIGIN_DRAFT_KIND);
}

export function selectDraftOrigin(state: RootState, photoId: string): DraftOrigin | undefined {
  return selectDraft<DraftOrigin>(state, { kind: ORIGIN_DRAFT_KIND, id: photoId })?.values;
}

/** Returns the new photo's id. */
export function createPhotoDraft(imageBase64: string, origin: DraftOrigin): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const photoId = randomUUID();
    await dispatch(writeImageFile(photoId, "original", imageBase64));
    await dispatch(writeThumbnailFile(photoId, imageBase64));
    await dispatch(saveDraft({ kind: ORIGIN_DRAFT_KIND, id: photoId }, origin));
    if (origin.fixDeadlineMs !== undefined) {
      dispatch(watchForLateFix(origin.fixDeadlineMs, (fix) => dispatch(setDraftPosition(photoId, fix))));
    }
    return photoId;
  };
}

/** Does nothing once the draft has been queued or discarded. */
function setDraftPosition(photoId: string, position: Coordinates): AppThunk<Promise<void>> {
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
    const { takenAt, isImported, position, fixDeadlineMs } = origin;
    const coordinates = { lat: position?.lat ?? null, lng: position?.lng ?? null };
    await dispatch(
      enqueuePhotoCreation(
        { photoId, takenAt, isImported, ...coordinates, ...newPhotoSchema.parse(details) },
        annotation,
      ),
    );
    if (position === null && fixDeadlineMs !== undefined) {
      dispatch(watchForLateFix(fixDeadlineMs, (fix) => dispatch(enqueuePhotoUpdate({ photoId, ...fix }))));
    }
    await dispatch(removeDraftRecords(photoId)).catch(crashReporter.recordError);
  };
}

/** A save that fails partway has already queued some of `photoIds`. */
function selectRemainingDraftIds(state: RootState, photoIds: string[]): string[] {
  return photoIds.filter((photoId) => selectDraftOrigin(state, photoId) !== undefined);
}

export function submitPhotoDrafts(photoIds: string[], details: NewPhotoDetails): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const photoId of selectRemainingDraftIds(getState(), photoIds)) {
      await dispatch(submitPhotoDraft(photoId, details));
    }
  };
}

export function discardPhotoDrafts(photoIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const durableFiles = dispatch(getDurableFiles());
    for (const photoId of selectRemainingDraftIds(getState(), photoIds)) {
      await durableFiles.removeFile(getFileName(photoId, "original"));
      await durableFiles.removeFile(getFileName(photoId, "thumbnail"));
      await dispatch(removeDraftRecords(photoId));
    }
  };
}

/** Removes the drafts that a killed process had already queued or discarded. */
export function removeFinishedDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { id } of selectPhotoDrafts(getState())) {
      const isQueued = selectCreationRecord(getState(), id) !== undefined;
      if (isQueued || (await dispatch(getDurableFiles()).readBytes(getFileName(id, "original"))) === undefined) {
        await dispatch(removeDraftRecords(id));
      }
    }
  };
}
