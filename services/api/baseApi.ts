import { createAction } from "@reduxjs/toolkit";
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
  QueryStatus,
} from "@reduxjs/toolkit/query/react";

import type { ApiRequest } from "@/services/api/client";
import { type ApiError, toApiError } from "@/services/api/errors";
import { sendApiRequest } from "@/services/api/sendApiRequest";
import type { CachedQuery } from "@/services/storage/readCache";

/** The cache tags. They equal the values of `Topic` in `server/common/notifications.py`. */
export const TOPICS = [
  "alerts",
  "company",
  "exports",
  "faceProfiles",
  "nailReports",
  "photos",
  "projects",
  "tickets",
  "timeEntries",
  "users",
] as const;

/**
 * Replaces `timeEntries` in a query that can return another person's time. Invalidating `timeEntries` includes it, but
 * a colleague's punch invalidates only this tag.
 */
export const OTHERS_TIME_TAG = { type: "timeEntries", id: "others" } as const;

const REFETCH_ON_MOUNT_AGE_SECONDS = 30;

export type Topic = (typeof TOPICS)[number];
export type CacheTag = Topic | typeof OTHERS_TIME_TAG;
export type BaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;
type ApiState = CombinedState<EndpointDefinitions, Topic, "api">;

export const cachedQueryRestored = createAction<{ cacheKey: string; query: CachedQuery }>("readCache/queryRestored");

const executeBaseQuery: BaseQuery = async (request, { dispatch, signal }) => {
  try {
    return { data: await dispatch(sendApiRequest({ ...request, signal })) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each feature adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: executeBaseQuery,
  tagTypes: TOPICS,
  refetchOnMountOrArgChange: REFETCH_ON_MOUNT_AGE_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // By default one slow request would delay every invalidation.
  invalidationBehavior: "immediately",
  extractRehydrationInfo(action): ApiState | undefined {
    if (!cachedQueryRestored.match(action)) {
      return undefined;
    }
    const { cacheKey, query } = action.payload;
    const queries = { [cacheKey]: { ...query, requestId: cacheKey, status: QueryStatus.fulfilled } };
    return { queries, mutations: {}, provided: { tags: {}, keys: {} } } as ApiState;
  },
  endpoints: () => ({}),
});
