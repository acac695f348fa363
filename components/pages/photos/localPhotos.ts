import type { CurrentUser, Project } from "@/services/api/types";
import { getOverallSyncState, type QueueRecord, type SyncItem } from "@/services/sync";

import { getImageUrl } from "./images/photoFiles";
import type { Photo, PhotoFilter } from "./services/api";

type PhotoItem = Extract<SyncItem, { type: "photo_create" | "photo_update" | "photo_discard" }>;
type PhotoCreateItem = Extract<SyncItem, { type: "photo_create" }>;

/** A photo with this phone's queued changes applied. */
export interface LocalPhoto extends Omit<Photo, "syncState"> {
  syncState: QueueRecord["syncState"];
  /** The first of its queue items that has not finished syncing. */
  unsyncedItemId?: string;
}

export interface QueueContext {
  records: QueueRecord[];
  user: CurrentUser;
  projects: Project[];
}

function createLocalPhoto(item: PhotoCreateItem, { user, projects }: QueueContext): LocalPhoto {
  const { photoId, projectId, category, takenAt, lat = null, lng = null, isImported = false } = item;
  return {
    id: photoId,
    projectId,
    projectName: projects.find(({ id }) => id === projectId)?.name ?? "",
    userId: user.id,
    userName: user.name,
    category,
    note: "",
    takenAt,
    lat,
    lng,
    isImported,
    isDiscarded: false,
    shapes: [],
    annotationId: null,
    originalUri: getImageUrl(photoId, "original"),
    annotatedUri: null,
    syncState: "synced",
  };
}

function applyItem(photo: LocalPhoto, item: PhotoItem): LocalPhoto {
  if (item.type === "photo_discard") {
    return item.annotationId === undefined ? { ...photo, isDiscarded: true } : photo;
  }
  const { category = photo.category, note = photo.note, lat = photo.lat, lng = photo.lng, annotation } = item;
  const editedPhoto = { ...photo, category, note, lat, lng };
  if (annotation === undefined) {
    return editedPhoto;
  }
  const annotatedUri = annotation.shapes.length > 0 ? getImageUrl(photo.id, "annotated") : null;
  return { ...editedPhoto, annotationId: annotation.id, shapes: annotation.shapes, annotatedUri };
}

/** Returns `serverPhotos` and the queued photos, newest first. A rejected edit is not applied. */
export function applyQueuedPhotos(serverPhotos: Photo[], context: QueueContext): LocalPhoto[] {
  const photosById = new Map<string, LocalPhoto>(serverPhotos.map((photo) => [photo.id, photo]));

  for (const record of context.records) {
    const { item } = record;
    if (!("photoId" in item) || (item.type !== "photo_create" && record.syncState === "rejected")) {
      continue;
    }
    const photo = item.type === "photo_create" ? createLocalPhoto(item, context) : photosById.get(item.photoId);
    if (photo !== undefined) {
      const syncState = getOverallSyncState(record);
      const isFirstUnsynced = syncState !== "synced" && photo.unsyncedItemId === undefined;
      photosById.set(photo.id, {
        ...applyItem(photo, item),
        ...(isFirstUnsynced && { syncState, unsyncedItemId: item.id }),
      });
    }
  }
  return [...photosById.values()].sort((first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt));
}

export function matchesFilter(photo: LocalPhoto, { projectId, category, from, to }: PhotoFilter): boolean {
  const takenAtMs = Date.parse(photo.takenAt);
  return (
    !photo.isDiscarded &&
    (projectId === undefined || photo.projectId === projectId) &&
    (category === undefined || photo.category === category) &&
    (from === undefined || takenAtMs >= Date.parse(from)) &&
    (to === undefined || takenAtMs < Date.parse(to))
  );
}
