import { photoListApi } from "@/services/api/photoQueries";
import type { Schemas } from "@/services/api/types";
import type { AppThunk, RootState } from "@/services/redux/store";

export type Photo = Schemas["Photo"];
export type PhotoCategory = Photo["category"];
export type Shape = Schemas["Shape"];
export type { PhotoFilter } from "@/services/api/photoQueries";

const photoApi = photoListApi.injectEndpoints({
  endpoints: (builder) => ({
    getPhoto: builder.query<Photo, string>({
      query: (photoId) => ({ url: `/photos/${encodeURIComponent(photoId)}` }),
      providesTags: ["photos"],
    }),
  }),
});

export const { useGetPhotoQuery, useGetPhotosInfiniteQuery } = photoApi;

/** Returns the photo's row from the most recently fetched list that has it. */
export function selectListedPhoto(state: RootState, photoId: string): Photo | undefined {
  return photoApi.util
    .selectCachedArgsForQuery(state, "getPhotos")
    .map((filter) => photoApi.endpoints.getPhotos.select(filter)(state))
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find(({ id }) => id === photoId);
}

/** Copies a listed photo to its own query, so that it still shows offline once the list has been unloaded. */
export function cacheListedPhoto(photoId: string): AppThunk {
  return (dispatch, getState) => {
    const photo = selectListedPhoto(getState(), photoId);
    if (photo !== undefined) {
      void dispatch(photoApi.util.upsertQueryData("getPhoto", photoId, photo));
    }
  };
}
