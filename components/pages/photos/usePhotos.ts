import { useMemo } from "react";

import { isConnectionError } from "@/services/api/errors";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import { EMPTY_PHOTO_FILTER } from "@/services/api/photoQueries";
import { useAppSelector } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { selectQueueRecords } from "@/services/sync";

import { applyQueuedPhotos, matchesFilter, type QueueContext } from "./localPhotos";
import { selectCreationRecord } from "./photoChanges";
import { type PhotoFilter, selectListedPhoto, useGetPhotoQuery, useGetPhotosInfiniteQuery } from "./services/api";

function useQueueContext(): QueueContext {
  const records = useAppSelector(selectQueueRecords);
  const user = useCurrentUser();
  const { data: projects } = useGetProjectsQuery();
  return useMemo(() => ({ records, user, projects: projects ?? [] }), [records, user, projects]);
}

/** Returns the unfiltered list's pages while `query` is offline and its own result is missing or older. */
function useFallbackPages(query: { error?: unknown; fulfilledTimeStamp?: number }) {
  const skip = !isConnectionError(query.error);
  const { currentData, fulfilledTimeStamp = 0 } = useGetPhotosInfiniteQuery(EMPTY_PHOTO_FILTER, { skip });
  return fulfilledTimeStamp > (query.fulfilledTimeStamp ?? 0) ? currentData?.pages : undefined;
}

/** `photos` includes the queued photos, even while `query` has no data. */
export function usePhotoList({ projectId, category, from, to }: PhotoFilter) {
  const filter = useMemo(() => ({ projectId, category, from, to }), [projectId, category, from, to]);
  const query = useGetPhotosInfiniteQuery(filter);
  const context = useQueueContext();
  const pages = query.currentData?.pages;
  const fallbackPages = useFallbackPages(query);

  const photos = useMemo(() => {
    const serverPhotos = [...(pages ?? []), ...(fallbackPages ?? [])].flatMap((page) => page.results);
    return applyQueuedPhotos(serverPhotos, context).filter((photo) => matchesFilter(photo, filter));
  }, [context, fallbackPages, filter, pages]);

  return { query, photos };
}

/** With `skipIfListed`, a photo in a loaded list is not fetched, so that browsing does not fill the read cache. */
export function usePhotoQuery(photoId: string, { skipIfListed = false } = {}) {
  const context = useQueueContext();
  const listedPhoto = useAppSelector((state) => selectListedPhoto(state, photoId));
  const creationState = useAppSelector((state) => selectCreationRecord(state, photoId)?.syncState ?? "synced");
  const query = useGetPhotoQuery(photoId, {
    skip: creationState !== "synced" || (skipIfListed && listedPhoto !== undefined),
  });
  const fallbackPhotos = useFallbackPages(query)?.flatMap((page) => page.results);
  const serverPhoto = fallbackPhotos?.find(({ id }) => id === photoId) ?? query.currentData ?? listedPhoto;
  const photo = applyQueuedPhotos(serverPhoto ? [serverPhoto] : [], context).find(({ id }) => id === photoId);

  return { ...query, currentData: photo };
}
