import { randomUUID } from "node:crypto";

import type { Database } from "@/dev/server/database";
import { createPage, defineRoute, getRowById, type Route } from "@/dev/server/route";
import type { Schemas } from "@/services/api/types";
import type { SyncItem } from "@/services/sync/types";

export const DOWNLOADED_IMAGE = Buffer.from("the bytes of a downloaded JPEG");

export function createPhoto(overrides: Partial<Schemas["Photo"]> = {}): Schemas["Photo"] {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    projectId: randomUUID(),
    projectName: "Oak Street Apartments",
    userId: randomUUID(),
    userName: "Dana Whitt",
    category: "progress",
    note: "",
    takenAt: new Date().toISOString(),
    lat: null,
    lng: null,
    isImported: false,
    isDiscarded: false,
    shapes: [],
    annotationId: null,
    originalUri: `/photos/${id}/original`,
    annotatedUri: null,
    syncState: "synced",
    ...overrides,
  };
}

/** Ignores items of other types, and annotations, which Jest cannot draw. */
export function applyPhotoItem({ photos, users }: Database, userId: string, item: SyncItem): void {
  if (item.type === "photo_create") {
    const { photoId: id, projectId, category, takenAt, note = "" } = item;
    const author = { userId, userName: getRowById(users, userId).name };
    photos.unshift(
      createPhoto({ id, projectId, category, takenAt, note, ...author, originalUri: null, syncState: "pending" }),
    );
  } else if (item.type === "photo_update") {
    const photo = getRowById(photos, item.photoId);
    Object.assign(photo, { category: item.category ?? photo.category, note: item.note ?? photo.note });
  } else if (item.type === "photo_discard") {
    getRowById(photos, item.photoId).isDiscarded = true;
  }
}

const downloadRoutes = (["original", "annotated", "thumbnail"] as const).map((variant): Route => ({
  method: "get",
  path: `/photos/{id}/${variant}`,
  handleRequest: () => DOWNLOADED_IMAGE,
}));

export const photoRoutes = [
  ...downloadRoutes,
  defineRoute("get", "/photos", ({ database, query }) =>
    createPage(
      database.photos.filter(
        ({ projectId, category, isDiscarded }) =>
          !isDiscarded && projectId === (query?.projectId ?? projectId) && category === (query?.category ?? category),
      ),
    ),
  ),
  defineRoute("get", "/photos/{id}", ({ database, params }) => getRowById(database.photos, params.id)),
  defineRoute("put", "/photos/{id}/original", ({ database, params }) =>
    Object.assign(getRowById(database.photos, params.id), {
      originalUri: `/photos/${params.id}/original`,
      syncState: "synced",
    }),
  ),
];
