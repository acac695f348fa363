import { randomUUID } from "expo-crypto";

import type { AppThunk, RootState } from "@/services/redux/store";
import { requireUserId } from "@/services/session/sessionSlice";
import {
  enqueueSyncItem,
  type QueuedFile,
  type QueueRecord,
  removeQueueRecords,
  selectQueueRecords,
  type SyncItemInput,
} from "@/services/sync";

import { getFileName, getImageUrl, writeImageFile, writeThumbnailFile } from "./images/photoFiles";
import type { Shape } from "./services/api";

type PhotoItemInput = Extract<SyncItemInput, { type: "photo_create" | "photo_update" }>;
type PhotoFields<Type> = Omit<Extract<PhotoItemInput, { type: Type }>, "type" | "annotation">;

export interface Annotation {
  shapes: Shape[];
  /** The original with `shapes` drawn on it, as a base64 JPEG. */
  flattenedImage: string;
}

export function selectCreationRecord(state: RootState, photoId: string): QueueRecord | undefined {
  return selectQueueRecords(state).find(({ item }) => item.type === "photo_create" && item.photoId === photoId);
}

function enqueuePhotoItem(
  input: PhotoItemInput,
  annotation?: Annotation,
  files?: QueuedFile[],
): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    if (annotation === undefined) {
      return dispatch(enqueueSyncItem(input, files));
    }
    const id = randomUUID();
    const { shapes, flattenedImage } = annotation;
    const allFiles = [...(files ?? []), { name: getFileName(id, "thumbnail") }];
    await dispatch(writeThumbnailFile(id, flattenedImage));
    if (shapes.length > 0) {
      allFiles.push({ name: getFileName(id, "annotated"), uploadUrl: `/photos/${input.photoId}/annotations/${id}` });
      await dispatch(writeImageFile(id, "annotated", flattenedImage));
    }
    return dispatch(enqueueSyncItem({ ...input, annotation: { id, shapes } }, allFiles));
  };
}

/** The original and its thumbnail must already be among the durable files. */
export function enqueuePhotoCreation(
  fields: PhotoFields<"photo_create">,
  annotation?: Annotation,
): AppThunk<Promise<unknown>> {
  return enqueuePhotoItem({ type: "photo_create", ...fields }, annotation, [
    { name: getFileName(fields.photoId, "original"), uploadUrl: getImageUrl(fields.photoId, "original") },
    { name: getFileName(fields.photoId, "thumbnail") },
  ]);
}

export function enqueuePhotoUpdate(
  fields: PhotoFields<"photo_update">,
  annotation?: Annotation,
): AppThunk<Promise<unknown>> {
  return enqueuePhotoItem({ type: "photo_update", ...fields }, annotation);
}

/** Deletes the files of `record`, and queues an item that makes the server stop waiting for them. */
export function discardRefusedFiles(record: QueueRecord): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = requireUserId(getState());
    const { item, files = [] } = record;
    if (item.type === "photo_create" || item.type === "photo_update") {
      const { photoId, annotation } = item;
      const isOriginalMissing = files.some(({ uploadUrl }) => uploadUrl === getImageUrl(photoId, "original"));
      const annotationId = isOriginalMissing ? undefined : annotation?.id;
      await dispatch(enqueueSyncItem({ type: "photo_discard", photoId, annotationId }));
    }
    await dispatch(removeQueueRecords(userId, [record]));
  };
}
