import { baseApi } from "@/services/api/baseApi";
import { definePagedQuery } from "@/services/api/pagination";
import type { QueryParams, Schemas } from "@/services/api/types";

export type PhotoFilter = Pick<NonNullable<QueryParams<"/photos">>, "projectId" | "category" | "from" | "to">;

/** The queue refreshes this list whenever a photo syncs, and the other photo queries fall back on it offline. */
export const EMPTY_PHOTO_FILTER: PhotoFilter = {};

export const photoListApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getPhotos: builder.infiniteQuery(
      definePagedQuery<Schemas["Photo"], PhotoFilter>({
        getRequest: (params) => ({ url: "/photos", params }),
        providesTags: ["photos", "projects"],
      }),
    ),
  }),
});
