import { baseApi, OTHERS_TIME_TAG } from "@/services/api/baseApi";
import type { ApiRequest } from "@/services/api/client";
import { definePagedQuery } from "@/services/api/pagination";
import type { QueryParams, Schemas } from "@/services/api/types";

export type ProjectSummary = Schemas["ProjectSummary"];
export type DayCount = NonNullable<QueryParams<"/projects/{id}/analytics">["days"]>;
export type Period = { projectId: string; days: DayCount };
export type WorkerHoursQuery = Period & QueryParams<"/projects/{id}/analytics/hours">;

function createRequestBuilder(path: string) {
  return ({ projectId, ...params }: Period): ApiRequest => ({ url: `/projects/${projectId}/${path}`, params });
}

// The sums omit the `timeEntries` tag. Otherwise every punch in the company would recompute them.
const analyticsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getProjectSummary: builder.query<ProjectSummary, Period>({
      query: createRequestBuilder("analytics"),
      providesTags: ["company", "nailReports", "tickets"],
    }),
    getWorkerHours: builder.infiniteQuery(
      definePagedQuery<Schemas["WorkerHours"], WorkerHoursQuery>({
        getRequest: createRequestBuilder("analytics/hours"),
        providesTags: ["company"],
      }),
    ),
    getLateArrivals: builder.infiniteQuery(
      definePagedQuery<Schemas["LateArrival"], Period>({
        getRequest: createRequestBuilder("analytics/late-arrivals"),
        providesTags: [OTHERS_TIME_TAG],
      }),
    ),
    getBilledTickets: builder.infiniteQuery(
      definePagedQuery<Schemas["BilledTicket"], Period>({
        getRequest: createRequestBuilder("analytics/billed-tickets"),
        providesTags: ["tickets"],
      }),
    ),
  }),
});

export const {
  useGetBilledTicketsInfiniteQuery,
  useGetLateArrivalsInfiniteQuery,
  useGetProjectSummaryQuery,
  useGetWorkerHoursInfiniteQuery,
} = analyticsApi;
