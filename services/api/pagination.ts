import type { BaseQuery, CacheTag } from "@/services/api/baseApi";
import type { ApiRequest } from "@/services/api/client";
import type { ApiError } from "@/services/api/errors";

const MAX_PAGE_SIZE = 200;

type Cursor = string | null;

export interface Page<Row> {
  results: Row[];
  nextCursor: Cursor;
}

interface PagedQueryOptions<Arg> {
  getRequest: (arg: Arg) => ApiRequest;
  providesTags: CacheTag[];
}

interface PagedQueryDefinition<Row, Arg> {
  infiniteQueryOptions: { initialPageParam: Cursor; getNextPageParam: (lastPage: Page<Row>) => Cursor };
  query: (page: { queryArg: Arg; pageParam: Cursor }) => ApiRequest;
  providesTags: CacheTag[];
}

function addParams(request: ApiRequest, params: object): ApiRequest {
  return { ...request, params: { ...request.params, ...params } };
}

/** Returns the argument of `builder.infiniteQuery` for a cursor-paginated list. */
export function definePagedQuery<Row, Arg = void>({
  getRequest,
  providesTags,
}: PagedQueryOptions<Arg>): PagedQueryDefinition<Row, Arg> {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
    query: ({ queryArg, pageParam }) => addParams(getRequest(queryArg), { cursor: pageParam }),
    providesTags,
  };
}

/** Implements the `queryFn` of a paginated list that is needed whole. */
export async function fetchAllPages<Row>(
  baseQuery: (request: ApiRequest) => ReturnType<BaseQuery>,
  request: ApiRequest,
): Promise<{ data: Row[] } | { error: ApiError }> {
  const rows: Row[] = [];
  let cursor: Cursor = null;
  do {
    const response = await baseQuery(addParams(request, { cursor, pageSize: MAX_PAGE_SIZE }));
    if (response.error) {
      return { error: response.error };
    }
    const page = response.data as Page<Row>;
    rows.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return { data: rows };
}
