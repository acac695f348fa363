import { baseApi } from "@/services/api/baseApi";
import { definePagedQuery } from "@/services/api/pagination";
import type { QueryParams, Schemas } from "@/services/api/types";
import type { AppThunk, RootState } from "@/services/redux/store";

export type Photo = Schemas["Photo"];
export type PhotoCategory = Photo["category"];
export type Shape = Schemas["Shape"];
export type PhotoFilter = Pick<NonNullable<QueryParams<"/photos">>, "projectId" | "category" | "from" | "to">;

export const photoApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getPhotos: builder.infiniteQuery(
      definePagedQuery<Photo, PhotoFilter>({
        getRequest: (params) => ({ url: "/photos", params }),
        providesTags: ["photos", "projects"],
      }),
    ),
    getPhoto: builder.query<Photo, string>({
      query: (photoId) => ({ url: `/photos/${encodeURIComponent(photoId)}` }),
      providesTags: ["photos"],
    }),
  }),
});

export const { useGetPhotoQuery, useGetPhotosInfiniteQuery } = photoApi;

/** Returns the photo's row from any loaded list. */
export function selectListedPhoto(state: RootState, photoId: string): Photo | undefined {
  return photoApi.util
    .selectCachedArgsForQuery(state, "getPhotos")
    .flatMap((filter) => photoApi.endpoints.getPhotos.select(filter)(state).data?.pages ?? [])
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
