import { isAction, type Middleware } from "@reduxjs/toolkit";
import type { InfiniteData } from "@reduxjs/toolkit/query";

import { baseApi, cachedQueryRestored } from "@/services/api/baseApi";
import { isAccessDenied } from "@/services/api/errors";
import type { RootState } from "@/services/redux/store";
import type { ThunkContext } from "@/services/redux/thunkContext";

interface QueryAction {
  payload: unknown;
  meta: {
    arg: { queryCacheKey: string };
    requestId: string;
    requestStatus: "pending" | "fulfilled" | "rejected";
  };
}

function isQueryAction(action: unknown): action is QueryAction {
  return isAction(action) && action.type.startsWith(`${baseApi.reducerPath}/executeQuery/`);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** An infinite query refetches every page that it holds, so only the first is worth restoring. */
function dropLaterPages(data: unknown): unknown {
  return isInfiniteData(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/** Saves each query result to the read cache, and restores it when the query next starts with no data. */
export function createReadCacheMiddleware({ readCache, crashReporter }: ThunkContext): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    if (!isQueryAction(action)) {
      return next(action);
    }
    const { arg, requestId, requestStatus } = action.meta;
    const cacheKey = arg.queryCacheKey;

    const cachedQuery = readCache.getQuery(cacheKey);
    if (requestStatus === "pending" && cachedQuery && store.getState().api.queries[cacheKey]?.data === undefined) {
      store.dispatch(cachedQueryRestored({ cacheKey, query: cachedQuery }));
    }
    const result = next(action);

    const entry = store.getState().api.queries[cacheKey];
    // The ids differ for a response that arrives after sign-out.
    if (entry?.requestId !== requestId) {
      return result;
    }
    if (entry.status === "fulfilled") {
      const { endpointName, originalArgs, fulfilledTimeStamp } = entry;
      const query = { endpointName, originalArgs, fulfilledTimeStamp, data: dropLaterPages(entry.data) };
      readCache.saveQuery(cacheKey, query).catch(crashReporter.recordError);
    } else if (entry.status === "rejected" && isAccessDenied(action.payload)) {
      readCache.removeQuery(cacheKey).catch(crashReporter.recordError);
    }
    return result;
  };
}
